import type { Booking, BookingStatus } from "@studiolo/contract/bookings/routes";
import { eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import type { Actor } from "../platform/actor";
import { bookingColumns } from "./findBooking";
import { recordBookingChanges, type BookingInSession } from "./recordBookingChanges";

const logged: Record<BookingStatus, string> = {
  pending: "Set back to unconfirmed",
  confirmed: "Confirmed",
  attended: "Marked attended",
  noshow: "Marked no-show",
  cancelled: "Cancelled",
};

const updateStatus = prepared((db) =>
  db
    .update(bookings)
    .set({ status: arg("status") })
    .where(eq(bookings.id, arg("bookingId")))
    .returning(bookingColumns),
);

export async function setBookingStatus(
  tx: StudioTx,
  actor: Actor,
  place: BookingInSession,
  status: BookingStatus,
): Promise<Booking> {
  const booking = only(await updateStatus(tx.db).execute({ bookingId: place.booking.id, status }));
  await recordBookingChanges(tx, actor, logged[status], [place]);
  return booking;
}
