import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Photos: undefined;
  }
}

export const photosScreens: ScreenEntry[] = [];
