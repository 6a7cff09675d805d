import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Today: undefined;
    ChangeLog: { clientId?: string } | undefined;
  }
}

export const todayScreens: ScreenEntry[] = [];
