import { placesLeftText } from "@studiolo/contract/bookings/wording";
import { groupBy } from "@studiolo/contract/groupBy";
import { daysBetween, timeOf, type Day } from "@studiolo/contract/time";
import { durationText, longDayText, rangeText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Note } from "../parts/Note";
import { useSite } from "../parts/useSite";
import { Vacancy } from "../parts/Vacancy";
import type { ClosedDays, OpenSession } from "./offerSql";

export function DayHeading({ day }: { day: Day }): ReactNode {
  const nearness = ["Today, ", "Tomorrow, "][daysBetween(useSite().today, day)] ?? "";
  return <h3 className="day">{nearness + longDayText(day)}</h3>;
}

function SessionLink({ session }: { session: OpenSession }): ReactNode {
  const { studio, home } = useSite();
  const isFull = session.freePlaces <= 0;
  return (
    <a className={`slot colour${session.colour}`} href={`${home}/book/${session.id}`}>
      <time>{timeOf(session.start, studio.timeZone)}</time>
      <div>
        <b>{session.serviceName}</b>
        <small>{`${durationText(session.durationMin)} · ${session.trainerName}`}</small>
        <em className={isFull ? "caution" : undefined}>{placesLeftText(session.freePlaces)}</em>
      </div>
      <span className={isFull ? "button small secondary" : "button small"}>
        {isFull ? "Waitlist" : "Book"}
      </span>
    </a>
  );
}

export function SessionDays({ sessions }: { sessions: OpenSession[] }): ReactNode {
  return [...groupBy(sessions, ({ date }) => date)].map(([day, sessionsOfDay]) => (
    <div key={day} className="stack tight">
      <DayHeading day={day} />
      <div className="list">
        {sessionsOfDay.map((session) => (
          <SessionLink key={session.id} session={session} />
        ))}
      </div>
    </div>
  ));
}

export function ClosureNotes({ closures }: { closures: ClosedDays[] }): ReactNode {
  return closures.map((closure) => {
    const text = `Closed ${rangeText(closure)}. ${closure.note}`.trim();
    return <Note key={text} tone="caution" icon="moon" text={text} />;
  });
}

export function NoDatesYet(): ReactNode {
  const next = { label: "Ask for a time", href: `${useSite().home}/enquiry` };
  return (
    <Vacancy
      icon="calendar"
      title="Times on request"
      text="Tell us when you would like to come, and we will get back to you."
      next={next}
    />
  );
}
