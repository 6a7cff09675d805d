import type { Booking } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import type { StudioTx } from "../db/studioTransaction";
import { notifyClients, type NoticeDraft } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { sessionText } from "../sessions/findSession";
import { findActiveBooking, type FoundBooking } from "./findBooking";
import { setBookingStatuses } from "./setBookingStatus";

/** One notice for each card, so that confirming a whole term does not send fifteen. */
function confirmations(tx: StudioTx, places: FoundBooking[]): (NoticeDraft & { clientId: string })[] {
  const byCard = new Map<string, { first: FoundBooking; count: number }>();
  for (const place of [...places].sort((one, other) =>
    one.session.start.localeCompare(other.session.start),
  )) {
    const { first = place, count = 0 } = byCard.get(place.booking.clientId) ?? {};
    byCard.set(place.booking.clientId, { first, count: count + 1 });
  }
  return [...byCard].map(([clientId, { first, count }]) => ({
    clientId,
    kind: "booking_confirmed",
    title: count > 1 ? `${count} bookings confirmed` : "Booking confirmed",
    body: `${first.card.name}: ${sessionText(tx, first.session)}${count > 1 ? ` and ${count - 1} more` : ""}`,
    subject: { type: "booking", id: first.booking.id },
  }));
}

/** Confirms those of the bookings that are pending, and returns them. */
export async function confirmBookings(
  tx: StudioTx,
  actor: Actor,
  places: FoundBooking[],
): Promise<Booking[]> {
  if (actor.role === "client") throw new Refusal("forbidden");
  const pending = places.filter(({ booking }) => booking.status === "pending");
  await notifyClients(tx, confirmations(tx, pending));
  return setBookingStatuses(tx, actor, pending, "confirmed");
}

export async function confirmBooking(tx: StudioTx, actor: Actor, bookingId: string): Promise<Booking> {
  const place = await findActiveBooking(tx, actor, bookingId);
  const [confirmed] = await confirmBookings(tx, actor, [place]);
  return confirmed ?? place.booking;
}
