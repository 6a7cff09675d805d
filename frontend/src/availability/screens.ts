import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    WorkingHours: { staffId?: string } | undefined;
  }
}

export const availabilityScreens: ScreenEntry[] = [];
