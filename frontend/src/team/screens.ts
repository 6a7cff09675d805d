import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Team: undefined;
  }
}

export const teamScreens: ScreenEntry[] = [];
