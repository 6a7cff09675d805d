import type { Message, Sender } from "@studiolo/contract/inbox/routes";
import type { List } from "@studiolo/contract/values";
import { eq, sql, type SQL } from "drizzle-orm";
import { pageBySeq, type PageWish } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { conversations, messages } from "../db/tables/inbox";
import { staff } from "../db/tables/studios";
import type { Actor } from "../platform/actor";
import { getConversation } from "./conversations";

/** Selects a `Message` from messages joined with conversations and staff. */
export const messageColumns = {
  id: messages.id,
  conversationId: messages.conversationId,
  sender: sql<Sender>`case when ${messages.staffId} is null then 'client' else 'studio' end`,
  senderId: sql<string | null>`coalesce(${messages.staffId}, ${conversations.clientId})`,
  staffName: staff.name,
  text: messages.text,
  at: messages.at,
  draftId: messages.draftId,
};

const messagesOf = (isTheThread: SQL) =>
  preparedSql<Message & { seq: number }>(sql`
    select ${messages.seq}, ${selectList(messageColumns)}
    from ${conversations}
    cross join lateral (
      select * from ${messages}
      where studio_id = ${conversations.studioId} and conversation_id = ${conversations.id} and seq < ${arg("before")}
      order by seq desc limit ${arg("limit")}
    ) as messages
    left join ${staff} on ${staff.id} = ${messages.staffId}
    where ${conversations.studioId} = ${arg("studioId")} and ${isTheThread}
    order by ${messages.seq} desc`);

const threadMessages = messagesOf(eq(conversations.id, arg("conversationId")));
const chatMessages = messagesOf(eq(conversations.userId, arg("userId")));

export async function listThreadMessages(
  context: StudioContext,
  { conversationId, ...wish }: PageWish & { conversationId: string },
): Promise<List<Message>> {
  const { db, studio } = context;
  const page = await pageBySeq(wish, (bounds) =>
    threadMessages(db, { studioId: studio.id, conversationId, ...bounds }),
  );
  // Every thread has a message, so an empty page may mean that there is no such thread.
  if (page.items.length === 0) await getConversation(context, conversationId);
  return page;
}

export function listChatMessages(
  { db, studio }: StudioContext,
  { userId }: Actor,
  wish: PageWish,
): Promise<List<Message>> {
  return pageBySeq(wish, (bounds) => chatMessages(db, { studioId: studio.id, userId, ...bounds }));
}
