import { waitlistExpiry } from "@studiolo/contract/bookings/deadlines";
import { and, eq, sql } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isActiveBooking, waitlistEntries } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import { notifyClients } from "../notices/notify";
import { pricedSessionColumns, sessionText } from "../sessions/findSession";
import { freePlaces } from "../sessions/sessionColumns";
import { recordBookingChanges } from "./recordBookingChanges";
import { takePlace } from "./takePlace";

const isBookedThen = sql<boolean>`exists (
  select from ${bookings} join ${sessions} as other on other.id = ${bookings.sessionId}
  where ${bookings.clientId} = ${clients.id} and ${isActiveBooking}
    and other.start < ${sessions.endsAt} and other.ends_at > ${sessions.start}
)`;

const firstWaiterWithAPlace = prepared((db) =>
  db
    .select({
      entry: waitlistEntries,
      session: pricedSessionColumns,
      card: { id: clients.id, name: clients.name, archived: clients.archived },
      isBookedThen,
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

type Waiter = Awaited<ReturnType<ReturnType<typeof firstWaiterWithAPlace>["execute"]>>[number];

function reasonToSkip(tx: StudioTx, waiter: Waiter): string | null {
  if (tx.now >= waitlistExpiry(waiter.entry, waiter.session.start))
    return "a place came free at too short notice";
  if (waiter.card.archived) return "the studio has archived the card";
  if (waiter.isBookedThen) return "there is another booking at that time";
  return null;
}

async function skip(tx: StudioTx, { entry, session, card }: Waiter, reason: string): Promise<void> {
  await tx.db.delete(waitlistEntries).where(eq(waitlistEntries.id, entry.id));
  tx.emit({ type: "studio.changed", topics: ["bookings"] }, { clientIds: [card.id] });
  const body = `${card.name} is no longer waiting for ${sessionText(tx, session)}: ${reason}.`;
  await notifyClients(tx, [
    { clientId: card.id, kind: "waitlist_closed", title: "Taken off the waitlist", body },
  ]);
}

async function promote(tx: StudioTx, { session, card }: Waiter): Promise<void> {
  const booking = await takePlace(tx, session, card, "confirmed");
  await recordBookingChanges(tx, null, "Booked from the waitlist", [{ booking, session }]);
  tx.emit(
    { type: "waitlist.promoted", bookingId: booking.id, sessionId: session.id },
    { clientIds: [card.id], staff: [session.trainerId] },
  );
  await notifyClients(tx, [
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
  for (;;) {
    const [waiter] = await firstWaiterWithAPlace(tx.db).execute({ sessionIds });
    if (!waiter) return;
    const reason = reasonToSkip(tx, waiter);
    await (reason ? skip(tx, waiter, reason) : promote(tx, waiter));
  }
}
