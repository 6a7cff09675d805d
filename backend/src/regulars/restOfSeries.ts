import { isUnmarked, type BookingStatus } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import type { SeriesDate } from "@studiolo/contract/regulars/routes";
import { sql, type SQL } from "drizzle-orm";
import { mayStillCancel } from "../bookings/cancelBooking";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings, isActiveBooking } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import { together } from "../db/together";
import type { Actor } from "../platform/actor";
import { findSession, pricedSessionColumns, type PricedSession } from "../sessions/findSession";
import { isSessionInScope, sessionScope } from "../sessions/sessionScope";

export interface SeriesWish {
  sessionId: string;
  clientId?: string;
}

/** A session of a series, with the card's booking in it. */
export interface SeriesSession extends PricedSession {
  bookingId: string | null;
  bookingStatus: BookingStatus | null;
}

const ofNamed = (column: string): SQL =>
  sql`(select ${sql.identifier(column)} from ${sessions} where id = ${arg("sessionId")})`;

const sessionsFrom = preparedSql<SeriesSession>(sql`
  select ${selectList({ ...pricedSessionColumns, bookingId: bookings.id, bookingStatus: bookings.status })}
  from ${sessions}
  join ${services} on ${services.id} = ${sessions.serviceId}
  left join ${bookings}
    on ${bookings.sessionId} = ${sessions.id} and ${bookings.clientId} = ${arg("clientId")} and ${isActiveBooking}
  where ${sessions.seriesId} = ${ofNamed("series_id")} and ${sessions.start} >= ${ofNamed("start")}
    and ${sessions.status} = 'scheduled' and ${isSessionInScope}
    and (${arg("isStaff")} or ${sessions.start} > ${arg("now")})
  order by ${sessions.start}`);

/** This session and the later ones of its series that the actor may book. */
export async function restOfSeries(
  context: StudioContext,
  actor: Actor,
  { sessionId, clientId }: SeriesWish,
): Promise<SeriesSession[]> {
  const values = { ...sessionScope(context, actor), sessionId, clientId, now: context.now };
  const [named, rest] = await together(
    findSession(context, actor, sessionId),
    sessionsFrom(context.db, values),
  );
  if (!named.seriesId) throw new Refusal("not_a_series");
  return rest;
}

export function stateOf({ bookingId, freePlaces }: SeriesSession): SeriesDate["state"] {
  if (bookingId) return "booked";
  return freePlaces > 0 ? "open" : "full";
}

export function mayLeave(
  context: StudioContext,
  actor: Actor,
  { bookingStatus, start }: SeriesSession,
): boolean {
  return bookingStatus !== null && isUnmarked(bookingStatus) && mayStillCancel(context, actor, start);
}
