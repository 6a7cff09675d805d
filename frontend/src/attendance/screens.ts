import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    SessionDetail: { sessionId: string };
  }
}

export const attendanceScreens: ScreenEntry[] = [];
