import { staffRoles } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { useRequestsToDecide } from "./api";
import { RequestsScreen } from "./RequestsScreen";
import { RequestTimeOffScreen } from "./RequestTimeOffScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Requests: undefined;
    RequestTimeOff: undefined;
  }
}

export const requestsScreens: ScreenEntry[] = [
  {
    name: "Requests",
    path: "requests",
    component: RequestsScreen,
    roles: staffRoles,
    useWaitingCount: useRequestsToDecide,
  },
  { name: "RequestTimeOff", path: "requests/time-off", component: RequestTimeOffScreen, roles: ["trainer"] },
];
