import { Api, GrammyError } from "grammy";
import { z } from "zod";
import {
  callTimeoutSeconds,
  MessengerFault,
  type BotClient,
  type BotUpdate,
  type Messenger,
} from "./Messenger";

const privateChat = z.object({ id: z.int().transform(String), type: z.literal("private") });
const telegramUpdate = z.object({
  update_id: z.int().transform(String),
  message: z.object({ chat: privateChat, text: z.string().default("") }).optional(),
  callback_query: z
    .object({
      id: z.string().regex(/^[\w-]{1,100}$/),
      message: z.object({ chat: privateChat }),
      data: z.string().default(""),
    })
    .optional(),
  my_chat_member: z
    .object({ chat: privateChat, new_chat_member: z.object({ status: z.string() }) })
    .optional(),
});

function updateOf(body: unknown): BotUpdate | null {
  const { data: update } = telegramUpdate.safeParse(body);
  if (!update) return null;
  const { update_id: updateId, message, callback_query: press, my_chat_member: consent } = update;
  if (message) return { type: "text", updateId, chatId: message.chat.id, text: message.text };
  if (press)
    return { type: "press", updateId, chatId: press.message.chat.id, pressId: press.id, data: press.data };
  if (!consent) return null;
  const isBlocked = consent.new_chat_member.status === "kicked";
  return { type: "consent", updateId, chatId: consent.chat.id, isBlocked };
}

function fail(error: unknown): never {
  if (!(error instanceof GrammyError)) throw new MessengerFault("unavailable");
  switch (error.error_code) {
    case 400:
      throw new MessengerFault(/chat not found/i.test(error.description) ? "chat_closed" : "rejected");
    case 401:
      throw new MessengerFault("token_revoked");
    case 403:
      throw new MessengerFault("chat_closed");
    case 429:
      throw new MessengerFault("too_fast", error.parameters.retry_after);
    default:
      throw new MessengerFault("unavailable");
  }
}

function client(apiRoot: string, token: string): BotClient {
  const api = new Api(token, { apiRoot, timeoutSeconds: callTimeoutSeconds });
  const hasWebhook: BotClient["hasWebhook"] = async (_bot, { url }) =>
    (await api.getWebhookInfo().catch(fail)).url === url;

  return {
    hasWebhook,
    async identify() {
      const { id, username = "" } = await api.getMe().catch(fail);
      return { externalId: String(id), username };
    },
    async addWebhook(_bot, { url, secret }) {
      const wanted = ["message", "callback_query", "my_chat_member"] as const;
      await api.setWebhook(url, { secret_token: secret, allowed_updates: wanted }).catch(fail);
    },
    async removeWebhook(bot, webhook) {
      if (await hasWebhook(bot, webhook)) await api.deleteWebhook().catch(fail);
    },
    async send(chatId, { text, button }) {
      const options = {
        link_preview_options: { is_disabled: true },
        reply_markup: button && { inline_keyboard: [[{ text: button.label, callback_data: button.data }]] },
      };
      await api.sendMessage(Number(chatId), text, options).catch(fail);
    },
    async answerPress(_chatId, pressId) {
      await api.answerCallbackQuery(pressId).catch(fail);
    },
  };
}

export const telegram: Messenger = {
  tokenPattern: /\d{3,}:[\w-]{3,}/,
  isReadByStaff: false,
  client,
  updateOf,
  secretOf: (request) => request.get("X-Telegram-Bot-Api-Secret-Token"),
  acknowledgement: () => "",
};
