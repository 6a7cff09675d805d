import type { NewEnquiry } from "@studiolo/contract/inbox/routes";
import { minutesBetween } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { makeId } from "../db/columns";
import { arg, namedStatement } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { conversations } from "../db/tables/inbox";
import { notifyStaff } from "../notices/notify";
import { awaitedLater } from "../platform/awaitedLater";
import { phoneOrRefuse } from "../platform/phones";
import { addToThread } from "./addMessage";
import { listConversations } from "./conversations";
import { excerpt } from "./excerpt";
import { listThreadMessages } from "./listMessages";

interface Thread {
  id: string;
  name: string;
}

const doubleTapMinutes = 5;

const insertThread = namedStatement(sql`
  insert into ${conversations} (id, studio_id, source, name, email, phone, last_at)
  values (${arg("id")}, ${arg("studioId")}, 'website', ${arg("name")}, ${arg("email")}, ${arg("phone")}, ${arg("now")})`);

async function addAndTell(tx: StudioTx, { id, name }: Thread, text: string): Promise<void> {
  const adding = awaitedLater(addToThread(tx, { conversationId: id, text }));
  notifyStaff(tx, null, {
    kind: "new_enquiry",
    title: `Enquiry from ${name}`,
    body: excerpt(text),
    subject: { type: "conversation", id },
  });
  await adding;
}

/** Adds what an enquirer wrote. A form without JavaScript cannot stop a double tap, so a repeat is dropped here. */
export async function continueEnquiry(tx: StudioTx, thread: Thread, text: string): Promise<void> {
  const [latest] = (await listThreadMessages(tx, { conversationId: thread.id, limit: 1 })).items;
  const isRepeat = latest?.sender === "client" && latest.text === text;
  if (isRepeat && minutesBetween(latest.at, tx.now) < doubleTapMinutes) return;
  await addAndTell(tx, thread, text);
}

export async function receiveEnquiry(tx: StudioTx, enquiry: NewEnquiry): Promise<void> {
  const { name, email = null, text } = enquiry;
  const phone = phoneOrRefuse(enquiry.phone, tx.studio.country) ?? null;
  const [latest] = (await listConversations(tx, { limit: 1 })).items;
  const isSameSender = latest?.name === name && latest.email === email && latest.phone === phone;
  if (isSameSender && latest.source === "website" && latest.lastSender === "client") {
    return continueEnquiry(tx, latest, text);
  }
  const id = makeId();
  tx.send(insertThread({ id, studioId: tx.studio.id, name, email, phone, now: tx.now }));
  return addAndTell(tx, { id, name }, text);
}
