import type { Booking } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { makeId } from "../db/columns";
import { arg, namedStatement } from "../db/prepared";
import { isOneOf, only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, oneActiveBooking, waitlistEntries } from "../db/tables/bookings";
import type { PricedSession } from "../sessions/findSession";

type SessionPrice = Pick<PricedSession, "id" | "price">;
type StartingStatus = "pending" | "confirmed";
type Card = { id: string; name: string };

const insertBookings = namedStatement(sql`
  with closed_entries as (
    delete from ${waitlistEntries}
    where client_id = ${arg("clientId")} and ${isOneOf(waitlistEntries.sessionId, arg("sessionIds"))}
  )
  insert into ${bookings} (studio_id, client_id, status, created_at, id, session_id, price)
  select ${arg("studioId")}, ${arg("clientId")}, ${arg("status")}, ${arg("createdAt")}, *
  from unnest(${arg("ids")}::uuid[], ${arg("sessionIds")}::uuid[], ${arg("prices")}::int[])`);

/**
 * Books at the given prices and closes the card's waitlist entries. The caller counts the places.
 * If the card is booked already, the write ends with that refusal, ahead of any later one.
 */
export function takePlaces<Session extends SessionPrice>(
  tx: StudioTx,
  sessions: Session[],
  card: Card,
  status: StartingStatus,
): { booking: Booking; session: Session }[] {
  const common = { clientId: card.id, status, passId: null, createdAt: tx.now };
  const places = sessions.map((session) => ({
    session,
    booking: { id: makeId(), sessionId: session.id, price: session.price, ...common },
  }));
  const insertion = insertBookings({
    studioId: tx.studio.id,
    ids: places.map(({ booking }) => booking.id),
    sessionIds: sessions.map(({ id }) => id),
    prices: sessions.map(({ price }) => price),
    ...common,
  });
  tx.send(insertion, (error) => {
    throw error.constraint === oneActiveBooking ? new Refusal("already_booked", { name: card.name }) : error;
  });
  return places;
}

export function takePlace(tx: StudioTx, session: SessionPrice, card: Card, status: StartingStatus): Booking {
  return only(takePlaces(tx, [session], card, status)).booking;
}
