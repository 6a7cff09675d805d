import { familySize, type NamedCard } from "@studiolo/contract/families/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { saveCard } from "../cards/cardDetails";
import { findCard } from "../cards/findCard";
import type { StudioTx } from "../db/studioTransaction";
import type { CardRow } from "../db/tables/clients";
import { together } from "../db/together";
import type { StaffActor } from "../platform/actor";
import { getCardFamily } from "./getCardFamily";

/** What makes the relative's card open with the same sign-in as the other. */
function tieTo(card: CardRow, relative: CardRow): Partial<CardRow> {
  if (relative.userId) throw new Refusal("family_other_holder", { name: relative.name });
  if (card.userId) return { userId: card.userId };
  if (relative.email && relative.email !== card.email) {
    throw new Refusal("family_other_email", { name: relative.name });
  }
  return { email: card.email, claimable: true };
}

export async function addRelative(
  tx: StudioTx,
  actor: StaffActor,
  { clientId, relativeId }: { clientId: string; relativeId: string },
): Promise<NamedCard> {
  const [card, relative, { items, tie }] = await together(
    findCard(tx, actor, clientId),
    findCard(tx, actor, relativeId),
    getCardFamily(tx, clientId),
  );
  const { id, name } = relative;
  if (items.some((member) => member.id === id)) return { id, name };
  if (!tie) throw new Refusal("family_needs_email", { name: card.name });
  if (items.length >= familySize) throw new Refusal("family_too_large", { limit: familySize });

  await saveCard(tx, actor, relative, {
    values: { ...tieTo(card, relative), relation: null, phone: relative.phone ?? card.phone },
    summaries: ["Added to a family"],
  });
  return { id, name };
}
