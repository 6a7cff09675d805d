import type { Conversation } from "@studiolo/contract/inbox/routes";
import { and, eq, like, or } from "drizzle-orm";
import { createCard } from "../cards/createCard";
import { isSameName } from "../cards/ownCard";
import { containing, searchKey } from "../db/searchKey";
import type { StudioTx } from "../db/studioTransaction";
import { clients, type CardRow } from "../db/tables/clients";
import { conversations } from "../db/tables/inbox";
import { getConversation, isThread } from "./conversations";

/** A family shares its phone and e-mail, so the name has to agree too. */
async function cardOfEnquirer(
  tx: StudioTx,
  { name, email, phone }: Conversation,
): Promise<CardRow | undefined> {
  const hasSameContact = or(
    email ? eq(clients.email, email) : undefined,
    phone ? eq(clients.phone, phone) : undefined,
  );
  const hasEachWord = searchKey(name)
    .split(" ")
    .map((word) => like(clients.searchKey, containing(word)));
  const candidates = await tx.db
    .select()
    .from(clients)
    .where(and(eq(clients.studioId, tx.studio.id), hasSameContact, ...hasEachWord));
  return candidates.find((card) => isSameName(card.name, name));
}

export async function makeClientOfEnquiry(tx: StudioTx, conversationId: string): Promise<Conversation> {
  const thread = await getConversation(tx, conversationId);
  if (thread.clientId) return thread;
  const { name, email, phone } = thread;
  const card = (await cardOfEnquirer(tx, thread)) ?? (await createCard(tx, { name, email, phone }));
  await tx.db.update(conversations).set({ clientId: card.id }).where(isThread(tx, conversationId));
  return { ...thread, clientId: card.id };
}
