import type { Conversation, ConversationSource } from "@studiolo/contract/inbox/routes";
import { found } from "@studiolo/contract/Refusal";
import type { List } from "@studiolo/contract/values";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { pageBySeq, type PageWish } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { clients } from "../db/tables/clients";
import { conversations } from "../db/tables/inbox";

// A chat stays with its account, so after an unlinking it must not pass for the card's person.
const hasLostCard = sql`(${conversations.source} = 'chat' and ${clients.userId} is distinct from ${conversations.userId})`;
const cardName = sql`case when ${hasLostCard} then 'Former holder of ' else '' end || ${clients.name}`;
const cardEmail = sql`case when not ${hasLostCard} then ${clients.email} end`;
const cardPhone = sql`case when not ${hasLostCard} then ${clients.phone} end`;

const conversationColumns = selectList({
  id: conversations.id,
  source: conversations.source,
  clientId: conversations.clientId,
  name: sql`coalesce(${conversations.name}, ${cardName})`,
  email: sql`case ${conversations.source} when 'chat' then ${cardEmail} else ${conversations.email} end`,
  phone: sql`coalesce(${conversations.phone}, ${cardPhone})`,
  unread: conversations.unreadByStudio,
  lastAt: conversations.lastAt,
  lastSender: conversations.lastSender,
  lastWords: conversations.lastWords,
});

const threadsWithCards = sql`${conversations} left join ${clients} on ${clients.id} = ${conversations.clientId}`;

// Told "studio_id = …", the planner expects the few rows of an average studio and sorts them all.
// Asked for the same rows as a stretch of the index, it walks that and stops at the limit.
const latestThreads = preparedSql<Conversation & { seq: number }>(sql`
  select ${conversations.seq}, ${conversationColumns} from ${threadsWithCards}
  where ${conversations.studioId} >= ${arg("studioId")}
    and (${conversations.studioId}, ${conversations.seq}) < (${arg("studioId")}, ${arg("before")})
    and (${arg("source")}::text is null or ${conversations.source} = ${arg("source")})
  order by ${conversations.studioId} desc, ${conversations.seq} desc limit ${arg("limit")}`);

const threadById = preparedSql<Conversation>(sql`
  select ${conversationColumns} from ${threadsWithCards}
  where ${conversations.id} = ${arg("conversationId")} and ${conversations.studioId} = ${arg("studioId")}`);

export function isThread({ studio }: StudioContext, conversationId: string): SQL | undefined {
  return and(eq(conversations.id, conversationId), eq(conversations.studioId, studio.id));
}

export function listConversations(
  { db, studio }: StudioContext,
  { source, ...wish }: PageWish & { source?: ConversationSource },
): Promise<List<Conversation>> {
  return pageBySeq(wish, (bounds) =>
    latestThreads(db, { studioId: studio.id, source: source ?? null, ...bounds }),
  );
}

export async function getConversation(
  { db, studio }: StudioContext,
  conversationId: string,
): Promise<Conversation> {
  const [thread] = await threadById(db, { studioId: studio.id, conversationId });
  return found(thread, "conversation");
}
