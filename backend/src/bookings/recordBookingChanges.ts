import type { Booking } from "@studiolo/contract/bookings/routes";
import { logChanges, type Change } from "../db/logChanges";
import type { StudioTx } from "../db/studioTransaction";
import type { Actor } from "../platform/actor";
import { sessionText, type PricedSession } from "../sessions/findSession";

export interface BookingInSession {
  booking: Pick<Booking, "id" | "clientId" | "sessionId">;
  session: Pick<PricedSession, "trainerId" | "serviceName" | "start">;
}

/** Logs what happened to the bookings, and tells the sockets of their holders and their staff. */
export function recordBookingChanges(
  tx: StudioTx,
  actor: Actor | null,
  happened: string,
  changed: BookingInSession[],
): void {
  const changes: Change[] = [];
  for (const { booking, session } of changed) {
    const { id: bookingId, sessionId, clientId } = booking;
    tx.emit(
      { type: "booking.changed", bookingId, sessionId },
      { clientIds: [clientId], staff: [session.trainerId] },
    );
    changes.push({
      about: "booking",
      aboutId: bookingId,
      clientId,
      summary: `${happened}: ${sessionText(tx, session)}`,
    });
  }
  logChanges(tx, actor, changes);
}
