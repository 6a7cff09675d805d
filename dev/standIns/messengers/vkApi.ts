import { randomInt, randomUUID } from "node:crypto";
import express, { Router } from "express";
import type { LocalBot } from "./LocalBot";
import { ApiRefusal, type LocalBots } from "./LocalBots";
import type { UpdateShapes } from "./personActs";

type Parameters = Record<string, string | undefined>;

const confirmationOf = (bot: LocalBot): string => bot.id.toString(16);

function sendMessage(bot: LocalBot, parameters: Parameters): number {
  const { peer_id: chatId = "", random_id: randomId = "", message: text = "", keyboard } = parameters;
  const chat = bot.chats.get(chatId);
  const action = keyboard && JSON.parse(keyboard).buttons[0][0].action;
  if (bot.isTooFast()) throw new ApiRefusal(6, "Too many requests per second");
  if (!/^\d+$/.test(randomId) || Number(randomId) >= 2 ** 31)
    throw new ApiRefusal(100, "random_id is invalid");
  if (!chat || chat.isBlocked) throw new ApiRefusal(901, "Can't send messages for users without permission");
  if (bot.trouble === "features_off") throw new ApiRefusal(912, "This is a chat bot feature");
  if (action && (action.label.length > 40 || action.payload.length > 255))
    throw new ApiRefusal(911, "Bad keyboard");
  if (text.length > 9000) throw new ApiRefusal(914, "Message is too long");

  if (randomId === "0" || !chat.randomIds.has(randomId)) {
    chat.add({ from: "bot", text, button: action && { label: action.label, ...JSON.parse(action.payload) } });
  }
  chat.randomIds.add(randomId);
  return chat.lines.length;
}

async function addServer(bots: LocalBots, bot: LocalBot, parameters: Parameters): Promise<object> {
  const { url = "", title = "", secret_key: secret = "" } = parameters;
  if (!bots.canReach(url) || title.length > 14 || secret.length > 50)
    throw new ApiRefusal(100, "Invalid parameter");
  if (bot.webhooks.length === 10) throw new ApiRefusal(2000, "Servers number limit is reached");
  const server = { id: randomInt(1, 2 ** 30), url, secret, isListening: false };
  const answer = await bot.post(server, { type: "confirmation" });
  if (answer !== confirmationOf(bot)) throw new ApiRefusal(100, "The server was not confirmed");
  bot.webhooks.push(server);
  return { server_id: server.id };
}

async function answer(
  bots: LocalBots,
  bot: LocalBot,
  method: string,
  parameters: Parameters,
): Promise<unknown> {
  const server = bot.webhooks.find(({ id }) => String(id) === parameters.server_id);
  switch (method) {
    case "groups.getTokenPermissions":
      return {
        permissions: [{ name: "messages" }, { name: bot.trouble === "lacks_rights" ? "photos" : "manage" }],
      };
    case "groups.getById":
      return { groups: [{ id: bot.id, screen_name: bot.username }] };
    case "groups.setSettings":
      if (bot.trouble === "features_off" && parameters.bots_capabilities === "1") bot.trouble = "none";
      return 1;
    case "groups.getCallbackConfirmationCode":
      return { code: confirmationOf(bot) };
    case "groups.addCallbackServer":
      return addServer(bots, bot, parameters);
    case "groups.setCallbackSettings":
      if (server) server.isListening = parameters.message_new === "1" && parameters.message_event === "1";
      return 1;
    case "groups.getCallbackServers":
      return { items: bot.webhooks.map(({ id, url }) => ({ id, url, status: "ok" })) };
    case "groups.deleteCallbackServer":
      bot.webhooks = bot.webhooks.filter((other) => other !== server);
      return 1;
    case "messages.send":
      return sendMessage(bot, parameters);
    case "messages.sendMessageEventAnswer":
      bot.chats.get(parameters.peer_id ?? "")?.unansweredPresses.delete(parameters.event_id ?? "");
      return 1;
    default:
      throw new ApiRefusal(3, "Unknown method passed");
  }
}

/** The part of VK's API that Studiolo uses. It takes forms alone, and refuses with HTTP 200. */
export function vkApi(bots: LocalBots): Router {
  return Router().post(
    "/method/:method",
    express.urlencoded({ extended: false }),
    async (request, response) => {
      const bot = bots.withToken("vk", request.get("Authorization")?.replace("Bearer ", "") ?? "");
      if (bot?.trouble === "down") return void response.status(502).send("Bad Gateway");
      try {
        if (!bot) throw new ApiRefusal(5, "User authorization failed");
        if (request.body?.v !== "5.199") throw new ApiRefusal(8, "Invalid request: v is required");
        response.json({ response: await answer(bots, bot, request.params.method, request.body) });
      } catch (error) {
        if (!(error instanceof ApiRefusal)) throw error;
        response.json({ error: { error_code: error.code, error_msg: error.message } });
      }
    },
  );
}

const asEvent = (type: string, object: object): object => ({ type, event_id: randomUUID(), object });

/** A negative chat id stands for a group chat, as on Telegram. */
function newMessage(chatId: number, content: object): object {
  const peer = chatId > 0 ? chatId : 2_000_000_000 - chatId;
  return asEvent("message_new", {
    message: { id: 1, date: 0, from_id: Math.abs(chatId), peer_id: peer, ...content },
  });
}

export const vkUpdates: UpdateShapes = {
  start: (chatId, ref) => newMessage(chatId, { text: "Start", ref, payload: '{"command":"start"}' }),
  text: (chatId, text) => newMessage(chatId, { text }),
  press: (chatId, id, data) =>
    asEvent("message_event", { user_id: chatId, peer_id: chatId, event_id: id, payload: { data } }),
  consent: (chatId, isBlocked) => asEvent(isBlocked ? "message_deny" : "message_allow", { user_id: chatId }),
};
