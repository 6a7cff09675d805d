export const botPlatforms = ["telegram", "vk"] as const;
export type BotPlatform = (typeof botPlatforms)[number];

export const platformNames: Record<BotPlatform, string> = { telegram: "Telegram", vk: "VK" };

/** Why a bot has stopped working. Connecting it again mends each of them. */
export const botProblems = ["token_revoked", "features_off", "webhook_lost"] as const;
export type BotProblem = (typeof botProblems)[number];

export function botProblemText(platform: BotPlatform, problem: BotProblem): string {
  const name = platformNames[platform];
  return {
    token_revoked: `${name} no longer accepts its token. Connect it again with a new one.`,
    features_off: `Its bot features were switched off in ${name}. Connect it again to switch them on.`,
    webhook_lost: `${name} no longer passes its messages to Studiolo. Connect it again.`,
  }[problem];
}

/** The address that opens a chat with the bot and hands it the payload. */
export function chatLink(
  { platform, username }: { platform: BotPlatform; username: string },
  payload: string,
): string {
  const [host, parameter] = platform === "telegram" ? ["t.me", "start"] : ["vk.me", "ref"];
  return `https://${host}/${username}?${parameter}=${payload}`;
}
