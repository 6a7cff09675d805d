import type { ReactNode } from "react";
import { Frame } from "../parts/Frame";
import { LinkChips } from "../parts/LinkChips";
import type { Site } from "../web/enterSite";
import type { Reply } from "../web/servePage";
import { frontPageSections, type Section } from "./frontPageSections";
import { Hero } from "./Hero";
import { loadFrontPage } from "./homeSql";
import { StructuredData } from "./StructuredData";

function SectionView({ name, title, lead, aside, body, more }: Section): ReactNode {
  return (
    <section id={name.toLowerCase()} className="section">
      <header className="stack tight">
        <p className="caps">{name}</p>
        <h2>{title}</h2>
        {lead && <p className="second">{lead}</p>}
        {aside}
      </header>
      <div className="stack">
        {body}
        {more && (
          <a className="button secondary" href={more.href}>
            {more.label}
          </a>
        )}
      </div>
    </section>
  );
}

export async function showFrontPage(site: Site): Promise<Reply> {
  const content = await loadFrontPage(site);
  const sections = frontPageSections(site, content);
  const links = sections.map(({ name }) => ({ label: name, href: `#${name.toLowerCase()}` }));
  const page = (
    <Frame
      title={`${site.studio.name} · Book ${site.words.aSession}`}
      publicPath={site.home}
      sections={links}
    >
      <main>
        <Hero score={content.score} />
        <div className="wrap">
          <div className="contents">
            <LinkChips spoken="On this page" links={links} />
          </div>
          {sections.map((section) => (
            <SectionView key={section.name} {...section} />
          ))}
        </div>
      </main>
      <StructuredData content={content} />
    </Frame>
  );
  return { page };
}
