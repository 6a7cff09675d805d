import type { Booking } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import type { StudioTx } from "../db/studioTransaction";
import { notifyClients } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { sessionText } from "../sessions/findSession";
import { findActiveBooking } from "./findBooking";
import { setBookingStatus } from "./setBookingStatus";

export async function confirmBooking(tx: StudioTx, actor: Actor, bookingId: string): Promise<Booking> {
  const place = await findActiveBooking(tx, actor, bookingId);
  if (actor.role === "client") throw new Refusal("forbidden");
  if (place.booking.status !== "pending") return place.booking;
  await notifyClients(tx, [
    {
      clientId: place.booking.clientId,
      kind: "booking_confirmed",
      title: "Booking confirmed",
      body: `${place.card.name}: ${sessionText(tx, place.session)}`,
      subject: { type: "booking", id: bookingId },
    },
  ]);
  return setBookingStatus(tx, actor, place, "confirmed");
}
