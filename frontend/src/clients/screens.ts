import type { ClientFilter } from "@studiolo/contract/clients/search";
import { roles, staffRoles } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { ClientBookingsScreen } from "./ClientBookingsScreen";
import { ClientCardScreen } from "./ClientCardScreen";
import { ClientsScreen } from "./ClientsScreen";
import { InvitationScreen } from "./InvitationScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Clients: { filter?: ClientFilter } | undefined;
    ClientCard: { clientId: string };
    ClientBookings: { clientId: string };
    CardInvitation: { secret: string };
  }
}

export const clientsScreens: ScreenEntry[] = [
  { name: "Clients", path: "clients", component: ClientsScreen, roles: staffRoles },
  { name: "ClientCard", path: "clients/:clientId", component: ClientCardScreen, roles: staffRoles },
  {
    name: "ClientBookings",
    path: "clients/:clientId/bookings",
    component: ClientBookingsScreen,
    roles: staffRoles,
  },
  {
    name: "CardInvitation",
    path: "invitation/:secret",
    component: InvitationScreen,
    roles,
    worksWithoutStudio: true,
  },
];
