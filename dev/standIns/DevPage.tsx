import type { ReactNode } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { palette } from "@studiolo/contract/tokens";

const styles = `
  body { margin: 0 auto; max-width: 720px; padding: 16px; font: 15px/1.5 system-ui; background: ${palette.page}; color: ${palette.text} }
  h1 { color: ${palette.navy} }
  h2 { margin: 0; font-size: 17px }
  article { margin: 12px 0; padding: 16px; border: 1px solid ${palette.line}; border-radius: 16px; background: ${palette.white} }
  p { white-space: pre-wrap; overflow-wrap: anywhere }
  small { color: ${palette.textFaint} }
  input, button { min-height: 44px; padding: 0 12px; font: inherit }
`;

/** The frame of the stand-ins' own pages. */
export function renderDevPage(title: string, content: ReactNode): string {
  const page = (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <style>{styles}</style>
      </head>
      <body>
        <h1>{title}</h1>
        {content}
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
