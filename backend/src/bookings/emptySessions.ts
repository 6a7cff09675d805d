import { groupBy } from "@studiolo/contract/groupBy";
import { sql } from "drizzle-orm";
import { type Change, logChanges } from "../db/logChanges";
import { arg, namedStatement } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { waitlistEntries } from "../db/tables/bookings";
import type { Actor } from "../platform/actor";
import { sessionText } from "../sessions/findSession";
import { type BookingInSession, emitBookingChange } from "./recordBookingChanges";
import { releaseAllOf } from "./releaseBookings";
import { refreshWaiter } from "./removeEntries";

const closeWaitlists = namedStatement(sql`
  delete from ${waitlistEntries} where ${isOneOf(waitlistEntries.sessionId, arg("sessionIds"))}
  returning ${refreshWaiter(waitlistEntries.clientId)}`);

/** Cancels the sessions' bookings free of charge and closes their waitlists. The caller tells people. */
export async function emptySessions(
  tx: StudioTx,
  actor: Actor | null,
  sessions: (BookingInSession["session"] & { id: string })[],
): Promise<void> {
  const sessionIds = sessions.map(({ id }) => id);
  tx.send(closeWaitlists({ sessionIds, studioId: tx.studio.id }));
  const releasedFrom = groupBy(await releaseAllOf(tx, sessionIds), ({ sessionId }) => sessionId);

  const changes = sessions.flatMap((session): Change[] => {
    const released = releasedFrom.get(session.id);
    if (!released) return [];
    released.forEach((booking) => emitBookingChange(tx, { booking, session }));
    const summary = `Cancelled with the ${tx.words.session}: ${sessionText(tx, session)}`;
    return [
      { about: "booking", aboutId: session.id, clientIds: released.map(({ clientId }) => clientId), summary },
    ];
  });
  logChanges(tx, actor, changes);
}
