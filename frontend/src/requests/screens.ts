import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Requests: undefined;
    RequestTimeOff: undefined;
  }
}

export const requestsScreens: ScreenEntry[] = [];
