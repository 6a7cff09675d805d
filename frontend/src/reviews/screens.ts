import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Reviews: undefined;
  }
}

export const reviewsScreens: ScreenEntry[] = [];
