import { Refusal } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import { tellOfCancellation } from "../bookings/cancelBooking";
import { cancelBookings } from "../bookings/cancelBookings";
import { removeEntries } from "../bookings/removeEntries";
import { findCard } from "../cards/findCard";
import { ownCard } from "../cards/ownCard";
import { arg, prepared } from "../db/prepared";
import { isOneOf, only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { waitlistEntries } from "../db/tables/bookings";
import type { Actor } from "../platform/actor";
import { datesText } from "./datesText";
import { mayLeave, restOfSeries, type SeriesSession, type SeriesWish } from "./restOfSeries";

const entriesOfCard = prepared((db) =>
  db
    .select({ id: waitlistEntries.id })
    .from(waitlistEntries)
    .where(
      and(
        eq(waitlistEntries.clientId, arg("clientId")),
        isOneOf(waitlistEntries.sessionId, arg("sessionIds")),
      ),
    ),
);

/** Someone who has left must not be booked back in by a promotion. */
async function leaveWaitlists(tx: StudioTx, clientId: string, rest: SeriesSession[]): Promise<void> {
  const entries = await entriesOfCard(tx.db).execute({ clientId, sessionIds: rest.map(({ id }) => id) });
  const entryIds = entries.map(({ id }) => id);
  removeEntries(tx, entryIds);
}

/** Cancels the card's bookings from this session on. Marked ones stay, as do those past a client's deadline. */
export async function leaveSeries(
  tx: StudioTx,
  actor: Actor,
  wish: SeriesWish,
): Promise<{ cancelled: number; kept: number }> {
  const card = wish.clientId ? await findCard(tx, actor, wish.clientId) : await ownCard(tx, actor);
  const rest = await restOfSeries(tx, actor, { ...wish, clientId: card.id });
  const booked = rest.filter((session) => session.bookingId);
  const leaving = booked.filter((session) => mayLeave(tx, actor, session));
  const [first, ...later] = leaving;
  if (!first) throw new Refusal("nothing_to_leave");

  const bookingIds = leaving.flatMap((session) => session.bookingId ?? []);
  tellOfCancellation(
    tx,
    actor,
    { booking: { id: only(bookingIds), clientId: card.id, sessionId: first.id }, session: first },
    { title: "Bookings cancelled", body: `${card.name}: ${datesText(tx, first, later)}` },
  );
  await leaveWaitlists(tx, card.id, rest);
  await cancelBookings(tx, actor, bookingIds, { happened: "Left the series" });
  return { cancelled: leaving.length, kept: booked.length - leaving.length };
}
