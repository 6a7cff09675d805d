import { managers } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { PassScreen } from "./PassScreen";
import { PassTypesScreen } from "./PassTypesScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    PassTypes: undefined;
    PassDetail: { passId: string; studioId?: string };
  }
}

export const passesScreens: ScreenEntry[] = [
  { name: "PassTypes", path: "passes", component: PassTypesScreen, roles: managers },
  { name: "PassDetail", path: "passes/:passId", component: PassScreen, roles: ["manager", "client"] },
];
