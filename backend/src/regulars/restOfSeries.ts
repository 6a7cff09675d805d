import { isUnmarked, type BookingStatus } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import type { SeriesDate } from "@studiolo/contract/regulars/routes";
import { sql, type SQL } from "drizzle-orm";
import { mayStillCancel } from "../bookings/cancelBooking";
import type { BookingInSession } from "../bookings/recordBookingChanges";
import { isWaitedFor } from "../bookings/waitlistSql";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings, isActiveBooking, waitlistEntries } from "../db/tables/bookings";
import type { CardRow } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import { together } from "../db/together";
import type { Actor } from "../platform/actor";
import { findSession, pricedSessionColumns, type PricedSession } from "../sessions/findSession";
import { hasKeptVisits } from "../sessions/sessionColumns";
import { isSessionInScope, sessionScope } from "../sessions/sessionScope";

export interface SeriesWish {
  sessionId: string;
  clientId?: string;
}

/** A session of a series, with the card's booking or waitlist entry in it. */
export interface SeriesSession extends Pick<PricedSession, keyof typeof sessionFacts> {
  bookingId: string | null;
  bookingStatus: BookingStatus | null;
  passId: string | null;
  entryId: string | null;
  isWaitedFor: boolean;
  hasKeptVisits: boolean;
}

export interface SeriesPlace extends BookingInSession {
  session: SeriesSession;
}

const ofNamed = (column: string): SQL =>
  sql`(select ${sql.identifier(column)} from ${sessions} where id = ${arg("sessionId")})`;

const { id, trainerId, date, start, serviceName, price, freePlaces, isAppointment } = pricedSessionColumns;
const sessionFacts = { id, trainerId, date, start, serviceName, price, freePlaces, isAppointment };
const cardFacts = {
  bookingId: bookings.id,
  bookingStatus: bookings.status,
  passId: bookings.passId,
  entryId: sql`(select id from ${waitlistEntries} where session_id = ${sessions.id} and client_id = ${arg("clientId")})`,
};

// `offset 0` keeps the planner from reading the studio's sessions to check the scope.
const sessionsFrom = preparedSql<SeriesSession>(sql`
  select ${selectList({ ...sessionFacts, ...cardFacts, isWaitedFor, hasKeptVisits })}
  from (
    select * from ${sessions} where series_id = ${ofNamed("series_id")} and start >= ${ofNamed("start")} offset 0
  ) as ${sessions}
  join ${services} on ${services.id} = ${sessions.serviceId}
  left join ${bookings}
    on ${bookings.sessionId} = ${sessions.id} and ${bookings.clientId} = ${arg("clientId")} and ${isActiveBooking}
  where ${sessions.status} = 'scheduled' and ${isSessionInScope}
    and (${arg("isStaff")} or ${sessions.start} > ${arg("now")})
  order by ${sessions.start}`);

/** This session and the later ones of its series that the actor may book. */
export async function restOfSeries(
  context: StudioContext,
  actor: Actor,
  { sessionId, clientId }: SeriesWish,
): Promise<SeriesSession[]> {
  const values = { sessionId, clientId, now: context.now, ...sessionScope(context, actor) };
  const rest = await sessionsFrom(context.db, values);
  if (rest.some((session) => session.id === sessionId)) return rest;

  const named = await findSession(context, actor, sessionId);
  if (!named.seriesId) throw new Refusal("not_a_series");
  return rest;
}

/** The card that is being found, and the rest of the series for it. */
export function cardInSeries(
  context: StudioContext,
  actor: Actor,
  wish: SeriesWish,
  finding: Promise<CardRow>,
): Promise<[CardRow, SeriesSession[]]> {
  const restFor = (clientId: string): Promise<SeriesSession[]> =>
    restOfSeries(context, actor, { sessionId: wish.sessionId, clientId });
  return together(finding, wish.clientId ? restFor(wish.clientId) : finding.then((card) => restFor(card.id)));
}

export function stateOf(session: SeriesSession): SeriesDate["state"] {
  if (session.bookingId) return "booked";
  return session.freePlaces > 0 ? "open" : "full";
}

export function mayLeave(context: StudioContext, actor: Actor, session: SeriesSession): boolean {
  const { bookingStatus } = session;
  return bookingStatus !== null && isUnmarked(bookingStatus) && mayStillCancel(context, actor, session.start);
}
