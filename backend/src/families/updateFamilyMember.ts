import type { MemberChanges, NamedCard } from "@studiolo/contract/families/routes";
import { sql } from "drizzle-orm";
import { findCard } from "../cards/findCard";
import { heldCards } from "../cards/ownCard";
import { logChanges } from "../db/logChanges";
import { arg, namedStatement } from "../db/prepared";
import { searchKey } from "../db/searchKey";
import type { StudioTx } from "../db/studioTransaction";
import { clients } from "../db/tables/clients";
import type { Actor } from "../platform/actor";
import { checkNameIsFree } from "./addChild";

const markAllAsFamily = namedStatement(sql`
  update ${clients} set relation = 'family' where user_id = ${arg("userId")} and studio_id = ${arg("studioId")}`);

const saveMember = namedStatement(sql`
  update ${clients} set name = ${arg("name")}, search_key = ${arg("searchKey")}, relation = ${arg("relation")}
  where id = ${arg("id")}`);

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
  if (changes.relation === "own") tx.send(markAllAsFamily({ userId: actor.userId, studioId: tx.studio.id }));
  tx.send(saveMember({ id, name, searchKey: searchKey(name), relation }));
  tx.emit({ type: "studio.changed", topics: ["clients"] }, { clientIds: [id] });
  return { id, name };
}
