import { botPlatforms, botProblems } from "@studiolo/contract/bots/platforms";
import { sql } from "drizzle-orm";
import { boolean, check, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";
import { users } from "./accounts";
import { owningStudio } from "./studios";

export const bots = pgTable(
  "bots",
  {
    id: primaryId(),
    studioId: owningStudio(),
    platform: text({ enum: botPlatforms }).notNull(),
    /** The platform's own id of the bot or community. */
    externalId: text().notNull(),
    username: text().notNull(),
    sealedToken: text().notNull(),
    /** Names the bot in its webhook's address. It changes with the token. */
    hook: text().notNull().unique(),
    problem: text({ enum: botProblems }),
    /** The platform asked for a rest until then, by the database's clock. */
    pausedUntil: instant(),
    checkedAt: instant().notNull(),
  },
  (table) => [
    unique("bots_one_per_platform").on(table.studioId, table.platform),
    unique("bots_one_studio").on(table.platform, table.externalId),
  ],
);
export type BotRow = typeof bots.$inferSelect;

export const owningBot = () => uuid().references(() => bots.id, { onDelete: "cascade" });

export const botLinks = pgTable(
  "bot_links",
  {
    botId: owningBot().notNull(),
    chatId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** The person has blocked the bot. */
    isBlocked: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.botId, table.chatId] }),
    unique("bot_links_one_chat").on(table.userId, table.botId),
  ],
);

/** A deep link that waits for its chat: to sign in (`secretHash`), or to link an account (`userId`). */
export const botHandshakes = pgTable(
  "bot_handshakes",
  {
    nonceHash: text().primaryKey(),
    botId: owningBot().notNull(),
    secretHash: text().unique("bot_handshakes_secret"),
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    /** The first chat that gave the nonce. */
    chatId: text(),
    /** The secret's holder has given that chat's code. */
    isChatProved: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  () => [check("bot_handshakes_purpose", sql`(secret_hash is null) <> (user_id is null)`)],
);

/** Updates already acted on. Platforms repeat them, and in any order. */
export const botUpdates = pgTable(
  "bot_updates",
  { botId: owningBot().notNull(), updateId: text().notNull(), at: instant().notNull() },
  (table) => [primaryKey({ columns: [table.botId, table.updateId] })],
);
