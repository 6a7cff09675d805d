import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Family: undefined;
  }
}

export const familiesScreens: ScreenEntry[] = [];
