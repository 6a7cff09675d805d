import express, { Router } from "express";
import { z } from "zod";
import { parseOrRefuse } from "../../../backend/src/platform/http/readInput";
import { renderDevPage } from "../DevPage";
import { BotList, Chat, Line } from "./chatViews";
import type { LocalBot, LocalChat } from "./LocalBot";
import type { LocalBots } from "./LocalBots";
import { chatActions, personActs } from "./personActs";
import { botPlatforms, platformNames } from "@studiolo/contract/bots/platforms";

const chatPath = "/:platform/:username/:chatId";
const chatAddress = z.object({
  platform: z.enum(botPlatforms),
  username: z.string(),
  chatId: z.coerce.number(),
});
const chatInput = z.object({ action: z.enum(chatActions), value: z.string().trim().default("") });

export function chatPage(bots: LocalBots): Router {
  function chatAt(params: unknown): { bot: LocalBot; chat: LocalChat; chatId: number } {
    const { platform, username, chatId } = parseOrRefuse(chatAddress, params);
    const bot = bots.named(platform, username);
    return { bot, chatId, chat: bot.openChat(String(chatId)) };
  }

  return Router()
    .get("/", (_request, response) => {
      const connected = bots.all.filter(({ webhooks }) => webhooks.length > 0);
      response.send(renderDevPage("Bot chat", <BotList bots={connected} />));
    })
    .get(chatPath, ({ params, baseUrl, path }, response) => {
      const { bot, chat } = chatAt(params);
      response.send(
        renderDevPage(
          platformNames[bot.platform],
          <Chat bot={bot} isBlocked={chat.isBlocked} path={baseUrl + path} />,
        ),
      );
    })
    .post(
      chatPath,
      express.urlencoded({ extended: false }),
      async ({ params, body, baseUrl, path }, response) => {
        const { bot, chatId } = chatAt(params);
        const { action, value } = parseOrRefuse(chatInput, body);
        await personActs(bot, chatId, action, value);
        response.redirect(303, baseUrl + path);
      },
    )
    .get(`${chatPath}/messages`, ({ params }, response) => {
      const lines = chatAt(params).chat.lines.map((line, index) => <Line key={index} line={line} />);
      response.set("Refresh", "2").send(renderDevPage("Newest first", lines.reverse()));
    })
    .get(`${chatPath}/heard.json`, async ({ params, query }, response) => {
      const { bot, chat } = chatAt(params);
      const messages = await chat.heard(Number(query.atLeast ?? 0));
      response.json({ messages, unansweredPresses: chat.unansweredPresses.size, webhooks: bot.webhooks });
    });
}
