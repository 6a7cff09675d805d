import { found } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { waitlistEntries } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import type { Actor } from "../platform/actor";
import { isWithinReach } from "./findBooking";

export async function leaveWaitlist(tx: StudioTx, actor: Actor, entryId: string): Promise<void> {
  const rows = await tx.db
    .select({ clientId: clients.id, holderId: clients.userId, trainerId: sessions.trainerId })
    .from(waitlistEntries)
    .innerJoin(clients, eq(clients.id, waitlistEntries.clientId))
    .innerJoin(sessions, eq(sessions.id, waitlistEntries.sessionId))
    .where(and(eq(waitlistEntries.id, entryId), eq(waitlistEntries.studioId, tx.studio.id)));
  const visible = rows.find(({ holderId, trainerId }) => isWithinReach(actor, holderId, trainerId));
  const { clientId } = found(visible, "waitlist entry");
  await tx.db.delete(waitlistEntries).where(eq(waitlistEntries.id, entryId));
  tx.emit({ type: "studio.changed", topics: ["bookings"] }, { clientIds: [clientId] });
}
