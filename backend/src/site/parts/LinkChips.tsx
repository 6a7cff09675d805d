import type { ReactNode } from "react";

export interface Link {
  label: string;
  href: string;
  isChosen?: boolean;
}

export function Links({ links }: { links: Link[] }): ReactNode {
  return links.map(({ label, href, isChosen }) => (
    <a key={href} href={href} aria-current={isChosen || undefined}>
      {label}
    </a>
  ));
}

export function LinkChips({ spoken, links }: { spoken: string; links: Link[] }): ReactNode {
  // A row that scrolls starts at its left end on each page, so a choice further along must not hide.
  const hasLaterChoice = links.slice(2).some((link) => link.isChosen);
  return (
    <nav className={hasLaterChoice ? "chips wrapping" : "chips"} aria-label={spoken}>
      <Links links={links} />
    </nav>
  );
}
