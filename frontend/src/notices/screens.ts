import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Notices: undefined;
  }
}

export const noticesScreens: ScreenEntry[] = [];
