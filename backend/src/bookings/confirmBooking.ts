import type { Booking } from "@studiolo/contract/bookings/routes";
import { groupBy } from "@studiolo/contract/groupBy";
import { Refusal } from "@studiolo/contract/Refusal";
import type { StudioTx } from "../db/studioTransaction";
import { notifyClients, type ClientNoticeDraft } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { sessionText } from "../sessions/findSession";
import type { FoundBooking } from "./findBooking";
import { setBookingStatuses } from "./setBookingStatus";

/** One notice for each card, so that confirming a whole term does not send fifteen. */
function confirmations(tx: StudioTx, places: FoundBooking[]): ClientNoticeDraft[] {
  const inOrder = places.toSorted((one, other) => one.session.start.localeCompare(other.session.start));
  const byCard = groupBy(inOrder, ({ booking }) => booking.clientId);
  return [...byCard].map(([clientId, [first, ...later]]) => {
    const body = `${first.card.name}: ${sessionText(tx, first.session)}`;
    return {
      clientId,
      kind: "booking_confirmed",
      title: later.length > 0 ? "Bookings confirmed" : "Booking confirmed",
      body: later.length > 0 ? `${body} and ${later.length} more` : body,
      subject: { type: "booking", id: first.booking.id },
    };
  });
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
