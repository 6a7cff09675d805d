import type { BookingStatus } from "@studiolo/contract/bookings/routes";
import { sql } from "drizzle-orm";
import { arg, namedStatement } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import type { Actor } from "../platform/actor";
import { recordBookingChanges, type BookingInSession } from "./recordBookingChanges";

/** Cancelling does more than set a status: see `releaseBookings`. */
type ActiveStatus = Exclude<BookingStatus, "cancelled">;

const logged: Record<ActiveStatus, string> = {
  pending: "Set back to unconfirmed",
  confirmed: "Confirmed",
  attended: "Marked attended",
  noshow: "Marked no-show",
};

const updateStatuses = namedStatement(sql`
  update ${bookings} set status = ${arg("status")} where ${isOneOf(bookings.id, arg("bookingIds"))}`);

export function setBookingStatuses(
  tx: StudioTx,
  actor: Actor,
  places: BookingInSession[],
  status: ActiveStatus,
): void {
  if (places.length === 0) return;
  tx.send(updateStatuses({ bookingIds: places.map(({ booking }) => booking.id), status }));
  recordBookingChanges(tx, actor, logged[status], places);
}
