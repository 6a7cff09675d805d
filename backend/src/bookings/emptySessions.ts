import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isActiveBooking, waitlistEntries } from "../db/tables/bookings";
import type { Actor } from "../platform/actor";
import { releaseBookings } from "./releaseBookings";

interface LostPlace {
  sessionId: string;
  clientId: string;
  /** Null for someone who was waiting. */
  bookingId: string | null;
}

const closeWaitlistsAndListPlaces = preparedSql<LostPlace & { visitKept: boolean }>(sql`
  with closed as (
    delete from ${waitlistEntries} where ${isOneOf(waitlistEntries.sessionId, arg("sessionIds"))}
    returning session_id, client_id
  )
  select session_id as "sessionId", client_id as "clientId", id as "bookingId", visit_kept as "visitKept"
  from ${bookings}
  where ${isOneOf(bookings.sessionId, arg("sessionIds"))} and (${isActiveBooking} or visit_kept)
  union all
  select session_id, client_id, null, false from closed`);

/** Cancels the sessions' bookings free of charge and closes their waitlists. The caller tells people. */
export async function emptySessions(
  tx: StudioTx,
  actor: Actor | null,
  sessionIds: string[],
): Promise<LostPlace[]> {
  const places = await closeWaitlistsAndListPlaces(tx.db, { sessionIds });
  const bookingIds = places.flatMap((place) => place.bookingId ?? []);
  // Whoever cancelled late gets their kept visit back as well, but had no place to lose.
  const lost = places.flatMap(({ visitKept, ...place }) => (visitKept ? [] : place));
  await releaseBookings(tx, actor, bookingIds, { happened: `Cancelled with the ${tx.words.session}` });
  for (const { clientId } of lost.filter((place) => !place.bookingId)) {
    tx.emit({ type: "studio.changed", topics: ["bookings"] }, { clientIds: [clientId] });
  }
  return lost;
}
