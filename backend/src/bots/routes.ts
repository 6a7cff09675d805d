import { botsRoutes } from "@studiolo/contract/bots/routes";
import { startHandshake } from "../auth/botHandshakes";
import { isLinkOfAccount, removeLinks } from "../auth/chatLinks";
import type { Feature } from "../platform/feature";
import { handle, prepareThenWrite, read, write } from "../platform/http/handlers";
import { registerBot, saveBot } from "./connectBot";
import { botDeliveryJobs } from "./deliverByBot";
import { disconnectBot } from "./disconnectBot";
import { findBots, listBots, listMyBots } from "./listBots";
import { releaseWebhook } from "./releaseWebhook";
import { checkBots, forgetOldBotRows } from "./upkeepJobs";
import { webhooks } from "./webhooks";

export const botsFeature: Feature = {
  pages: webhooks,
  jobs: [...botDeliveryJobs, releaseWebhook, checkBots, forgetOldBotRows],
  handlers: [
    read(botsRoutes.listBots, listBots),
    prepareThenWrite(
      botsRoutes.connectBot,
      (context, _manager, input) => registerBot(context, input),
      (tx, _manager, checked) => saveBot(tx, checked),
    ),
    write(botsRoutes.disconnectBot, async (tx, _manager, { botId }) => {
      await disconnectBot(tx, botId);
      return {};
    }),
    handle(botsRoutes.findBots, ({ runtime, input }) => findBots(runtime, input.query)),
    handle(botsRoutes.listMyBots, ({ runtime, caller }) => listMyBots(runtime.db, caller.userId)),
    handle(botsRoutes.startBotLink, ({ runtime, caller, input }) =>
      startHandshake(runtime, input.botId, { userId: caller.userId }),
    ),
    handle(botsRoutes.unlinkBot, async ({ runtime, caller, input }) => {
      await removeLinks(runtime.db, isLinkOfAccount(input.botId, caller.userId));
      return {};
    }),
  ],
};
