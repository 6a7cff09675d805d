import { isUnmarked, type Booking } from "@studiolo/contract/bookings/routes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import { isWithinReach } from "../cards/isWithinReach";
import { arg, prepared } from "../db/prepared";
import { isOneOf, only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings } from "../db/tables/bookings";
import { clients, type CardRow } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import type { Actor } from "../platform/actor";
import { pricedSessionColumns, type PricedSession } from "../sessions/findSession";
import { isWaitedFor } from "./waitlistSql";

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
  card: Pick<CardRow, "id" | "name" | "userId" | "archived">;
  isWaitedFor: boolean;
  waived: number;
}

const bookingsById = prepared((db) =>
  db
    .select({
      booking: bookingColumns,
      session: pricedSessionColumns,
      card: { id: clients.id, name: clients.name, userId: clients.userId, archived: clients.archived },
      isWaitedFor,
      waived: bookings.waived,
    })
    .from(bookings)
    .innerJoin(sessions, eq(sessions.id, bookings.sessionId))
    .innerJoin(services, eq(services.id, sessions.serviceId))
    .innerJoin(clients, eq(clients.id, bookings.clientId))
    .where(and(isOneOf(bookings.id, arg("bookingIds")), eq(bookings.studioId, arg("studioId")))),
);

/** Each booking once, in the order asked. One that is out of the actor's reach is not found. */
export async function findBookings(
  { db, studio }: StudioContext,
  actor: Actor,
  ids: string[],
): Promise<FoundBooking[]> {
  const bookingIds = [...new Set(ids.map((id) => id.toLowerCase()))];
  const rows = await bookingsById(db).execute({ bookingIds, studioId: studio.id });
  const visible = rows.filter(({ card, session }) => isWithinReach(actor, card.userId, session.trainerId));
  const byId = new Map(visible.map((row) => [row.booking.id, row]));
  return bookingIds.map((id) => found(byId.get(id), "booking"));
}

export async function findBooking(
  context: StudioContext,
  actor: Actor,
  bookingId: string,
): Promise<FoundBooking> {
  return only(await findBookings(context, actor, [bookingId]));
}

export async function findActiveBookings(
  context: StudioContext,
  actor: Actor,
  bookingIds: string[],
): Promise<FoundBooking[]> {
  const places = await findBookings(context, actor, bookingIds);
  if (places.some(({ booking }) => booking.status === "cancelled")) throw new Refusal("booking_cancelled");
  return places;
}

export async function findActiveBooking(
  context: StudioContext,
  actor: Actor,
  bookingId: string,
): Promise<FoundBooking> {
  return only(await findActiveBookings(context, actor, [bookingId]));
}

export async function findUnmarkedBooking(
  context: StudioContext,
  actor: Actor,
  bookingId: string,
): Promise<FoundBooking> {
  const place = await findActiveBooking(context, actor, bookingId);
  if (!isUnmarked(place.booking.status)) throw new Refusal("booking_marked");
  return place;
}
