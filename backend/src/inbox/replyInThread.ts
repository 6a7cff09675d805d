import type { Conversation, Message, NewMessage } from "@studiolo/contract/inbox/routes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { and, eq, sql } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { conversations } from "../db/tables/inbox";
import { deliveries } from "../db/tables/notices";
import { notifyClients, type NoticeDraft } from "../notices/notify";
import { outboxStatement } from "../notices/outbox/outboxStatement";
import { queueMail } from "../notices/queueMail";
import type { StaffActor } from "../platform/actor";
import { addToThread } from "./addMessage";
import { enquiryLink } from "./enquiryLink";
import { excerpt } from "./excerpt";

const addresseeOf = prepared((db) =>
  db
    .select({
      userId: conversations.userId,
      email: conversations.email,
      lastSender: conversations.lastSender,
    })
    .from(conversations)
    .where(and(eq(conversations.id, arg("conversationId")), eq(conversations.studioId, arg("studioId")))),
);

const queueAwaitedMail = outboxStatement(sql`
  insert into ${deliveries} (studio_id, channel, address, content)
  values (${arg("studioId")}, 'mail', ${arg("email")}, ${arg("content")})
  returning array[channel] as channels`);

type Enquirer = Pick<Conversation, "email" | "lastSender">;
type Reply = NewMessage & { conversationId: string; staffId: string };

async function replyInChat(tx: StudioTx, draft: Reply): Promise<Message> {
  const { message: reply, card } = await addToThread(tx, draft);
  const notice: NoticeDraft = {
    kind: "reply",
    title: "New message",
    body: excerpt(reply.text),
    subject: { type: "conversation", id: reply.conversationId },
  };
  if (card) notifyClients(tx, [{ ...notice, clientId: card.id }]);
  return reply;
}

async function replyByMail(tx: StudioTx, { email, lastSender }: Enquirer, draft: Reply): Promise<Message> {
  if (!email) throw new Refusal("enquiry_without_email");
  const { message: reply } = await addToThread(tx, draft);
  const { name, slug } = tx.studio;
  const link = enquiryLink(tx.runtime.settings, slug, reply.conversationId);
  const letter = {
    subject: `${name} has answered your message`,
    text: [reply.text, `${reply.staffName}\n${name}`, `To write back, open this link:\n${link}`].join("\n\n"),
  };
  // The enquirer asked for one answer, so only further ones count against the daily limit.
  if (lastSender === "client") {
    void queueAwaitedMail(tx, { email, content: JSON.stringify(letter) });
  } else if (!(await queueMail(tx, { to: email, ...letter }, "typed"))) {
    throw new Refusal("mail_limit_reached", { kind: "typed" });
  }
  return reply;
}

export async function replyInThread(
  tx: StudioTx,
  { staffId }: StaffActor,
  { conversationId, text, draftId }: NewMessage & { conversationId: string },
): Promise<Message> {
  const [row] = await addresseeOf(tx.db).execute({ conversationId, studioId: tx.studio.id });
  const { userId, ...enquirer } = found(row, "conversation");
  const draft = { conversationId, text, draftId, staffId };
  return userId ? replyInChat(tx, draft) : replyByMail(tx, enquirer, draft);
}
