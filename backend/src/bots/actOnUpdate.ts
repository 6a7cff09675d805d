import { findChatOwner, type KnownChat } from "../auth/chatLinks";
import { arg, prepared } from "../db/prepared";
import { studioTransaction, type StudioTx } from "../db/studioTransaction";
import { botUpdates, type BotRow } from "../db/tables/bots";
import { together } from "../db/together";
import type { Runtime } from "../platform/runtime";
import { answerPress } from "./answerPress";
import { answerText } from "./answerText";
import { messengers } from "./botClient";
import type { BotUpdate } from "./messengers/Messenger";
import { queueReplies, type BotReply } from "./queueReplies";
import { setChatBlocked } from "./setChatBlocked";

const rememberUpdate = prepared((db) =>
  db
    .insert(botUpdates)
    .values({ botId: arg("botId"), updateId: arg("updateId"), at: arg("now") })
    .onConflictDoNothing()
    .returning({ updateId: botUpdates.updateId }),
);

async function repliesTo(tx: StudioTx, bot: BotRow, chat: KnownChat, update: BotUpdate): Promise<BotReply[]> {
  if (update.type === "press") {
    return [{ type: "pressSeen", pressId: update.pressId }, await answerPress(tx, chat, update.data)];
  }
  // Whoever writes to the bot has let it back in.
  await setChatBlocked(tx.db, bot, update.chatId, update.type === "consent" && update.isBlocked);
  if (update.type === "consent") return [];
  const reply = await answerText(tx, chat, update.text, messengers[bot.platform].isReadByStaff);
  return reply ? [reply] : [];
}

/** The update's id, its effect and its answer are stored together, so it acts once however often it comes. */
export function actOnUpdate(runtime: Runtime, bot: BotRow, update: BotUpdate): Promise<void> {
  return studioTransaction(runtime, { studioId: bot.studioId, topics: [] }, async (tx) => {
    const chat = { botId: bot.id, chatId: update.chatId };
    const [[isNew], owner] = await together(
      rememberUpdate(tx.db).execute({ botId: bot.id, updateId: update.updateId, now: tx.now }),
      findChatOwner(tx.db, chat),
    );
    if (isNew) queueReplies(tx, bot, update.chatId, await repliesTo(tx, bot, { owner, ...chat }, update));
  });
}
