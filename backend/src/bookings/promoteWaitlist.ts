import { and, eq, sql } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { waitlistEntries } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import { notifyClients } from "../notices/notify";
import { pricedSessionColumns, sessionText, type PricedSession } from "../sessions/findSession";
import { freePlaces } from "../sessions/sessionColumns";
import { recordBookingChanges } from "./recordBookingChanges";
import { removeEntries } from "./removeEntries";
import { skipWaiters, type Waiter } from "./skipWaiters";
import { takePlace } from "./takePlace";
import { skipReason } from "./waitlistSql";

const firstWaiterWithAPlace = prepared((db) =>
  db
    .select({
      entryId: waitlistEntries.id,
      session: pricedSessionColumns,
      card: { id: clients.id, name: clients.name },
      holderId: clients.userId,
      skipReason,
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
    .orderBy(waitlistEntries.seq)
    .limit(1),
);

function promote(tx: StudioTx, waiter: Waiter & { session: PricedSession; holderId: string | null }): void {
  const { entryId, session, card, holderId } = waiter;
  removeEntries(tx, [entryId]);
  const booking = takePlace(tx, session, card, "confirmed");
  recordBookingChanges(tx, null, "Booked from the waitlist", [{ booking, session }]);
  const promoted = { type: "waitlist.promoted", bookingId: booking.id, sessionId: session.id } as const;
  if (holderId) tx.emit(promoted, { holderIds: [holderId] });
  tx.emit(promoted, { staff: [session.trainerId], exceptUserId: holderId });
  notifyClients(tx, [
    {
      clientId: card.id,
      kind: "waitlist_promoted",
      title: "A place came free",
      body: `${card.name} is now booked into ${sessionText(tx, session)}.`,
      subject: { type: "booking", id: booking.id },
    },
  ]);
}

/**
 * Fills the sessions' free places from their waitlists, in order. Whatever frees a place calls this.
 * Each turn reads afresh, as one promotion can make the same card's next entry stale.
 */
export async function promoteWaitlist(tx: StudioTx, sessionIds: string[]): Promise<void> {
  const notFull = new Set(sessionIds);
  while (notFull.size > 0) {
    const [waiter] = await firstWaiterWithAPlace(tx.db).execute({ sessionIds: [...notFull], now: tx.now });
    if (!waiter) return;
    if (waiter.skipReason) {
      skipWaiters(tx, [waiter], waiter.skipReason);
    } else {
      promote(tx, waiter);
      if (waiter.session.freePlaces === 1) notFull.delete(waiter.session.id);
    }
  }
}
