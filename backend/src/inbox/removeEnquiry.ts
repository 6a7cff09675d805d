import { found } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { conversations } from "../db/tables/inbox";
import { isThread } from "./conversations";

/** For spam. A chat is the client's too, so the studio cannot delete it. */
export async function removeEnquiry(tx: StudioTx, conversationId: string): Promise<void> {
  const [removed] = await tx.db
    .delete(conversations)
    .where(and(isThread(tx, conversationId), eq(conversations.source, "website")))
    .returning({ id: conversations.id });
  found(removed, "enquiry");
}
