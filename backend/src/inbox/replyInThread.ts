import type { Message, NewMessage } from "@studiolo/contract/inbox/routes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { conversations } from "../db/tables/inbox";
import { notifyClients, type NoticeDraft } from "../notices/notify";
import { queueMail } from "../notices/queueMail";
import type { StaffActor } from "../platform/actor";
import { addToThread } from "./addMessage";
import { enquiryLink } from "./enquiryLink";
import { excerpt } from "./excerpt";

const addresseeOf = prepared((db) =>
  db
    .select({ userId: conversations.userId, email: conversations.email })
    .from(conversations)
    .where(and(eq(conversations.id, arg("conversationId")), eq(conversations.studioId, arg("studioId")))),
);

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

async function replyByMail(tx: StudioTx, email: string | null, draft: Reply): Promise<Message> {
  if (!email) throw new Refusal("enquiry_without_email");
  const { message: reply } = await addToThread(tx, draft);
  const { name, slug } = tx.studio;
  const link = enquiryLink(tx.runtime.settings, slug, reply.conversationId);
  const mail = {
    to: email,
    subject: `${name} has answered your message`,
    text: [reply.text, `${reply.staffName}\n${name}`, `To write back, open this link:\n${link}`].join("\n\n"),
  };
  if (!(await queueMail(tx, mail, "typed"))) throw new Refusal("mail_limit_reached", { kind: "typed" });
  return reply;
}

export async function replyInThread(
  tx: StudioTx,
  { staffId }: StaffActor,
  { conversationId, text, draftId }: NewMessage & { conversationId: string },
): Promise<Message> {
  const [row] = await addresseeOf(tx.db).execute({ conversationId, studioId: tx.studio.id });
  const { userId, email } = found(row, "conversation");
  const draft = { conversationId, text, draftId, staffId };
  return userId ? replyInChat(tx, draft) : replyByMail(tx, email, draft);
}
