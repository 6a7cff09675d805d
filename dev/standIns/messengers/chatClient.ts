import { randomBytes, randomInt } from "node:crypto";
import type { BotMessage, Webhook } from "../../../backend/src/bots/messengers/Messenger";
import { only } from "../../../backend/src/db/sqlParts";
import type { ApiClient } from "../../apiClient";
import type { ChatAction } from "./personActs";
import { sampleBotToken } from "./sampleTokens";
import type { BotPlatform } from "@studiolo/contract/bots/platforms";
import type { Bot, StudioBot } from "@studiolo/contract/bots/routes";

interface ChatState {
  /** What the bot has sent, oldest first. */
  messages: BotMessage[];
  unansweredPresses: number;
  webhooks: Webhook[];
}

/** A person's chat on the local messengers, for the demo studios, tests and benchmarks. */
export interface ChatClient {
  act(action: ChatAction, value?: string): Promise<void>;
  /** Waits until the bot has sent at least this many messages. */
  read(atLeast?: number): Promise<ChatState>;
  /** Acts, and waits for the bot's next message. */
  ask(action: ChatAction, value?: string): Promise<BotMessage>;
}

export function chatWith(
  serverUrl: string,
  bot: Omit<Bot, "id">,
  chatId: number = randomInt(100, 1e9),
): ChatClient {
  const address = `${serverUrl}/dev/chat/${bot.platform}/${bot.username}/${chatId}`;

  async function act(action: ChatAction, value: string = ""): Promise<void> {
    const body = new URLSearchParams({ action, value });
    const { status } = await fetch(address, { method: "POST", body, redirect: "manual" });
    if (status !== 303) throw new Error(`The local messenger answered ${status}`);
  }

  async function read(atLeast: number = 0): Promise<ChatState> {
    return (await fetch(`${address}/heard.json?atLeast=${atLeast}`)).json() as Promise<ChatState>;
  }

  async function ask(action: ChatAction, value?: string): Promise<BotMessage> {
    const before = (await read()).messages.length;
    await act(action, value);
    return only((await read(before + 1)).messages.slice(before));
  }

  return { act, read, ask };
}

export function connectSampleBot(
  manager: ApiClient,
  platform: BotPlatform,
  username: string = `sample_${randomBytes(6).toString("hex")}_bot`,
): Promise<StudioBot> {
  return manager.connectBot({ platform, token: sampleBotToken(platform, username) });
}

/** Links a chat to the person's account, as they would from Settings. */
export async function linkSampleChat(
  serverUrl: string,
  person: ApiClient,
  bot: Bot,
  chatId?: number,
): Promise<ChatClient> {
  const chat = chatWith(serverUrl, bot, chatId);
  await chat.ask("say", (await person.startBotLink({ botId: bot.id })).link);
  return chat;
}
