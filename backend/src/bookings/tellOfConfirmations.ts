import { groupBy } from "@studiolo/contract/groupBy";
import type { StudioTx } from "../db/studioTransaction";
import { notifyClients, type ClientNoticeDraft } from "../notices/notify";
import { sessionText } from "../sessions/findSession";
import type { FoundBooking } from "./findBooking";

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

export function tellOfConfirmations(tx: StudioTx, confirmed: FoundBooking[]): void {
  notifyClients(tx, confirmations(tx, confirmed));
}
