import type { Booking } from "@studiolo/contract/bookings/routes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import type { Actor } from "../platform/actor";
import { pricedSessionColumns, type PricedSession } from "../sessions/findSession";

/** Selects a `Booking`. */
export const bookingColumns = {
  id: bookings.id,
  sessionId: bookings.sessionId,
  clientId: bookings.clientId,
  status: bookings.status,
  passId: bookings.passId,
  price: bookings.price,
  createdAt: bookings.createdAt,
};

export interface FoundBooking {
  booking: Booking;
  session: PricedSession;
  card: { name: string; userId: string | null };
}

const bookingById = prepared((db) =>
  db
    .select({
      booking: bookingColumns,
      session: pricedSessionColumns,
      card: { name: clients.name, userId: clients.userId },
    })
    .from(bookings)
    .innerJoin(sessions, eq(sessions.id, bookings.sessionId))
    .innerJoin(services, eq(services.id, sessions.serviceId))
    .innerJoin(clients, eq(clients.id, bookings.clientId))
    .where(and(eq(bookings.id, arg("bookingId")), eq(bookings.studioId, arg("studioId")))),
);

/** A client's own cards, a trainer's own sessions, or anything for a manager. */
export function isWithinReach(actor: Actor, holderId: string | null, trainerId: string): boolean {
  if (actor.role === "client") return holderId === actor.userId;
  return actor.role === "manager" || trainerId === actor.staffId;
}

export async function findBooking(
  { db, studio }: StudioContext,
  actor: Actor,
  bookingId: string,
): Promise<FoundBooking> {
  const rows = await bookingById(db).execute({ bookingId, studioId: studio.id });
  const visible = rows.find(({ card, session }) => isWithinReach(actor, card.userId, session.trainerId));
  return found(visible, "booking");
}

export async function findActiveBooking(
  context: StudioContext,
  actor: Actor,
  bookingId: string,
): Promise<FoundBooking> {
  const row = await findBooking(context, actor, bookingId);
  if (row.booking.status === "cancelled") throw new Refusal("booking_cancelled");
  return row;
}
