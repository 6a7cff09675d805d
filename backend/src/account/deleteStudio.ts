import { Refusal } from "@studiolo/contract/Refusal";
import { eq } from "drizzle-orm";
import { endSignIns } from "../auth/signOut";
import { releaseWebhook } from "../bots/releaseWebhook";
import { searchKey } from "../db/searchKey";
import type { StudioTx } from "../db/studioTransaction";
import { bots } from "../db/tables/bots";
import { clients } from "../db/tables/clients";
import { signIns } from "../db/tables/signIn";
import { staff, studios } from "../db/tables/studios";
import type { StaffActor } from "../platform/actor";
import { queueFarewells } from "./farewellMail";

/** Afterwards nothing says who belonged here, so each account is named in its own event. */
async function tellMembers(tx: StudioTx): Promise<void> {
  const members = await tx.db
    .select({ userId: clients.userId })
    .from(clients)
    .where(eq(clients.studioId, tx.studio.id))
    .union(tx.db.select({ userId: staff.userId }).from(staff).where(eq(staff.studioId, tx.studio.id)));
  for (const { userId } of members) {
    if (userId) tx.emit({ type: "membership.changed" }, { userIds: [userId] });
  }
}

export async function deleteStudio(tx: StudioTx, actor: StaffActor, typedName: string): Promise<void> {
  const { db, studio } = tx;
  if (actor.userId !== studio.ownerId) throw new Refusal("only_owner_deletes_studio");
  if (searchKey(typedName) !== searchKey(studio.name)) throw new Refusal("studio_name_differs");
  await tellMembers(tx);
  await queueFarewells(tx);
  await releaseWebhook.enqueue(db, await db.select().from(bots).where(eq(bots.studioId, studio.id)));
  await endSignIns(db, eq(signIns.studioId, studio.id));
  await db.delete(studios).where(eq(studios.id, studio.id));
}
