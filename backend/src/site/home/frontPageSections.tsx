import type { ReactNode } from "react";
import { Contacts } from "../enquiry/Contacts";
import { EnquiryForm } from "../enquiry/EnquiryForm";
import { ServiceList } from "../offer/ServiceList";
import { ClosureNotes, NoDatesYet, SessionDays } from "../offer/SessionDays";
import { zoneSentence } from "../offer/wording";
import type { Link } from "../parts/LinkChips";
import type { Site } from "../web/enterSite";
import { About } from "./About";
import { Gallery } from "./Gallery";
import { previewLength, type FrontPage } from "./homeSql";
import { PassCards } from "./PassCards";
import { AverageScore, Quotes } from "./Quotes";

export interface Section {
  /** In the menu and the small capitals; in lower case, its anchor. */
  name: string;
  title: string;
  isShown: boolean;
  lead?: string;
  /** Under the title. */
  aside?: ReactNode;
  body: ReactNode;
  more?: Link | false;
}

function offerSections({ home, words, studio }: Site, content: FrontPage): Section[] {
  const { services, sessions, closures, passes } = content;
  const hasSessions = sessions.length > 0;
  const hasTimetable = hasSessions || services.some(({ kind }) => kind === "group");
  return [
    {
      name: "Services",
      title: "What we offer",
      isShown: services.length > 0,
      lead: "Book here with your name and e-mail. You need no app and no password.",
      body: (
        <>
          {!hasTimetable && <ClosureNotes closures={closures} />}
          <ServiceList services={services} />
        </>
      ),
    },
    {
      name: "Timetable",
      title: `Next ${words.sessions}`,
      isShown: hasTimetable,
      lead: hasSessions ? zoneSentence(studio.timeZone) : undefined,
      body: (
        <>
          <ClosureNotes closures={closures} />
          {hasSessions ? <SessionDays sessions={sessions} /> : <NoDatesYet />}
        </>
      ),
      more: hasSessions && { label: "See the full timetable", href: `${home}/book` },
    },
    {
      name: "Passes",
      title: "For regulars",
      isShown: passes.length > 0,
      lead: studio.onlinePayment
        ? "Buy a pass at the studio, or in the Studiolo app."
        : "Buy a pass at the studio.",
      body: <PassCards passes={passes} services={services} />,
    },
  ];
}

function portraitSections({ home, words }: Site, { team, photoIds, quotes, score }: FrontPage): Section[] {
  return [
    { name: "About", title: "Welcome in", isShown: true, body: <About team={team} /> },
    {
      name: "Photos",
      title: "A look inside",
      isShown: photoIds.length > 0,
      body: <Gallery photoIds={photoIds.slice(0, previewLength)} />,
      more: photoIds.length > previewLength && { label: "See all photos", href: `${home}/photos` },
    },
    {
      name: "Reviews",
      title: `What ${words.clients} say`,
      isShown: score.count > 0,
      lead: "Written after a visit, and chosen by the studio.",
      aside: <AverageScore score={score} />,
      body: <Quotes quotes={quotes} />,
      more: score.count > previewLength && { label: "Read all reviews", href: `${home}/reviews` },
    },
    {
      name: "Contact",
      title: "Get in touch",
      isShown: true,
      lead: "Ask us anything. We answer by e-mail or phone.",
      aside: <Contacts />,
      body: <EnquiryForm />,
    },
  ];
}

/** A section with nothing to say is left out, so that a new studio's page has no gaps. */
export function frontPageSections(site: Site, content: FrontPage): Section[] {
  return [...offerSections(site, content), ...portraitSections(site, content)].filter(
    ({ isShown }) => isShown,
  );
}
