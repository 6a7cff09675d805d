import { clientsOnly } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { FamilyScreen } from "./FamilyScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Family: undefined;
  }
}

export const familiesScreens: ScreenEntry[] = [
  { name: "Family", path: "family", component: FamilyScreen, roles: clientsOnly },
];
