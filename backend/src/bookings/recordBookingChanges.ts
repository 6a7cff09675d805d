import type { Booking } from "@studiolo/contract/bookings/routes";
import { logChanges, type Change } from "../db/logChanges";
import type { StudioTx } from "../db/studioTransaction";
import type { Actor } from "../platform/actor";
import { sessionText, type PricedSession } from "../sessions/findSession";

export interface BookingInSession {
  booking: Pick<Booking, "id" | "clientId" | "sessionId">;
  session: Pick<PricedSession, "trainerId" | "serviceName" | "start">;
}

export function emitBookingChange(tx: StudioTx, { booking, session }: BookingInSession): void {
  tx.emit(
    { type: "booking.changed", bookingId: booking.id, sessionId: booking.sessionId },
    { clientIds: [booking.clientId], staff: [session.trainerId] },
  );
}

/** Logs what happened to the bookings, and tells the sockets of their holders and their staff. */
export function recordBookingChanges(
  tx: StudioTx,
  actor: Actor | null,
  happened: string,
  changed: BookingInSession[],
): void {
  changed.forEach((place) => emitBookingChange(tx, place));
  const changes = changed.map(({ booking, session }): Change => ({
    about: "booking",
    aboutId: booking.id,
    clientId: booking.clientId,
    summary: `${happened}: ${sessionText(tx, session)}`,
  }));
  logChanges(tx, actor, changes);
}
