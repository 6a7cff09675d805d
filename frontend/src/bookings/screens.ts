import { clientsOnly, roles } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { BookingDetailScreen } from "./BookingDetailScreen";
import { BookScreen } from "./BookScreen";
import { ClientHomeScreen } from "./ClientHomeScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Home: undefined;
    Book: { serviceId?: string; date?: string } | undefined;
    BookingDetail: { bookingId: string };
  }
}

export const bookingsScreens: ScreenEntry[] = [
  { name: "Home", path: "home", component: ClientHomeScreen, roles: clientsOnly },
  { name: "Book", path: "book", component: BookScreen, roles: clientsOnly },
  // A link to one's own booking opens whichever studio and mode are active.
  {
    name: "BookingDetail",
    path: "bookings/:bookingId",
    component: BookingDetailScreen,
    roles,
    worksWithoutStudio: true,
  },
];
