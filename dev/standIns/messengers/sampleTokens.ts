import { createHash, randomBytes } from "node:crypto";
import type { BotPlatform } from "@studiolo/contract/bots/platforms";

export function botNumber(username: string): number {
  return 1000 + createHash("sha256").update(username).digest().readUInt32BE();
}

/** A token that only the local messengers accept. Each call gives a new one for the same bot. */
export function sampleBotToken(platform: BotPlatform, username: string): string {
  const prefix = platform === "telegram" ? `${botNumber(username)}:` : "vk1.a.";
  return `${prefix}${username}-${randomBytes(12).toString("hex")}`;
}

export function usernameIn(token: string): string | undefined {
  return /^(?:\d+:|vk1\.a\.)(\w+)-[0-9a-f]{24}$/.exec(token)?.[1];
}
