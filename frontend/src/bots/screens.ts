import { managers } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { useBots } from "./api";
import { BotsScreen } from "./BotsScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Bots: undefined;
  }
}

function useStoppedBotCount(): number | undefined {
  return useBots({}).data?.items.filter(({ problem }) => problem).length;
}

export const botsScreens: ScreenEntry[] = [
  { name: "Bots", path: "bots", component: BotsScreen, roles: managers, useWaitingCount: useStoppedBotCount },
];
