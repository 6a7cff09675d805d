import type { Db } from "../db/connection";
import { findHeldBooking, type UnbilledBooking } from "./myBookings";

/** The account's booking, or the one that it has become through any number of moves. */
export async function presentBooking(
  db: Db,
  { userId, bookingId }: { userId: string; bookingId: string },
): Promise<UnbilledBooking | undefined> {
  let booking = await findHeldBooking(db, userId, bookingId);
  while (booking?.movedToId) booking = await findHeldBooking(db, userId, booking.movedToId);
  return booking;
}
