import { randomUUID } from "node:crypto";
import type { LocalBot, Trouble } from "./LocalBot";
import { telegramUpdates } from "./telegramApi";
import { vkUpdates } from "./vkApi";

/** How a platform words each thing that a person can do. */
export interface UpdateShapes {
  start(chatId: number, payload: string): object;
  text(chatId: number, text: string): object;
  press(chatId: number, pressId: string, data: string): object;
  consent(chatId: number, isBlocked: boolean): object;
}

export const chatActions = [
  "say",
  "press",
  "block",
  "unblock",
  "repeat",
  "trouble",
  "revoke",
  "unhook",
] as const;
export type ChatAction = (typeof chatActions)[number];

export const updateShapes = { telegram: telegramUpdates, vk: vkUpdates };

/** Does on the platform's side what a person, or the bot's owner, would. Saying a deep link opens it. */
export async function personActs(
  bot: LocalBot,
  chatId: number,
  action: ChatAction,
  value: string,
): Promise<void> {
  const chat = bot.openChat(String(chatId));
  const shape = updateShapes[bot.platform];
  switch (action) {
    case "say": {
      const payload = /^https:\/\/(?:t|vk)\.me\/\w+\?(?:start|ref)=([\w-]{1,64})$/.exec(value)?.[1];
      chat.add({ from: "person", text: payload ? "Start" : value });
      return bot.deliver(payload ? shape.start(chatId, payload) : shape.text(chatId, value));
    }
    case "press": {
      const pressId = randomUUID();
      chat.unansweredPresses.add(pressId);
      return bot.deliver(shape.press(chatId, pressId, value));
    }
    case "block":
    case "unblock":
      chat.isBlocked = action === "block";
      return value === "silently" ? undefined : bot.deliver(shape.consent(chatId, chat.isBlocked));
    case "repeat":
      return bot.deliver(bot.lastUpdate);
    case "trouble":
      bot.trouble = value as Trouble;
      return;
    case "revoke":
      return bot.tokens.forEach((_works, token) => bot.tokens.set(token, false));
    case "unhook":
      bot.webhooks = [];
  }
}
