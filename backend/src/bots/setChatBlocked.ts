import { and, ne } from "drizzle-orm";
import { isLinkOf } from "../auth/chatLinks";
import type { Db } from "../db/connection";
import { botLinks, type BotRow } from "../db/tables/bots";

/** A blocked chat keeps its link, and gets notices again once the person lets the bot back in. */
export async function setChatBlocked(db: Db, bot: BotRow, chatId: string, isBlocked: boolean): Promise<void> {
  await db
    .update(botLinks)
    .set({ isBlocked })
    .where(and(isLinkOf({ botId: bot.id, chatId }), ne(botLinks.isBlocked, isBlocked)));
}
