import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Money: undefined;
  }
}

export const moneyScreens: ScreenEntry[] = [];
