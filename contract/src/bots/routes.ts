import { z } from "zod";
import { managers, route } from "../route";
import { studio } from "../studios/routes";
import { done, id, listOf, longText, name, text } from "../values";
import { botPlatforms, botProblems } from "./platforms";

const bot = z.object({ id, platform: z.enum(botPlatforms), username: z.string() });
export type Bot = z.infer<typeof bot>;

const studioBot = bot.extend({ problem: z.enum(botProblems).nullable(), linkedCount: z.int() });
export type StudioBot = z.infer<typeof studioBot>;

const foundBot = bot.extend({ studio });
export type FoundBot = z.infer<typeof foundBot>;

const myBot = bot.extend({
  studioName: name,
  isWorking: z.boolean(),
  /** `blocked` is linked, but the person has blocked the bot in the messenger. */
  link: z.enum(["none", "linked", "blocked"]),
});
export type MyBot = z.infer<typeof myBot>;

/** Opening `link` gives the bot the nonce. Sending it the nonce as a message does the same. */
export const botInvitation = z.object({ link: z.string(), nonce: z.string() });
export type BotInvitation = z.infer<typeof botInvitation>;

export const botsRoutes = {
  listBots: route({
    method: "GET",
    path: "/studios/:studioId/bots",
    summary: "The studio's bots, and whether they work",
    access: managers,
    output: listOf(studioBot),
    topics: ["bots"],
  }),
  connectBot: route({
    method: "POST",
    path: "/studios/:studioId/bots",
    summary: "Connect a bot, in place of any on that platform",
    access: managers,
    input: z.object({
      platform: z.enum(botPlatforms, "Choose telegram or vk"),
      token: longText.min(1, "Paste the token"),
    }),
    output: studioBot,
    status: 201,
    topics: ["bots"],
  }),
  disconnectBot: route({
    method: "DELETE",
    path: "/studios/:studioId/bots/:botId",
    summary: "Disconnect a bot, which ends its links and sign-ins",
    access: managers,
    output: done,
    topics: ["bots"],
  }),
  findBots: route({
    method: "POST",
    path: "/bots/search",
    summary: "Find a bot to sign in with, by its studio's name",
    access: "public",
    input: z.object({ query: text(200) }),
    output: listOf(foundBot),
    topics: [],
  }),
  listMyBots: route({
    method: "GET",
    path: "/me/bots",
    summary: "The bots of the account's studios, and which are linked",
    access: "account",
    output: listOf(myBot),
    topics: ["bots"],
  }),
  startBotLink: route({
    method: "POST",
    path: "/me/bots/:botId/link",
    summary: "Get the deep link that links a chat to the account",
    access: "account",
    output: botInvitation,
    topics: [],
  }),
  unlinkBot: route({
    method: "DELETE",
    path: "/me/bots/:botId/link",
    summary: "Unlink the account's chat, which ends its sign-ins",
    access: "account",
    output: done,
    topics: ["bots"],
  }),
};
