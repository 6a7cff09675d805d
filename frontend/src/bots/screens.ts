import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Bots: undefined;
  }
}

export const botsScreens: ScreenEntry[] = [];
