import { found, Refusal } from "@studiolo/contract/Refusal";
import { tellOfCancellation } from "../bookings/cancelBooking";
import { cancelBookings } from "../bookings/cancelBookings";
import type { HeldPlace } from "../bookings/releaseBookings";
import { removeEntries } from "../bookings/removeEntries";
import { findCard } from "../cards/findCard";
import { ownCard } from "../cards/ownCard";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import type { Actor } from "../platform/actor";
import { datesText } from "./datesText";
import {
  cardInSeries,
  mayLeave,
  type SeriesPlace,
  type SeriesSession,
  type SeriesWish,
} from "./restOfSeries";
import { tellStaffOfDates } from "./tellStaffOfDates";

function placeIn(session: SeriesSession, clientId: string): HeldPlace & SeriesPlace {
  const { id: sessionId, bookingId, passId, isWaitedFor } = session;
  return { booking: { id: found(bookingId, "booking"), sessionId, clientId, passId }, session, isWaitedFor };
}

/** Cancels the card's bookings from this session on. Marked ones stay, as do those past a client's deadline. */
export async function leaveSeries(
  tx: StudioTx,
  actor: Actor,
  wish: SeriesWish,
): Promise<{ cancelled: number; kept: number }> {
  const finding = wish.clientId ? findCard(tx, actor, wish.clientId) : ownCard(tx, actor);
  const [card, rest] = await cardInSeries(tx, actor, wish, finding);
  const booked = rest.filter((session) => session.bookingId);
  const leaving = booked.filter((session) => mayLeave(tx, actor, session));
  if (leaving.length === 0) throw new Refusal("nothing_to_leave");

  const places = leaving.map((session) => placeIn(session, card.id));
  const dates = datesText(tx, places);
  const title = "Bookings cancelled";
  if (actor.role === "client") {
    tellStaffOfDates(tx, actor, places, { kind: "client_cancelled", title, name: card.name });
  } else {
    tellOfCancellation(tx, actor, only(places), { title, body: `${card.name}: ${dates}` });
  }
  // Someone who has left must not be booked back in by a promotion.
  const entryIds = rest.flatMap(({ entryId }) => entryId ?? []);
  removeEntries(tx, entryIds);
  await cancelBookings(tx, actor, places, { happened: { inOneLine: `Left the series: ${dates}` } });
  return { cancelled: leaving.length, kept: booked.length - leaving.length };
}
