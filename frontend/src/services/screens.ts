import { managers } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { EditServiceScreen, ServiceScreen } from "./ServiceScreen";
import { ServicesScreen } from "./ServicesScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Services: undefined;
    NewService: undefined;
    EditService: { serviceId: string };
  }
}

export const servicesScreens: ScreenEntry[] = [
  { name: "Services", path: "services", component: ServicesScreen, roles: managers },
  { name: "NewService", path: "services/new", component: ServiceScreen, roles: managers },
  { name: "EditService", path: "services/:serviceId", component: EditServiceScreen, roles: managers },
];
