import type { Booking } from "@studiolo/contract/bookings/routes";
import { and, eq, sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf, selectList } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isActiveBooking, waitlistEntries } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import { returnVisits } from "../passes/visits";
import type { Actor } from "../platform/actor";
import { recordBookingChanges, type BookingInSession, type Happening } from "./recordBookingChanges";

type ReleasedIds = Pick<Booking, "id" | "sessionId" | "clientId" | "passId">;
type Released = ReleasedIds & BookingInSession["session"] & { isAppointment: boolean; isWaitedFor: boolean };

export interface ReleaseOptions {
  happened?: Happening;
  /** The studio keeps the used visit or the payment. */
  visitKept?: boolean;
}

const { trainerId, start, isAppointment } = sessions;
const isWaitedFor = sql`exists (select from ${waitlistEntries} where session_id = ${sessions.id} offset 0)`;
const releasedIds = sql`${bookings.id}, session_id as "sessionId", client_id as "clientId", pass_id as "passId"`;

// These two statements are the only ones that cancel a booking.
const setCancelled = sql`
  update ${bookings}
  set status = 'cancelled', cancelled_at = coalesce(cancelled_at, ${arg("now")}), visit_kept = ${arg("visitKept")}`;

const holdsPlaceOrVisit = sql`(${isActiveBooking} or ${bookings.visitKept})`;

const cancelById = preparedSql<Released>(sql`
  ${setCancelled} from ${sessions} join ${services} on ${services.id} = ${sessions.serviceId}
  where ${sessions.id} = ${bookings.sessionId} and ${isOneOf(bookings.id, arg("bookingIds"))} and ${holdsPlaceOrVisit}
  returning ${releasedIds}, ${selectList({ trainerId, start, isAppointment, isWaitedFor, serviceName: services.name })}`);

const cancelBySession = preparedSql<ReleasedIds>(sql`
  ${setCancelled} where ${isOneOf(bookings.sessionId, arg("sessionIds"))} and ${holdsPlaceOrVisit}
  returning ${releasedIds}`);

function returnUsedVisits(tx: StudioTx, released: ReleasedIds[]): Promise<void> {
  const usedIds = released.filter(({ passId }) => passId).map(({ id }) => id);
  return returnVisits(tx, usedIds);
}

/** Cancels every booking of the sessions. Whoever had cancelled late gets their kept visit back as well. */
export async function releaseAllOf(tx: StudioTx, sessionIds: string[]): Promise<ReleasedIds[]> {
  const released = await cancelBySession(tx.db, { sessionIds, visitKept: false, now: tx.now });
  await returnUsedVisits(tx, released);
  return released;
}

/** An appointment's session exists only for its booking, so it goes with it and the time is free again. */
async function freeAppointmentTimes(tx: StudioTx, released: Released[]): Promise<void> {
  const sessionIds = released.filter((row) => row.isAppointment).map((row) => row.sessionId);
  if (sessionIds.length === 0) return;
  await tx.db
    .update(sessions)
    .set({ status: "cancelled", revision: sql`${sessions.revision} + 1` })
    .where(and(isOneOf(sessions.id, sessionIds), eq(sessions.status, "scheduled")));
  tx.emit({ type: "studio.changed", topics: ["schedule"] }, { staff: "all" });
}

/**
 * Cancels the bookings, and gives used visits and appointments' times back.
 * It neither notifies nor promotes, but names the sessions that have a waitlist.
 */
export async function releaseBookings(
  tx: StudioTx,
  actor: Actor | null,
  bookingIds: string[],
  { happened = "Cancelled", visitKept = false }: ReleaseOptions = {},
): Promise<{ waitedForIds: string[] }> {
  const released = await cancelById(tx.db, { bookingIds, visitKept, now: tx.now });
  const changed = released.map((row) => ({ booking: row, session: row }));
  recordBookingChanges(tx, actor, happened, changed);
  if (!visitKept) await returnUsedVisits(tx, released);
  await freeAppointmentTimes(tx, released);
  return { waitedForIds: released.filter((row) => row.isWaitedFor).map((row) => row.sessionId) };
}
