import { found } from "@studiolo/contract/Refusal";
import { and, count, eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { conversations, isUnreadByStudio } from "../db/tables/inbox";
import type { Actor } from "../platform/actor";
import { isThread } from "./conversations";

const isInStudio = eq(conversations.studioId, arg("studioId"));
const isOwnChat = and(isInStudio, eq(conversations.userId, arg("userId")));

const unreadThreads = prepared((db) =>
  db.select({ count: count() }).from(conversations).where(and(isInStudio, isUnreadByStudio)),
);
const unreadReplies = prepared((db) =>
  db.select({ count: conversations.unreadByClient }).from(conversations).where(isOwnChat),
);
const clearReplies = prepared((db) => db.update(conversations).set({ unreadByClient: 0 }).where(isOwnChat));

export async function countUnread({ db, studio }: StudioContext, actor: Actor): Promise<{ count: number }> {
  const query = actor.role === "client" ? unreadReplies : unreadThreads;
  const [row] = await query(db).execute({ studioId: studio.id, userId: actor.userId });
  return row ?? { count: 0 };
}

export async function markThreadRead(tx: StudioTx, conversationId: string): Promise<void> {
  const [thread] = await tx.db
    .update(conversations)
    .set({ unreadByStudio: 0 })
    .where(isThread(tx, conversationId))
    .returning({ id: conversations.id });
  found(thread, "conversation");
}

export async function markChatRead(tx: StudioTx, { userId }: Actor): Promise<void> {
  await clearReplies(tx.db).execute({ studioId: tx.studio.id, userId });
  tx.emit({ type: "studio.changed", topics: ["inbox"] }, { userIds: [userId] });
}
