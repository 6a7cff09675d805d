import type { NewEnquiry } from "@studiolo/contract/inbox/routes";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { conversations } from "../db/tables/inbox";
import { notifyStaff } from "../notices/notify";
import { phoneOrRefuse } from "../platform/phones";
import { addToThread } from "./addMessage";
import { listConversations } from "./conversations";
import { excerpt } from "./excerpt";
import { listThreadMessages } from "./listMessages";

/** Adds what an enquirer wrote. A form without JavaScript cannot stop a double tap, so a repeat is dropped here. */
export async function continueEnquiry(
  tx: StudioTx,
  { id, name }: { id: string; name: string },
  text: string,
): Promise<void> {
  const [latest] = (await listThreadMessages(tx, { conversationId: id, limit: 1 })).items;
  if (latest?.sender === "client" && latest.text === text) return;
  await addToThread(tx, { conversationId: id, text });
  notifyStaff(tx, null, {
    kind: "new_enquiry",
    title: `Enquiry from ${name}`,
    body: excerpt(text),
    subject: { type: "conversation", id },
  });
}

export async function receiveEnquiry(tx: StudioTx, enquiry: NewEnquiry): Promise<void> {
  const { name, email = null, text } = enquiry;
  const phone = phoneOrRefuse(enquiry.phone, tx.studio.country) ?? null;
  const [latest] = (await listConversations(tx, { limit: 1 })).items;
  const isSameSender = latest?.name === name && latest.email === email && latest.phone === phone;
  if (isSameSender && latest.source === "website" && latest.lastSender === "client") {
    return continueEnquiry(tx, latest, text);
  }
  const rows = await tx.db
    .insert(conversations)
    .values({ studioId: tx.studio.id, source: "website", name, email, phone, lastAt: tx.now })
    .returning({ id: conversations.id });
  return continueEnquiry(tx, { ...only(rows), name }, text);
}
