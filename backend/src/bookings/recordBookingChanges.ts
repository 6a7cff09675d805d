import type { Booking } from "@studiolo/contract/bookings/routes";
import { logChanges, type Change } from "../db/logChanges";
import type { StudioTx } from "../db/studioTransaction";
import type { Actor } from "../platform/actor";
import { sessionText, type PricedSession } from "../sessions/findSession";

export interface BookingInSession {
  booking: Pick<Booking, "id" | "clientId" | "sessionId">;
  session: Pick<PricedSession, "trainerId" | "serviceName" | "start">;
}

/** For the change log: what begins each booking's line, or one line for all of a card's dates. */
export type Happening = string | { inOneLine: string };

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
  happened: Happening,
  changed: BookingInSession[],
): void {
  changed.forEach((place) => emitBookingChange(tx, place));
  const isForEach = typeof happened === "string";
  const changes = (isForEach ? changed : changed.slice(0, 1)).map(({ booking, session }): Change => ({
    about: "booking",
    aboutId: booking.id,
    clientId: booking.clientId,
    summary: isForEach ? `${happened}: ${sessionText(tx, session)}` : happened.inOneLine,
  }));
  logChanges(tx, actor, changes);
}
