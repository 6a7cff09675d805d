import { botPlatforms } from "@studiolo/contract/bots/platforms";
import { Refusal } from "@studiolo/contract/Refusal";
import { eq, sql } from "drizzle-orm";
import { codeSubjectOf, type BotChat } from "../auth/chatLinks";
import { codeLifetimeMin, issueCode } from "../auth/codes";
import { arg, prepared } from "../db/prepared";
import { bots, type BotRow } from "../db/tables/bots";
import { deliveryJob, type SendResult } from "../notices/outbox/deliveryJob";
import type { Delivery } from "../notices/outbox/outbox";
import { spendQuota } from "../platform/quotas";
import type { Runtime } from "../platform/runtime";
import { botClient } from "./botClient";
import { markBotStopped } from "./markBotStopped";
import { MessengerFault, type BotClient } from "./messengers/Messenger";
import { noticeMessage } from "./noticeMessage";
import type { BotReply } from "./queueReplies";
import { setChatBlocked } from "./setChatBlocked";

const botById = prepared((db) =>
  db
    .select()
    .from(bots)
    .where(eq(bots.id, arg("botId"))),
);

async function sendCode(runtime: Runtime, client: BotClient, chat: BotChat, isRetry: boolean): Promise<void> {
  const subject = codeSubjectOf(chat);
  try {
    if (!isRetry) {
      await spendQuota(runtime, "codesPerAddress", subject);
      await spendQuota(runtime, "codesPerAddressDaily", subject);
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return client.send(chat.chatId, { text: error.toBody().message });
  }
  await issueCode(runtime, subject, (code) =>
    client.send(chat.chatId, {
      text: `${code} is your Studiolo code. Type it in the app within ${codeLifetimeMin} minutes, and give it to nobody.`,
    }),
  );
}

function send(runtime: Runtime, bot: BotRow, delivery: Delivery<BotReply>): Promise<void> {
  const { seq, address: chatId, studio, notice, content, attempts } = delivery;
  const client = botClient(runtime, bot);
  if (notice) return client.send(chatId, noticeMessage(runtime.settings, studio.name, notice), seq);
  if (content.type === "message") return client.send(chatId, content, seq);
  if (content.type === "pressSeen") return client.answerPress(chatId, content.pressId);
  return sendCode(runtime, client, { botId: bot.id, chatId }, attempts > 1);
}

async function heedFault(
  runtime: Runtime,
  bot: BotRow,
  chatId: string,
  fault: MessengerFault,
): Promise<SendResult> {
  switch (fault.code) {
    case "too_fast": {
      const pausedUntil = sql`now() + make_interval(secs => ${Math.max(fault.waitSeconds, 1)})`;
      await runtime.db.update(bots).set({ pausedUntil }).where(eq(bots.id, bot.id));
      return "held";
    }
    case "token_revoked":
    case "features_off":
      await markBotStopped(runtime, bot, fault.code);
      return "held";
    case "chat_closed":
      await setChatBlocked(runtime.db, bot, chatId, true);
      return "refused";
    case "rejected":
      runtime.log.warn({ platform: bot.platform }, "the messenger refused a message");
      return "refused";
    default:
      throw fault;
  }
}

async function deliverByBot(runtime: Runtime, delivery: Delivery<BotReply>): Promise<SendResult> {
  const [bot] = await botById(runtime.db).execute({ botId: delivery.botId });
  // Word that this very bot has stopped is stale once it can send again.
  if (!bot || delivery.notice?.subject?.id === bot.id) return "refused";
  try {
    await send(runtime, bot, delivery);
    return "sent";
  } catch (error) {
    if (!(error instanceof MessengerFault)) throw error;
    return heedFault(runtime, bot, delivery.address, error);
  }
}

export const botDeliveryJobs = botPlatforms.map((platform) => deliveryJob(platform, deliverByBot));
