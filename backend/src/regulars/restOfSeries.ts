import { isUnmarked, type BookingStatus } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import type { SeriesDate } from "@studiolo/contract/regulars/routes";
import { sql } from "drizzle-orm";
import { mayStillCancel } from "../bookings/cancelBooking";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings, isActiveBooking } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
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

const sessionsFrom = preparedSql<SeriesSession>(sql`
  select ${selectList({ ...pricedSessionColumns, bookingId: bookings.id, bookingStatus: bookings.status })}
  from ${sessions}
  join ${services} on ${services.id} = ${sessions.serviceId}
  left join ${bookings}
    on ${bookings.sessionId} = ${sessions.id} and ${bookings.clientId} = ${arg("clientId")} and ${isActiveBooking}
  where ${sessions.seriesId} = ${arg("seriesId")} and ${sessions.start} >= ${arg("start")}
    and ${sessions.status} = 'scheduled' and ${isSessionInScope}
    and (${arg("isStaff")} or ${sessions.start} > ${arg("now")})
  order by ${sessions.start}`);

/** This session and the later ones of its series that the actor may book. */
export async function restOfSeries(
  context: StudioContext,
  actor: Actor,
  { sessionId, clientId }: SeriesWish,
): Promise<SeriesSession[]> {
  const { seriesId, start } = await findSession(context, actor, sessionId);
  if (!seriesId) throw new Refusal("not_a_series");
  const values = { seriesId, start, clientId: clientId ?? null, now: context.now };
  return sessionsFrom(context.db, { ...values, ...sessionScope(context, actor) });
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
