import type { CardDetails } from "@studiolo/contract/clients/card";
import type { ClientChanges } from "@studiolo/contract/clients/routes";
import { saveCard } from "../cards/cardDetails";
import { findCard } from "../cards/findCard";
import { searchKey } from "../db/searchKey";
import type { StudioTx } from "../db/studioTransaction";
import type { CardRow } from "../db/tables/clients";
import type { StaffActor } from "../platform/actor";
import { phoneOrRefuse } from "../platform/phones";

const fieldNames = { name: "name", phone: "phone", email: "e-mail", note: "note" };
type Edited = Pick<CardRow, keyof typeof fieldNames | "archived">;

function summariesOf(card: CardRow, edited: Edited): string[] {
  const changed = Object.entries(fieldNames)
    .filter(([field]) => card[field as keyof Edited] !== edited[field as keyof Edited])
    .map(([, name]) => name);
  const summaries = changed.length > 0 ? [`Card edited: ${changed.join(", ")}`] : [];
  if (edited.archived !== card.archived) summaries.push(edited.archived ? "Card archived" : "Card restored");
  return summaries;
}

/** A new e-mail lets that address claim a card that nobody holds. It never moves one that is held. */
export async function updateClient(
  tx: StudioTx,
  actor: StaffActor,
  changes: ClientChanges & { clientId: string },
): Promise<CardDetails> {
  const card = await findCard(tx, actor, changes.clientId);
  const { name, email, note, archived, phone: typedPhone } = { ...card, ...changes };
  const phone =
    typedPhone === card.phone ? card.phone : (phoneOrRefuse(typedPhone, tx.studio.country) ?? null);
  const edited = { name, phone, email, note, archived };
  const hasNewEmail = email !== card.email;
  const claim = hasNewEmail && card.userId === null && { offeredTo: email, relation: null };
  return saveCard(tx, actor, card, {
    values: { ...edited, ...claim, claimable: card.claimable || hasNewEmail, searchKey: searchKey(name) },
    summaries: summariesOf(card, edited),
  });
}
