import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Home: undefined;
    Book: { serviceId?: string; date?: string } | undefined;
    BookingDetail: { bookingId: string };
  }
}

export const bookingsScreens: ScreenEntry[] = [];
