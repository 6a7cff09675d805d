import { refusalRule } from "../refusalRule";
import { platformNames, type BotPlatform } from "./platforms";

interface OnPlatform {
  platform: BotPlatform;
}

export const botsRefusals = {
  bot_token_refused: refusalRule<OnPlatform>(
    409,
    ({ platform }) =>
      `${platformNames[platform]} does not accept this token. Copy all of it, and paste it again.`,
    "token",
  ),
  bot_lacks_rights: refusalRule(
    409,
    "This token lacks rights. Make a new one that allows community management and messages.",
    "token",
  ),
  bot_taken: refusalRule(409, "Another studio uses this bot. Each studio needs its own.", "token"),
  bot_webhook_refused: refusalRule<OnPlatform>(
    409,
    ({ platform }) =>
      `${platformNames[platform]} will not send messages to this server. It needs a public https address.`,
  ),
  messenger_unavailable: refusalRule<OnPlatform>(
    503,
    ({ platform }) => `${platformNames[platform]} cannot be reached just now. Try again in a moment.`,
  ),
  bot_secret_wrong: refusalRule(403, "This call does not carry the webhook's secret."),
  bot_stopped: refusalRule(409, "This bot is not working at the moment. Its studio has been told."),
};
