import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Schedule: { from?: string; trainerId?: string } | undefined;
    NewSession: { date?: string; time?: string; trainerId?: string } | undefined;
    EditSession: { sessionId: string };
  }
}

export const scheduleScreens: ScreenEntry[] = [];
