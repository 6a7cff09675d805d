import { conversationSources, senders } from "@studiolo/contract/inbox/routes";
import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, sameStudioKey, sequence } from "../columns";
import { users } from "./accounts";
import { clients } from "./clients";
import { owningStudio, staff } from "./studios";

export const conversations = pgTable(
  "conversations",
  {
    id: primaryId(),
    /** Drawn anew with each message, so that it orders the inbox. */
    seq: sequence(),
    studioId: owningStudio(),
    source: text({ enum: conversationSources }).notNull(),
    /** A chat belongs to the account, so a card's next holder never reads it. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    clientId: uuid(),
    /** What an enquirer typed. */
    name: text(),
    email: text(),
    phone: text(),
    unreadByStudio: integer().notNull().default(0),
    unreadByClient: integer().notNull().default(0),
    lastAt: instant().notNull(),
    lastSender: text({ enum: senders }).notNull().default("client"),
    lastWords: text().notNull().default(""),
  },
  (table) => [
    unique("conversations_in_studio").on(table.id, table.studioId),
    unique("conversations_one_chat").on(table.userId, table.studioId),
    sameStudioKey("conversations_client", table, table.clientId, clients),
    index("conversations_latest").on(table.studioId, table.seq),
    index("conversations_by_client").on(table.clientId),
    index("conversations_unread")
      .on(table.studioId)
      .where(sql`unread_by_studio > 0`),
    check("conversations_chat_has_account", sql`(source = 'chat') = (user_id is not null)`),
  ],
);

/** Written as a literal, so that prepared statements can use the partial index. */
export const isUnreadByStudio = sql`${conversations.unreadByStudio} > 0`;

export const messages = pgTable(
  "messages",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    conversationId: uuid().notNull(),
    /** Null where the client or enquirer wrote it. */
    staffId: uuid(),
    text: text().notNull(),
    draftId: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    sameStudioKey("messages_conversation", table, table.conversationId, conversations).onDelete("cascade"),
    sameStudioKey("messages_staff", table, table.staffId, staff),
    index("messages_by_thread").on(table.studioId, table.conversationId, table.seq),
  ],
);
