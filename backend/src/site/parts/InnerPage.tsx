import type { ReactNode } from "react";
import { Frame, type FrameProps } from "./Frame";
import { Icon } from "./Icon";
import type { Link } from "./LinkChips";
import { useSite } from "./useSite";

interface InnerPageProps extends Omit<FrameProps, "sections"> {
  lead?: string;
  back?: Link;
  narrow?: boolean;
}

export function InnerPage({ title, lead, back, narrow, publicPath, children }: InnerPageProps): ReactNode {
  const { studio, home } = useSite();
  return (
    <Frame title={`${title} · ${studio.name}`} publicPath={publicPath}>
      <main className={narrow ? "wrap stack page narrow" : "wrap stack page"}>
        <header className="stack tight">
          <a className="button quiet back" href={back?.href ?? home}>
            <Icon name="back" />
            {back?.label ?? "Home"}
          </a>
          <h1>{title}</h1>
          {lead && <p className="second typed">{lead}</p>}
        </header>
        {children}
      </main>
    </Frame>
  );
}
