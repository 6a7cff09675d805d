import { palette } from "@studiolo/contract/tokens";
import type { ReactNode } from "react";
import { mainFont, styleSheet } from "../web/assets";

interface DocumentProps {
  title: string;
  head: ReactNode;
  children: ReactNode;
}

export function Document({ title, head, children }: DocumentProps): ReactNode {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content={palette.navyDeep} />
        <title>{title}</title>
        <link rel="preload" href={mainFont.path} as="font" crossOrigin="" />
        <link rel="stylesheet" href={styleSheet.path} />
        {head}
      </head>
      <body>{children}</body>
    </html>
  );
}
