import type { Instant } from "@studiolo/contract/time";
import { and, eq } from "drizzle-orm";
import type { Db } from "../db/connection";
import type { StudioTx } from "../db/studioTransaction";
import { conversations, messages } from "../db/tables/inbox";

interface ExportedMessage {
  studioId: string;
  at: Instant;
  from: "you" | "studio";
  text: string;
}

export async function removeAccountChats(tx: StudioTx, userId: string): Promise<void> {
  await tx.db
    .delete(conversations)
    .where(and(eq(conversations.userId, userId), eq(conversations.studioId, tx.studio.id)));
}

export async function exportAccountChats(db: Db, userId: string): Promise<ExportedMessage[]> {
  const { studioId, at, text, staffId } = messages;
  const rows = await db
    .select({ studioId, at, text, staffId })
    .from(conversations)
    .innerJoin(
      messages,
      and(eq(studioId, conversations.studioId), eq(messages.conversationId, conversations.id)),
    )
    .where(eq(conversations.userId, userId))
    .orderBy(messages.seq);
  return rows.map(({ staffId: writer, ...message }) => ({ ...message, from: writer ? "studio" : "you" }));
}
