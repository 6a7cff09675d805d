import { eq } from "drizzle-orm";
import { unsealToken, webhookOf } from "../../../backend/src/bots/botSecrets";
import { botLinks, bots } from "../../../backend/src/db/tables/bots";
import type { Runtime } from "../../../backend/src/platform/runtime";
import { LocalBot } from "./LocalBot";
import { usernameIn } from "./sampleTokens";
import type { BotPlatform } from "@studiolo/contract/bots/platforms";

/** A platform's refusal of a call, with its own error code. */
export class ApiRefusal extends Error {
  readonly code: number;

  constructor(code: number, description: string) {
    super(description);
    this.code = code;
  }
}

/** Every bot of both local platforms. A bot exists from the first use of a sample token. */
export class LocalBots {
  readonly all: LocalBot[] = [];
  private readonly runtime: Runtime;
  private restored: Promise<void> | undefined;

  constructor(runtime: Runtime) {
    this.runtime = runtime;
  }

  named(platform: BotPlatform, username: string): LocalBot {
    const known = this.all.find((bot) => bot.platform === platform && bot.username === username);
    const bot = known ?? new LocalBot(platform, username);
    if (!known) this.all.push(bot);
    return bot;
  }

  withToken(platform: BotPlatform, token: string): LocalBot | undefined {
    const username = usernameIn(token);
    const bot = username ? this.named(platform, username) : undefined;
    if (!bot || bot.tokens.get(token) === false) return undefined;
    bot.tokens.set(token, true);
    return bot;
  }

  /** The local platforms call no host but this machine. */
  canReach(url: string): boolean {
    const ownHosts = ["127.0.0.1", new URL(this.runtime.settings.publicUrl).hostname];
    return URL.canParse(url) && ownHosts.includes(new URL(url).hostname);
  }

  /** A real platform outlives a restart of ours, so this one takes its webhooks and chats from the database. */
  restore(): Promise<void> {
    this.restored ??= this.readConnectedBots();
    return this.restored;
  }

  private async readConnectedBots(): Promise<void> {
    const { db, settings } = this.runtime;
    const rows = await db
      .select({ connected: bots, chatId: botLinks.chatId })
      .from(bots)
      .leftJoin(botLinks, eq(botLinks.botId, bots.id));
    for (const { connected, chatId } of rows) {
      const bot = this.named(connected.platform, connected.username);
      bot.tokens.set(unsealToken(settings, connected), true);
      bot.webhooks = [{ ...webhookOf(settings, connected), id: 0, isListening: true }];
      if (chatId) bot.openChat(chatId);
    }
  }
}
