import { roles } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { SettingsScreen } from "./SettingsScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const accountScreens: ScreenEntry[] = [
  { name: "Settings", path: "settings", component: SettingsScreen, roles, worksWithoutStudio: true },
];
