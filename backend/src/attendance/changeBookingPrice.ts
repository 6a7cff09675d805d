import type { PriceChange } from "@studiolo/contract/attendance/routes";
import type { Booking } from "@studiolo/contract/bookings/routes";
import { moneyText } from "@studiolo/contract/currency";
import { sql } from "drizzle-orm";
import { findActiveBooking } from "../bookings/findBooking";
import { recordBookingChanges } from "../bookings/recordBookingChanges";
import { arg, namedStatement } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import type { StaffActor } from "../platform/actor";

const setPrice = namedStatement(
  sql`update ${bookings} set price = ${arg("price")} where id = ${arg("bookingId")}`,
);

/** What is due follows by itself, and what was paid above the new price shows as to refund. */
export async function changeBookingPrice(
  tx: StudioTx,
  actor: StaffActor,
  { bookingId, price, reason }: PriceChange & { bookingId: string },
): Promise<Booking> {
  const place = await findActiveBooking(tx, actor, bookingId);
  if (price === place.booking.price) return place.booking;
  tx.send(setPrice({ bookingId, price }));
  const [before, after] = [place.booking.price, price].map((amount) => moneyText(amount, tx.studio.currency));
  recordBookingChanges(tx, actor, `Price changed from ${before} to ${after} (${reason})`, [place]);
  return { ...place.booking, price };
}
