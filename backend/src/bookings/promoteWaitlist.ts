import { minutesBetween } from "@studiolo/contract/time";
import { and, eq, sql } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { waitlistEntries } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import { notifyClients, type ClientNoticeDraft } from "../notices/notify";
import { pricedSessionColumns, sessionText, type PricedSession } from "../sessions/findSession";
import { freePlaces, hasKeptVisits } from "../sessions/sessionColumns";
import { handOverKeptVisits } from "./keptVisits";
import { recordBookingChanges } from "./recordBookingChanges";
import { removeEntries } from "./removeEntries";
import { takePlace } from "./takePlace";
import { tellSkippedWaiters, type SkippedWaiter } from "./tellSkippedWaiters";
import { skipReason, type SkipReason } from "./waitlistSql";

interface Waiter {
  entryId: string;
  session: PricedSession;
  card: { id: string; name: string };
  holderId: string | null;
  reason: SkipReason | null;
  hasKeptVisits: boolean;
}

const waitersForFreePlaces = prepared((db) =>
  db
    .select({
      entryId: waitlistEntries.id,
      session: pricedSessionColumns,
      card: { id: clients.id, name: clients.name },
      holderId: clients.userId,
      reason: skipReason,
      hasKeptVisits,
    })
    .from(waitlistEntries)
    .innerJoin(sessions, eq(sessions.id, waitlistEntries.sessionId))
    .innerJoin(services, eq(services.id, sessions.serviceId))
    .innerJoin(clients, eq(clients.id, waitlistEntries.clientId))
    .where(
      and(
        isOneOf(waitlistEntries.sessionId, arg("sessionIds")),
        eq(sessions.status, "scheduled"),
        sql`${freePlaces} > 0`,
      ),
    )
    .orderBy(waitlistEntries.seq),
);

function overlaps(one: PricedSession, other: PricedSession): boolean {
  const minutesLater = minutesBetween(one.start, other.start);
  return minutesLater < one.durationMin && -minutesLater < other.durationMin;
}

/** Goes down the line while places last. One promotion can make the same card's next entry stale. */
function shareOutPlaces(line: Waiter[]): { promoted: Waiter[]; skipped: (Waiter & SkippedWaiter)[] } {
  const promoted = [];
  const skipped = [];
  const placesLeft = new Map<string, number>();
  const wonByCard = new Map<string, PricedSession[]>();
  for (const waiter of line) {
    const { session, card } = waiter;
    const places = placesLeft.get(session.id) ?? session.freePlaces;
    if (places === 0) continue;
    const won = wonByCard.get(card.id) ?? [];
    const reason = waiter.reason ?? (won.some((other) => overlaps(session, other)) ? "booked" : null);
    if (reason) {
      skipped.push({ ...waiter, reason });
    } else {
      promoted.push(waiter);
      placesLeft.set(session.id, places - 1);
      wonByCard.set(card.id, [...won, session]);
    }
  }
  return { promoted, skipped };
}

/** Returns the notice for the client. */
function promote(tx: StudioTx, { session, card, holderId }: Waiter): ClientNoticeDraft {
  const booking = takePlace(tx, session, card, "confirmed");
  recordBookingChanges(tx, null, "Booked from the waitlist", [{ booking, session }]);
  const promoted = { type: "waitlist.promoted", bookingId: booking.id, sessionId: session.id } as const;
  if (holderId) tx.emit(promoted, { holderIds: [holderId] });
  tx.emit(promoted, { staff: [session.trainerId], exceptUserId: holderId });
  return {
    clientId: card.id,
    kind: "waitlist_promoted",
    title: "A place came free",
    body: `${card.name} is now booked into ${sessionText(tx, session)}.`,
    subject: { type: "booking", id: booking.id },
  };
}

/** Fills the sessions' free places from their waitlists, in order. Whatever frees a place calls this. */
export async function promoteWaitlist(tx: StudioTx, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  const line = await waitersForFreePlaces(tx.db).execute({ sessionIds, now: tx.now });
  const { promoted, skipped } = shareOutPlaces(line);
  // All at once, as each removal tells everyone behind it.
  const entryIds = [...promoted, ...skipped].map(({ entryId }) => entryId);
  removeEntries(tx, entryIds);
  const notices = promoted.map((waiter) => promote(tx, waiter));
  notifyClients(tx, notices);
  tellSkippedWaiters(tx, skipped);
  for (const waiter of promoted) {
    if (waiter.hasKeptVisits) await handOverKeptVisits(tx, waiter.card.id);
  }
}
