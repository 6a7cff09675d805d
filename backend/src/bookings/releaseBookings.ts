import type { Booking } from "@studiolo/contract/bookings/routes";
import { and, eq, sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf, selectList } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isActiveBooking } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import { returnVisits } from "../passes/visits";
import type { Actor } from "../platform/actor";
import { bookingColumns } from "./findBooking";
import { recordBookingChanges, type BookingInSession } from "./recordBookingChanges";

type Released = Booking & BookingInSession["session"] & { isAppointment: boolean };

export interface ReleaseOptions {
  /** For the change log. */
  happened?: string;
  /** The studio keeps the used visit or the payment. */
  visitKept?: boolean;
}

const { trainerId, start, isAppointment } = sessions;

const setCancelled = preparedSql<Released>(sql`
  update ${bookings}
  set status = 'cancelled', cancelled_at = coalesce(cancelled_at, ${arg("now")}), visit_kept = ${arg("visitKept")}
  from ${sessions} join ${services} on ${services.id} = ${sessions.serviceId}
  where ${sessions.id} = ${bookings.sessionId} and ${isOneOf(bookings.id, arg("bookingIds"))}
    and (${isActiveBooking} or ${bookings.visitKept})
  returning ${selectList({ ...bookingColumns, trainerId, start, isAppointment, serviceName: services.name })}`);

/** The one place where bookings become cancelled. It gives used visits back, and neither notifies nor promotes. */
export async function releaseBookings(
  tx: StudioTx,
  actor: Actor | null,
  bookingIds: string[],
  { happened = "Cancelled", visitKept = false }: ReleaseOptions = {},
): Promise<Released[]> {
  const released = await setCancelled(tx.db, { bookingIds, visitKept, now: tx.now });
  const usedIds = released.filter((row) => row.passId && !visitKept).map((row) => row.id);
  if (usedIds.length > 0) await returnVisits(tx, usedIds);
  const changed = released.map((row) => ({ booking: row, session: row }));
  recordBookingChanges(tx, actor, happened, changed);
  return released;
}

/** An appointment's session exists only for its booking, so it goes with it and the time is free again. */
export async function freeAppointmentTimes(tx: StudioTx, released: Released[]): Promise<void> {
  const sessionIds = released.filter((row) => row.isAppointment).map((row) => row.sessionId);
  if (sessionIds.length === 0) return;
  await tx.db
    .update(sessions)
    .set({ status: "cancelled", revision: sql`${sessions.revision} + 1` })
    .where(and(isOneOf(sessions.id, sessionIds), eq(sessions.status, "scheduled")));
  tx.emit({ type: "studio.changed", topics: ["schedule"] }, { staff: "all" });
}
