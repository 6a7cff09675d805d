import { and, eq, or, sql, type SQL } from "drizzle-orm";
import type { Db } from "../db/connection";
import { arg, prepared } from "../db/prepared";
import { users } from "../db/tables/accounts";
import { botLinks } from "../db/tables/bots";
import { signIns } from "../db/tables/signIn";
import type { Person } from "../platform/actor";
import { endSignIns } from "./signOut";

export interface BotChat {
  botId: string;
  chatId: string;
}

export interface KnownChat extends BotChat {
  /** The account that it is linked to. */
  owner?: Person;
}

export function isLinkOf({ botId, chatId }: BotChat): SQL | undefined {
  return and(eq(botLinks.botId, botId), eq(botLinks.chatId, chatId));
}

export function isLinkOfAccount(botId: string, userId: string): SQL | undefined {
  return and(eq(botLinks.botId, botId), eq(botLinks.userId, userId));
}

/** What a chat's codes and wrong guesses are counted under. */
export function codeSubjectOf({ botId, chatId }: BotChat): string {
  return `chat ${botId} ${chatId}`;
}

const ownerOfChat = prepared((db) =>
  db
    .select({ userId: users.id, name: users.name, email: users.email, phone: users.phone })
    .from(botLinks)
    .innerJoin(users, eq(users.id, botLinks.userId))
    .where(and(eq(botLinks.botId, arg("botId")), eq(botLinks.chatId, arg("chatId")))),
);

export async function findChatOwner(db: Db, chat: BotChat): Promise<Person | undefined> {
  const [owner] = await ownerOfChat(db).execute({ ...chat });
  return owner;
}

/** Removes the matching links, with the sign-ins that they gave. */
export async function removeLinks(db: Db, which: SQL | undefined): Promise<void> {
  for (const { botId, userId } of await db.delete(botLinks).where(which).returning()) {
    await endSignIns(db, sql`${eq(signIns.botId, botId)} and ${eq(signIns.userId, userId)}`);
  }
}

/** With one bot, a chat has one account and an account one chat. The new link displaces any other. */
export async function linkChat(db: Db, chat: BotChat, userId: string): Promise<void> {
  await removeLinks(db, or(isLinkOf(chat), isLinkOfAccount(chat.botId, userId)));
  await db.insert(botLinks).values({ botId: chat.botId, chatId: chat.chatId, userId }).onConflictDoNothing();
}
