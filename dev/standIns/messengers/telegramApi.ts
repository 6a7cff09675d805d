import { randomInt } from "node:crypto";
import express, { Router } from "express";
import type { LocalBot } from "./LocalBot";
import { ApiRefusal, type LocalBots } from "./LocalBots";
import type { UpdateShapes } from "./personActs";

interface Parameters {
  url: string;
  secret_token: string;
  chat_id: number;
  text: string;
  parse_mode?: string;
  reply_markup?: { inline_keyboard: { text: string; callback_data: string }[][] };
  callback_query_id: string;
}

function sendMessage(bot: LocalBot, { chat_id: chatId, text, reply_markup: markup }: Parameters): object {
  const chat = bot.chats.get(String(chatId));
  const key = markup?.inline_keyboard[0]?.[0];
  if (bot.isTooFast()) throw new ApiRefusal(429, "Too Many Requests: retry after 1");
  if (!chat) throw new ApiRefusal(400, "Bad Request: chat not found");
  if (chat.isBlocked) throw new ApiRefusal(403, "Forbidden: bot was blocked by the user");
  if (text.length > 4096) throw new ApiRefusal(400, "Bad Request: message is too long");
  if (key && Buffer.byteLength(key.callback_data) > 64)
    throw new ApiRefusal(400, "Bad Request: BUTTON_DATA_INVALID");
  chat.add({ from: "bot", text, button: key && { label: key.text, data: key.callback_data } });
  return { message_id: chat.lines.length };
}

function answer(bots: LocalBots, bot: LocalBot, method: string, parameters: Parameters): unknown {
  switch (method) {
    case "getMe":
      return { id: bot.id, is_bot: true, username: bot.username };
    case "setWebhook":
      if (!bots.canReach(parameters.url)) throw new ApiRefusal(400, "Bad Request: bad webhook");
      if (!/^[\w-]{1,256}$/.test(parameters.secret_token))
        throw new ApiRefusal(400, "Bad Request: bad secret token");
      bot.webhooks = [{ id: 0, url: parameters.url, secret: parameters.secret_token, isListening: true }];
      return true;
    case "getWebhookInfo":
      return { url: bot.webhooks[0]?.url ?? "" };
    case "deleteWebhook":
      bot.webhooks = [];
      return true;
    case "sendMessage":
      return sendMessage(bot, parameters);
    case "answerCallbackQuery":
      bot.chats.forEach((chat) => chat.unansweredPresses.delete(parameters.callback_query_id));
      return true;
    default:
      throw new ApiRefusal(404, "Not Found");
  }
}

/** The part of Telegram's Bot API that Studiolo uses. */
export function telegramApi(bots: LocalBots): Router {
  return Router().post("/bot:token/:method", express.json(), ({ params, body }, response) => {
    const bot = bots.withToken("telegram", params.token);
    if (bot?.trouble === "down") return void response.destroy();
    try {
      if (!bot) throw new ApiRefusal(401, "Unauthorized");
      response.json({ ok: true, result: answer(bots, bot, params.method, body) });
    } catch (error) {
      if (!(error instanceof ApiRefusal)) throw error;
      const parameters = error.code === 429 ? { retry_after: 1 } : undefined;
      response
        .status(error.code)
        .json({ ok: false, error_code: error.code, description: error.message, parameters });
    }
  });
}

const inChat = (id: number): object => ({
  date: 0,
  from: { id, first_name: "Sample" },
  chat: { id, type: id > 0 ? "private" : "group" },
});
// Telegram promises no order of ids.
const asUpdate = (content: object): object => ({ update_id: randomInt(2 ** 40), ...content });

export const telegramUpdates: UpdateShapes = {
  start: (chatId, payload) => telegramUpdates.text(chatId, `/start ${payload}`),
  text: (chatId, text) => asUpdate({ message: { ...inChat(chatId), message_id: 1, text } }),
  press: (chatId, id, data) =>
    asUpdate({
      callback_query: { id, data, from: { id: chatId }, chat_instance: "1", message: inChat(chatId) },
    }),
  consent: (chatId, isBlocked) =>
    asUpdate({
      my_chat_member: { ...inChat(chatId), new_chat_member: { status: isBlocked ? "kicked" : "member" } },
    }),
};
