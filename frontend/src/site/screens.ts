import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Website: undefined;
  }
}

export const siteScreens: ScreenEntry[] = [];
