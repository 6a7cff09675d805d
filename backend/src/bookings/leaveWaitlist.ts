import { found } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import { isWithinReach } from "../cards/isWithinReach";
import { arg, prepared } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { waitlistEntries } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import type { Actor } from "../platform/actor";
import { removeEntries } from "./removeEntries";

const peopleOfEntry = prepared((db) =>
  db
    .select({ holderId: clients.userId, trainerId: sessions.trainerId })
    .from(waitlistEntries)
    .innerJoin(clients, eq(clients.id, waitlistEntries.clientId))
    .innerJoin(sessions, eq(sessions.id, waitlistEntries.sessionId))
    .where(and(eq(waitlistEntries.id, arg("entryId")), eq(waitlistEntries.studioId, arg("studioId")))),
);

export async function leaveWaitlist(tx: StudioTx, actor: Actor, entryId: string): Promise<void> {
  const rows = await peopleOfEntry(tx.db).execute({ entryId, studioId: tx.studio.id });
  const visible = rows.find(({ holderId, trainerId }) => isWithinReach(actor, holderId, trainerId));
  found(visible, "waitlist entry");
  removeEntries(tx, [entryId]);
}
