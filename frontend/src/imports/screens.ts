import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Import: undefined;
  }
}

export const importsScreens: ScreenEntry[] = [];
