import type { Booking, BookingStatus } from "@studiolo/contract/bookings/routes";
import { arg, prepared } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import type { Actor } from "../platform/actor";
import { bookingColumns } from "./findBooking";
import { recordBookingChanges, type BookingInSession } from "./recordBookingChanges";

/** Cancelling does more than set a status: see `releaseBookings`. */
type ActiveStatus = Exclude<BookingStatus, "cancelled">;

const logged: Record<ActiveStatus, string> = {
  pending: "Set back to unconfirmed",
  confirmed: "Confirmed",
  attended: "Marked attended",
  noshow: "Marked no-show",
};

const updateStatuses = prepared((db) =>
  db
    .update(bookings)
    .set({ status: arg("status") })
    .where(isOneOf(bookings.id, arg("bookingIds")))
    .returning(bookingColumns),
);

export async function setBookingStatuses(
  tx: StudioTx,
  actor: Actor,
  places: BookingInSession[],
  status: ActiveStatus,
): Promise<Booking[]> {
  if (places.length === 0) return [];
  recordBookingChanges(tx, actor, logged[status], places);
  return updateStatuses(tx.db).execute({ bookingIds: places.map(({ booking }) => booking.id), status });
}
