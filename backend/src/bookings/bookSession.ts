import type { Booking } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { cardToServe } from "../cards/findCard";
import type { StudioTx } from "../db/studioTransaction";
import { notifyStaff } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { sessionText } from "../sessions/findSession";
import { findOpenSession } from "./findOpenSession";
import { recordBookingChanges } from "./recordBookingChanges";
import { takePlace } from "./takePlace";

export interface BookingWish {
  sessionId: string;
  clientId?: string;
}

/** A client's own booking holds its place as pending, unless the studio confirms automatically. */
export async function bookSession(tx: StudioTx, actor: Actor, wish: BookingWish): Promise<Booking> {
  const session = await findOpenSession(tx, actor, wish.sessionId);
  const card = await cardToServe(tx, actor, wish.clientId);
  const status = actor.role === "client" && !tx.studio.autoConfirm ? "pending" : "confirmed";
  const booking = await takePlace(tx, session, card, status);
  // Checked second, so that someone who is already in a full session hears that instead.
  if (session.freePlaces <= 0) throw new Refusal("session_full");

  await recordBookingChanges(tx, actor, "Booked", [{ booking, session }]);
  await notifyStaff(tx, actor, {
    kind: "new_booking",
    title: "New booking",
    body: `${card.name}: ${sessionText(tx, session)}`,
    subject: { type: "session", id: session.id },
    trainerId: session.trainerId,
  });
  return booking;
}
