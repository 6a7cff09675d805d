import { EventEmitter, once } from "node:events";
import type { BotMessage, Webhook } from "../../../backend/src/bots/messengers/Messenger";
import { botNumber } from "./sampleTokens";
import type { BotPlatform } from "@studiolo/contract/bots/platforms";

/** `too_fast` refuses one message. The others last until `none`, and the last two are VK's alone. */
export type Trouble = "none" | "down" | "too_fast" | "features_off" | "lacks_rights";

export interface ChatLine extends BotMessage {
  from: "person" | "bot";
}

export class LocalChat {
  readonly lines: ChatLine[] = [];
  readonly unansweredPresses = new Set<string>();
  readonly randomIds = new Set<string>();
  isBlocked = false;
  private readonly news = new EventEmitter();

  add(line: ChatLine): void {
    this.lines.push(line);
    this.news.emit("line");
  }

  /** The bot's messages, once there are at least this many. */
  async heard(atLeast: number): Promise<ChatLine[]> {
    const fromBot = (): ChatLine[] => this.lines.filter(({ from }) => from === "bot");
    while (fromBot().length < atLeast) await once(this.news, "line");
    return fromBot();
  }
}

/** What a platform knows of one bot. */
export class LocalBot {
  readonly platform: BotPlatform;
  readonly username: string;
  readonly id: number;
  readonly chats = new Map<string, LocalChat>();
  /** Each token that has been used, and whether it still works. */
  readonly tokens = new Map<string, boolean>();
  webhooks: (Webhook & { id: number; isListening: boolean })[] = [];
  trouble: Trouble = "none";
  lastUpdate: object = {};

  constructor(platform: BotPlatform, username: string) {
    this.platform = platform;
    this.username = username;
    this.id = botNumber(username);
  }

  openChat(chatId: string): LocalChat {
    const chat = this.chats.get(chatId) ?? new LocalChat();
    this.chats.set(chatId, chat);
    return chat;
  }

  /** Whether this message is the one that `too_fast` refuses. */
  isTooFast(): boolean {
    if (this.trouble !== "too_fast") return false;
    this.trouble = "none";
    return true;
  }

  /** The call of a webhook, with the secret where this platform puts it. */
  requestTo({ url, secret }: Webhook, update: object): Request {
    const isTelegram = this.platform === "telegram";
    return new Request(url, {
      method: "POST",
      headers: {
        "Content-Type": "application/json",
        ...(isTelegram && { "X-Telegram-Bot-Api-Secret-Token": secret }),
      },
      body: JSON.stringify(isTelegram ? update : { ...update, group_id: this.id, v: "5.199", secret }),
    });
  }

  /** Resolves to the webhook's answer. */
  async post(webhook: Webhook, update: object): Promise<string> {
    const response = await fetch(this.requestTo(webhook, update));
    if (!response.ok) throw new Error(`The webhook answered ${response.status}`);
    return response.text();
  }

  async deliver(update: object): Promise<void> {
    this.lastUpdate = update;
    for (const webhook of this.webhooks.filter(({ isListening }) => isListening)) {
      const answer = await this.post(webhook, update);
      if (this.platform === "vk" && answer !== "ok") throw new Error("VK expects the answer `ok`");
    }
  }
}
