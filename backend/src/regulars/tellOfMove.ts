import { aboutBooking } from "../bookings/aboutBooking";
import type { FoundBooking } from "../bookings/findBooking";
import type { BookingInSession } from "../bookings/recordBookingChanges";
import type { StudioTx } from "../db/studioTransaction";
import { notifyClients, notifyStaff, notifyStaffMembers } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { sessionText } from "../sessions/findSession";

/** Tells the side that did not act. Each trainer hears only of their own session. */
export function tellOfMove(
  tx: StudioTx,
  actor: Actor,
  old: FoundBooking,
  { booking, session }: BookingInSession,
): void {
  const title = "Booking moved";
  const before = sessionText(tx, old.session);
  const arrival = `${old.card.name}: now ${sessionText(tx, session)}`;
  const wholeMove = `${arrival}, instead of ${before}`;
  if (actor.role !== "client") {
    const subject = { type: "booking", id: booking.id } as const;
    notifyClients(tx, [
      { clientId: booking.clientId, kind: "booking_moved", title, body: wholeMove, subject },
    ]);
    return;
  }

  const isSameTrainer = old.session.trainerId === session.trainerId;
  notifyStaff(tx, actor, {
    kind: "new_booking",
    title,
    body: isSameTrainer ? wholeMove : arrival,
    ...aboutBooking({ booking, session }),
  });
  if (isSameTrainer) return;
  notifyStaffMembers(tx, actor, [
    {
      kind: "client_cancelled",
      title,
      body: `${old.card.name}: no longer ${before}`,
      ...aboutBooking(old),
    },
  ]);
}
