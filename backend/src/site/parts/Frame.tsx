import { initialsOf } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { mosaicOf } from "../art/mosaic";
import { tabIconPath } from "../art/sharePicture";
import { Document } from "./Document";
import { Icon } from "./Icon";
import { Links, type Link } from "./LinkChips";
import { SearchTags } from "./SearchTags";
import { useSite } from "./useSite";

function TopBar({ sections }: { sections: Link[] }): ReactNode {
  const { studio, home } = useSite();
  return (
    <header className="top dark">
      <div className="wrap">
        <a className="brand" href={home}>
          <i aria-hidden>{initialsOf(studio.name)}</i>
          <span>{studio.name}</span>
        </a>
        <nav aria-label="Main">
          <Links links={sections} />
        </nav>
        <a className="own" href={`${home}/bookings`} aria-label="My bookings">
          <Icon name="person" />
          <span>My bookings</span>
        </a>
        <a className="button small" href={`${home}/book`}>
          Book
        </a>
      </div>
    </header>
  );
}

function Foot(): ReactNode {
  const { studio, home } = useSite();
  return (
    <footer className="foot dark">
      <div className="wrap row spread">
        <p>
          <b>{studio.name}</b>
          <small>Online booking by Studiolo</small>
        </p>
        <nav className="row" aria-label="More">
          <a href={`${home}/bookings`}>My bookings</a>
          <a href={`${home}/enquiry`}>Write to us</a>
          <a href="/app/">Open the app</a>
        </nav>
      </div>
    </footer>
  );
}

export interface FrameProps {
  title: string;
  /** Given for pages that search engines may list. */
  publicPath?: string;
  /** The front page's sections. Other pages link to those that every website has. */
  sections?: Link[];
  children: ReactNode;
}

export function Frame({ title, publicPath, sections, children }: FrameProps): ReactNode {
  const { studio, home } = useSite();
  const constantSections = [
    { label: "About", href: `${home}#about` },
    { label: "Contact", href: `${home}#contact` },
  ];
  const head = (
    <>
      <link rel="icon" href={tabIconPath(mosaicOf(studio))} />
      <SearchTags title={title} publicPath={publicPath} />
    </>
  );
  return (
    <Document title={title} head={head}>
      <TopBar sections={sections ?? constantSections} />
      {children}
      <Foot />
    </Document>
  );
}
