import type { BotPlatform } from "@studiolo/contract/bots/platforms";
import type { BotRow } from "../db/tables/bots";
import type { Runtime } from "../platform/runtime";
import { unsealToken } from "./botSecrets";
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
