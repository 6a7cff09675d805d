import type { MyBooking, MyPlace, MyWaitlistEntry } from "@studiolo/contract/bookings/myBooking";
import { bookingStatusText } from "@studiolo/contract/bookings/wording";
import { timeOf } from "@studiolo/contract/time";
import { dayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { InnerPage } from "../parts/InnerPage";
import { Note } from "../parts/Note";
import { SignOutForm } from "../parts/SignInForms";
import { useSite } from "../parts/useSite";
import { Vacancy } from "../parts/Vacancy";
import { bookingPath } from "./bookingLink";

function Place({ place, children }: { place: MyPlace; children: ReactNode }): ReactNode {
  const { session, studio, clientName, isForFamily } = place;
  return (
    <>
      <time>{timeOf(session.start, studio.timeZone)}</time>
      <div className={`colour${session.colour}`}>
        <b>{session.serviceName}</b>
        <small>{`${dayText(session.date)} · ${isForFamily ? `For ${clientName}` : session.trainerName}`}</small>
        {children}
      </div>
    </>
  );
}

function Waitlist({ entries }: { entries: MyWaitlistEntry[] }): ReactNode {
  const { home } = useSite();
  return (
    <div className="stack tight">
      <h2 className="day">On the waitlist</h2>
      <div className="list">
        {entries.map((entry) => (
          <form key={entry.id} method="post" action={`${home}/waitlist/${entry.id}/leave`} className="slot">
            <Place place={entry}>
              <em className="caution">{`Number ${entry.position} in line`}</em>
            </Place>
            <button className="button small secondary">Leave</button>
          </form>
        ))}
      </div>
    </div>
  );
}

function Upcoming({ bookings, userId }: { bookings: MyBooking[]; userId: string }): ReactNode {
  const site = useSite();
  return (
    <div className="stack tight">
      <h2 className="day">Booked</h2>
      <div className="list">
        {bookings.map((booking) => (
          <a key={booking.id} className="slot" href={bookingPath(site, booking.id, userId)}>
            <Place place={booking}>
              <em>{bookingStatusText(booking.status, "client")}</em>
            </Place>
            <span className="button small secondary">Open</span>
          </a>
        ))}
      </div>
    </div>
  );
}

interface OwnBookingsPageProps {
  userId: string;
  bookings: MyBooking[];
  entries: MyWaitlistEntry[];
  hasJustJoined: boolean;
}

export function OwnBookingsPage({
  userId,
  bookings,
  entries,
  hasJustJoined,
}: OwnBookingsPageProps): ReactNode {
  const { home, words } = useSite();
  const isWaiting = entries.length > 0;
  const next = { label: `Book ${words.aSession}`, href: `${home}/book` };
  return (
    <InnerPage title="My bookings">
      {hasJustJoined && isWaiting && (
        <Note
          tone="good"
          text="You are on the waitlist. If a place frees up, we book it and tell you by e-mail."
        />
      )}
      {isWaiting && <Waitlist entries={entries} />}
      {bookings.length > 0 && <Upcoming bookings={bookings} userId={userId} />}
      {bookings.length === 0 && !isWaiting && (
        <Vacancy icon="calendar" title="Nothing is booked" next={next} />
      )}
      <SignOutForm />
    </InnerPage>
  );
}
