import { Refusal } from "@studiolo/contract/Refusal";
import { eq } from "drizzle-orm";
import { endSignIns } from "../auth/signOut";
import { searchKey } from "../db/searchKey";
import type { StudioTx } from "../db/studioTransaction";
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

export async function deleteStudio(
  tx: StudioTx,
  actor: StaffActor,
  { name }: { name: string },
): Promise<Record<string, never>> {
  if (actor.userId !== tx.studio.ownerId) throw new Refusal("only_owner_deletes_studio");
  if (searchKey(name) !== searchKey(tx.studio.name)) throw new Refusal("studio_name_differs");
  await tellMembers(tx);
  await queueFarewells(tx);
  await endSignIns(tx.db, eq(signIns.studioId, tx.studio.id));
  await tx.db.delete(studios).where(eq(studios.id, tx.studio.id));
  return {};
}
