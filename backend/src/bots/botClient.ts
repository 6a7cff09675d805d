import type { BotPlatform } from "@studiolo/contract/bots/platforms";
import type { BotRow } from "../db/tables/bots";
import type { Runtime } from "../platform/runtime";
import { unsealToken, webhookOf } from "./botSecrets";
import type { BotClient, Messenger } from "./messengers/Messenger";
import { telegram } from "./messengers/telegram";
import { vk } from "./messengers/vk";

export const messengers: Record<BotPlatform, Messenger> = { telegram, vk };

export function clientWithToken(
  { messengerRoots }: Runtime,
  platform: BotPlatform,
  token: string,
): BotClient {
  return messengers[platform].client(messengerRoots[platform], token);
}

export function botClient(runtime: Runtime, bot: BotRow): BotClient {
  return clientWithToken(runtime, bot.platform, unsealToken(runtime.settings, bot));
}

/** A courtesy to the platform. A revoked token or an outage must not keep a studio tied to its bot. */
export async function releaseWebhook(runtime: Runtime, bot: BotRow, client?: BotClient): Promise<void> {
  try {
    await (client ?? botClient(runtime, bot)).removeWebhook(bot, webhookOf(runtime.settings, bot));
  } catch (error) {
    runtime.log.debug({ err: error, platform: bot.platform }, "webhook not removed");
  }
}
