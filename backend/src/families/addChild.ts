import { familySize, type NamedCard } from "@studiolo/contract/families/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { heldCards, isSameName } from "../cards/ownCard";
import { searchKey } from "../db/searchKey";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { clients } from "../db/tables/clients";
import type { Actor } from "../platform/actor";

/** Two people of one name could not be told apart when booking. */
export function checkNameIsFree(name: string, others: NamedCard[]): void {
  const namesake = others.find((card) => isSameName(card.name, name));
  if (namesake) throw new Refusal("family_name_taken", { name: namesake.name });
}

/** The child's card carries the parent's e-mail and phone, which are what the studio would use. */
export async function addChild(tx: StudioTx, actor: Actor, { name }: { name: string }): Promise<NamedCard> {
  const { userId, email, phone } = actor;
  const family = await heldCards(tx, userId);
  checkNameIsFree(name, family);
  if (family.length >= familySize) throw new Refusal("family_too_large", { limit: familySize });

  const card = { name, searchKey: searchKey(name), userId, email, phone, madeByStaff: false };
  const rows = await tx.db
    .insert(clients)
    .values({ ...card, relation: "family", studioId: tx.studio.id, createdAt: tx.now })
    .returning({ id: clients.id, name: clients.name });
  tx.emit({ type: "membership.changed" }, { clientIds: [only(rows).id] });
  return only(rows);
}
