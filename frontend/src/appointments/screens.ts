import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    NewAppointment: { date?: string; time?: string; trainerId?: string; clientId?: string } | undefined;
  }
}

export const appointmentsScreens: ScreenEntry[] = [];
