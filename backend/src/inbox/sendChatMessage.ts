import type { Message, NewMessage } from "@studiolo/contract/inbox/routes";
import { heldCards, makeOwnCard, pickOwnCard } from "../cards/ownCard";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { conversations } from "../db/tables/inbox";
import { notifyStaff } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { addToChat, addToThread, type AddedMessage } from "./addMessage";
import { excerpt } from "./excerpt";

async function openChatWith(tx: StudioTx, actor: Actor, draft: NewMessage): Promise<AddedMessage> {
  const cards = await heldCards(tx, actor.userId);
  // A new card would answer "Is this you?" with no.
  const possiblyOwn = cards.find(({ relation }) => relation === null);
  const { id: clientId } = pickOwnCard(cards, actor.name) ?? possiblyOwn ?? (await makeOwnCard(tx, actor));
  const rows = await tx.db
    .insert(conversations)
    .values({ studioId: tx.studio.id, source: "chat", userId: actor.userId, clientId, lastAt: tx.now })
    .onConflictDoUpdate({ target: [conversations.userId, conversations.studioId], set: { clientId } })
    .returning({ conversationId: conversations.id });
  tx.emit({ type: "studio.changed", topics: ["clients"] }, { staff: [] });
  return addToThread(tx, { ...draft, ...only(rows) });
}

/** An account has one chat with a studio. Its first message opens it, and makes a card where there is none. */
export async function sendChatMessage(tx: StudioTx, actor: Actor, draft: NewMessage): Promise<Message> {
  const added = await addToChat(tx, { ...draft, userId: actor.userId });
  const { message, card } = added ?? (await openChatWith(tx, actor, draft));
  notifyStaff(tx, actor, {
    kind: "new_message",
    title: `Message from ${(card ?? actor).name}`,
    body: excerpt(message.text),
    subject: { type: "conversation", id: message.conversationId },
  });
  return message;
}
