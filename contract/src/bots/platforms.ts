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
