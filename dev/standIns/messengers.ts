import { Router } from "express";
import { chatPage } from "./messengers/chatPage";
import { LocalBots } from "./messengers/LocalBots";
import { telegramApi } from "./messengers/telegramApi";
import { vkApi } from "./messengers/vkApi";
import type { StandIn } from "./StandIn";

/** A local Telegram and VK for the real adapters to talk to, with the people's side at `/dev/chat`. */
export function messengersStandIn(serverUrl: string): StandIn<"messengerRoots"> {
  return {
    providers: { messengerRoots: { telegram: `${serverUrl}/dev/telegram`, vk: `${serverUrl}/dev/vk` } },
    routes(runtime) {
      const bots = new LocalBots(runtime);
      return Router()
        .use(["/telegram", "/vk", "/chat"], (_request, _response, next) => bots.restore().then(() => next()))
        .use("/telegram", telegramApi(bots))
        .use("/vk", vkApi(bots))
        .use("/chat", chatPage(bots));
    },
  };
}
