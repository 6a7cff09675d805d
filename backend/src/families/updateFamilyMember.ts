import type { MemberChanges, NamedCard } from "@studiolo/contract/families/routes";
import { and, eq } from "drizzle-orm";
import { findCard } from "../cards/findCard";
import { heldCards } from "../cards/ownCard";
import { logChanges } from "../db/logChanges";
import { searchKey } from "../db/searchKey";
import type { StudioTx } from "../db/studioTransaction";
import { clients } from "../db/tables/clients";
import type { Actor } from "../platform/actor";
import { checkNameIsFree } from "./addChild";

/** Renames a card, or records the answer to "Is this you?". A yes makes the account's other cards family. */
export async function updateFamilyMember(
  tx: StudioTx,
  actor: Actor,
  { clientId, ...changes }: MemberChanges & { clientId: string },
): Promise<NamedCard> {
  const { id, ...before } = await findCard(tx, actor, clientId);
  const { name = before.name, relation = before.relation } = changes;
  if (name !== before.name) {
    const others = (await heldCards(tx, actor.userId)).filter((card) => card.id !== id);
    checkNameIsFree(name, others);
    logChanges(tx, actor, [{ about: "client", aboutId: id, clientId: id, summary: "Changed the name" }]);
  }
  if (changes.relation === "own") {
    await tx.db
      .update(clients)
      .set({ relation: "family" })
      .where(and(eq(clients.userId, actor.userId), eq(clients.studioId, tx.studio.id)));
  }
  await tx.db
    .update(clients)
    .set({ name, searchKey: searchKey(name), relation })
    .where(eq(clients.id, id));
  tx.emit({ type: "studio.changed", topics: ["clients"] }, { clientIds: [id] });
  return { id, name };
}
