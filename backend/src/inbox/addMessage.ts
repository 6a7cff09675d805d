import type { Message, NewMessage } from "@studiolo/contract/inbox/routes";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only, selectList } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { conversations, messages } from "../db/tables/inbox";
import { staff } from "../db/tables/studios";
import type { Audience } from "../platform/realtime/broadcast";
import { excerpt } from "./excerpt";
import { messageColumns } from "./listMessages";

// The two results take their tables' names, so that `messageColumns` reads the new rows.
const storeMessage = preparedSql<Message>(sql`
  with conversations as (
    update ${conversations} set seq = default, last_at = ${arg("now")},
      last_sender = ${arg("sender")}, last_words = ${arg("lastWords")},
      unread_by_studio = case ${arg("sender")}::text when 'client' then unread_by_studio + 1 else 0 end,
      unread_by_client = case ${arg("sender")}::text when 'studio' then unread_by_client + 1 else 0 end
    where id = ${arg("conversationId")}
    returning *
  ), messages as (
    insert into ${messages} (studio_id, conversation_id, staff_id, text, draft_id, at)
    select studio_id, id, ${arg("staffId")}, ${arg("text")}, ${arg("draftId")}, last_at from conversations
    returning *
  )
  select ${selectList(messageColumns)}
  from conversations, messages left join ${staff} on ${staff.id} = ${messages.staffId}`);

/** Adds to a thread and tells both sides' sockets. Without a `staffId` it is from the client or enquirer. */
export async function addMessage(
  tx: StudioTx,
  { conversationId, text, draftId, staffId }: NewMessage & { conversationId: string; staffId?: string },
  client?: Audience,
): Promise<Message> {
  const rows = await storeMessage(tx.db, {
    conversationId,
    text,
    lastWords: excerpt(text),
    sender: staffId ? "studio" : "client",
    staffId: staffId ?? null,
    draftId: draftId ?? null,
    now: tx.now,
  });
  const message = only(rows);
  tx.emit({ type: "message.new", conversationId, messageId: message.id }, { ...client, staff: [] });
  return message;
}
