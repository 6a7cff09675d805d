import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    PassTypes: undefined;
    PassDetail: { passId: string; studioId?: string };
  }
}

export const passesScreens: ScreenEntry[] = [];
