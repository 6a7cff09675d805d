import { botsRoutes } from "@studiolo/contract/bots/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useBots = defineRead(botsRoutes.listBots);
export const useConnectBot = defineWrite(botsRoutes.connectBot);
export const useDisconnectBot = defineWrite(botsRoutes.disconnectBot);
export const useMyBots = defineRead(botsRoutes.listMyBots);
export const useStartBotLink = defineWrite(botsRoutes.startBotLink);
export const useUnlinkBot = defineWrite(botsRoutes.unlinkBot);
