import type { Booking } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, waitlistEntries } from "../db/tables/bookings";
import type { PricedSession } from "../sessions/findSession";
import { bookingColumns } from "./findBooking";

const insertBooking = prepared((db) => {
  const ownEntry = and(
    eq(waitlistEntries.sessionId, arg("sessionId")),
    eq(waitlistEntries.clientId, arg("clientId")),
  );
  return db
    .with(db.$with("closed_entry").as(db.delete(waitlistEntries).where(ownEntry).returning()))
    .insert(bookings)
    .values({
      studioId: arg("studioId"),
      sessionId: arg("sessionId"),
      clientId: arg("clientId"),
      status: arg("status"),
      price: arg("price"),
      createdAt: arg("now"),
    })
    .onConflictDoNothing()
    .returning(bookingColumns);
});

/** Writes a booking at today's price and closes the card's waitlist entry. The caller counts the places. */
export async function takePlace(
  tx: StudioTx,
  session: PricedSession,
  card: { id: string; name: string },
  status: "pending" | "confirmed",
): Promise<Booking> {
  const [booking] = await insertBooking(tx.db).execute({
    studioId: tx.studio.id,
    sessionId: session.id,
    clientId: card.id,
    status,
    price: session.price,
    now: tx.now,
  });
  if (!booking) throw new Refusal("already_booked", { name: card.name });
  return booking;
}
