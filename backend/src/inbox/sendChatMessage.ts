import type { Message, NewMessage } from "@studiolo/contract/inbox/routes";
import { ownCard } from "../cards/ownCard";
import { arg, prepared } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { conversations } from "../db/tables/inbox";
import { notifyStaff } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { addMessage } from "./addMessage";
import { excerpt } from "./excerpt";

const openChat = prepared((db) =>
  db
    .insert(conversations)
    .values({
      studioId: arg("studioId"),
      source: "chat",
      userId: arg("userId"),
      clientId: arg("clientId"),
      lastAt: arg("now"),
    })
    .onConflictDoUpdate({
      target: [conversations.userId, conversations.studioId],
      set: { clientId: arg("clientId") },
    })
    .returning({ id: conversations.id }),
);

/** An account has one chat with a studio. Its first message opens it, and makes a card where there is none. */
export async function sendChatMessage(tx: StudioTx, actor: Actor, draft: NewMessage): Promise<Message> {
  const card = await ownCard(tx, actor);
  const values = { studioId: tx.studio.id, userId: actor.userId, clientId: card.id, now: tx.now };
  const chat = only(await openChat(tx.db).execute(values));
  const client = { userIds: [actor.userId], clientIds: [card.id] };
  const message = await addMessage(tx, { ...draft, conversationId: chat.id }, client);
  await notifyStaff(tx, actor, {
    kind: "new_message",
    title: `Message from ${card.name}`,
    body: excerpt(message.text),
    subject: { type: "conversation", id: chat.id },
  });
  return message;
}
