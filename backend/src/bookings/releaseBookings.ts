import type { Booking } from "@studiolo/contract/bookings/routes";
import { sql } from "drizzle-orm";
import { arg, namedStatement, preparedSql } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isActiveBooking } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import { returnVisits } from "../passes/visits";
import type { Actor } from "../platform/actor";
import { recordBookingChanges, type BookingInSession, type Happening } from "./recordBookingChanges";

type ReleasedIds = Pick<Booking, "id" | "sessionId" | "clientId" | "passId">;

/** A booking that is not cancelled, as it stands now. */
export interface HeldPlace {
  booking: ReleasedIds;
  session: BookingInSession["session"] & { isAppointment: boolean };
  isWaitedFor: boolean;
}

export interface ReleaseOptions {
  happened?: Happening;
  /** The studio keeps the used visit or the payment. */
  visitKept?: boolean;
}

// These two statements are the only ones that cancel a booking.
const setCancelled = sql`
  update ${bookings}
  set status = 'cancelled', cancelled_at = coalesce(cancelled_at, ${arg("now")}), visit_kept = ${arg("visitKept")}`;

const cancelById = namedStatement(sql`${setCancelled} where ${isOneOf(bookings.id, arg("bookingIds"))}`);

const cancelBySession = preparedSql<ReleasedIds>(sql`
  ${setCancelled}
  where ${isOneOf(bookings.sessionId, arg("sessionIds"))} and (${isActiveBooking} or ${bookings.visitKept})
  returning id, session_id as "sessionId", client_id as "clientId", pass_id as "passId"`);

const cancelAppointments = namedStatement(sql`
  update ${sessions} set status = 'cancelled', revision = revision + 1
  where ${isOneOf(sessions.id, arg("sessionIds"))} and status = 'scheduled'`);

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
function freeAppointmentTimes(tx: StudioTx, places: HeldPlace[]): void {
  const appointments = places.filter(({ session }) => session.isAppointment);
  if (appointments.length === 0) return;
  tx.send(cancelAppointments({ sessionIds: appointments.map(({ booking }) => booking.sessionId) }));
  tx.emit({ type: "studio.changed", topics: ["schedule"] }, { staff: "all" });
}

/** Cancels the bookings, and gives used visits and appointments' times back. It neither notifies nor promotes. */
export async function releaseBookings(
  tx: StudioTx,
  actor: Actor | null,
  places: HeldPlace[],
  { happened = "Cancelled", visitKept = false }: ReleaseOptions = {},
): Promise<void> {
  const released = places.map(({ booking }) => booking);
  tx.send(cancelById({ bookingIds: released.map(({ id }) => id), visitKept, now: tx.now }));
  recordBookingChanges(tx, actor, happened, places);
  freeAppointmentTimes(tx, places);
  if (!visitKept) await returnUsedVisits(tx, released);
}
