import type { Message, NewMessage } from "@studiolo/contract/inbox/routes";
import { sql, type SQL } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only, selectList } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { clients } from "../db/tables/clients";
import { conversations, messages } from "../db/tables/inbox";
import { staff } from "../db/tables/studios";
import { excerpt } from "./excerpt";
import { messageColumns } from "./listMessages";

/** Without a `staffId` it is from the client or enquirer. */
type Draft = NewMessage & { staffId?: string };

/** A card that the chat's account holds. The thread's own card may have passed to another account since. */
type HeldCard = { id: string; name: string } | null;

export interface AddedMessage {
  message: Message;
  card: HeldCard;
}

const heldCard = sql`(
  select json_build_object('id', id, 'name', name) from ${clients}
  where user_id = ${conversations.userId} and studio_id = ${conversations.studioId}
  order by id = ${conversations.clientId} desc limit 1
)`;

/** Adds to the thread, where there is one, and tells both sides' sockets. */
function messageWriter<Key>(isTheThread: SQL): (tx: StudioTx, draft: Draft & Key) => Promise<AddedMessage[]> {
  // The two results take their tables' names, so that `messageColumns` reads the new rows.
  const store = preparedSql<Message & { userId: string | null; card: HeldCard }>(sql`
    with conversations as (
      update ${conversations} set seq = default, last_at = ${arg("now")},
        last_sender = ${arg("sender")}, last_words = ${arg("lastWords")},
        unread_by_studio = case ${arg("sender")}::text when 'client' then unread_by_studio + 1 else 0 end,
        unread_by_client = case ${arg("sender")}::text when 'studio' then unread_by_client + 1 else 0 end
      where studio_id = ${arg("studioId")} and ${isTheThread}
      returning *
    ), messages as (
      insert into ${messages} (studio_id, conversation_id, staff_id, text, draft_id, at)
      select studio_id, id, ${arg("staffId")}, ${arg("text")}, ${arg("draftId")}, last_at from conversations
      returning *
    )
    select ${selectList({ ...messageColumns, userId: conversations.userId, card: heldCard })}
    from conversations, messages left join ${staff} on ${staff.id} = ${messages.staffId}`);

  return async (tx, draft) => {
    const summary = { lastWords: excerpt(draft.text), sender: draft.staffId ? "studio" : "client" };
    const rows = await store(tx.db, {
      staffId: null,
      draftId: null,
      ...draft,
      ...summary,
      studioId: tx.studio.id,
      now: tx.now,
    });
    return rows.map(({ userId, card, ...message }) => {
      const audience = { staff: [], userIds: userId ? [userId] : [], clientIds: card ? [card.id] : [] };
      tx.emit(
        { type: "message.new", conversationId: message.conversationId, messageId: message.id },
        audience,
      );
      return { message, card };
    });
  };
}

const writeToThread = messageWriter<{ conversationId: string }>(sql`id = ${arg("conversationId")}`);

const writeToChat = messageWriter<{ userId: string }>(sql`
  user_id = ${arg("userId")} and user_id = (select user_id from ${clients} where id = ${conversations.clientId})`);

export async function addToThread(
  tx: StudioTx,
  draft: Draft & { conversationId: string },
): Promise<AddedMessage> {
  return only(await writeToThread(tx, draft));
}

/** Adds nothing where the account has no chat yet, or no longer holds the chat's card. */
export async function addToChat(
  tx: StudioTx,
  draft: Draft & { userId: string },
): Promise<AddedMessage | undefined> {
  return (await writeToChat(tx, draft))[0];
}
