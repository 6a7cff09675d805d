import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    BuyPass: undefined;
  }
}

export const ordersScreens: ScreenEntry[] = [];
