import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const accountScreens: ScreenEntry[] = [];
