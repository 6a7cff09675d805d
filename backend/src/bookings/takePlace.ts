import type { Booking } from "@studiolo/contract/bookings/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf, selectList } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, waitlistEntries } from "../db/tables/bookings";
import type { PricedSession } from "../sessions/findSession";
import { bookingColumns } from "./findBooking";

type SessionPrice = Pick<PricedSession, "id" | "price">;
type StartingStatus = "pending" | "confirmed";

const insertBookings = preparedSql<Booking>(sql`
  with closed_entries as (
    delete from ${waitlistEntries}
    where client_id = ${arg("clientId")} and ${isOneOf(waitlistEntries.sessionId, arg("sessionIds"))}
  )
  insert into ${bookings} (studio_id, session_id, client_id, status, price, created_at)
  select ${arg("studioId")}, place.session_id, ${arg("clientId")}, ${arg("status")}, place.price, ${arg("now")}
  from unnest(${arg("sessionIds")}::uuid[], ${arg("prices")}::int[]) as place(session_id, price)
  on conflict do nothing
  returning ${selectList(bookingColumns)}`);

/** Writes bookings at the given prices and closes the card's waitlist entries. The caller counts the places. */
export function takePlaces(
  tx: StudioTx,
  sessions: SessionPrice[],
  clientId: string,
  status: StartingStatus,
): Promise<Booking[]> {
  return insertBookings(tx.db, {
    studioId: tx.studio.id,
    sessionIds: sessions.map((session) => session.id),
    prices: sessions.map((session) => session.price),
    clientId,
    status,
    now: tx.now,
  });
}

export async function takePlace(
  tx: StudioTx,
  session: SessionPrice,
  card: { id: string; name: string },
  status: StartingStatus,
): Promise<Booking> {
  const [booking] = await takePlaces(tx, [session], card.id, status);
  if (!booking) throw new Refusal("already_booked", { name: card.name });
  return booking;
}
