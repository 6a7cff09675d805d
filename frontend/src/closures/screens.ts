import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Closures: undefined;
    CloseStudio: undefined;
    Cover: { staffId?: string; from?: string; to?: string } | undefined;
  }
}

export const closuresScreens: ScreenEntry[] = [];
