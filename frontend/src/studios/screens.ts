import { managers, roles } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { FindStudioScreen } from "./FindStudioScreen";
import { RegisterStudioScreen } from "./RegisterStudioScreen";
import { StudioReadyScreen } from "./StudioReadyScreen";
import { StudioSettingsScreen } from "./StudioSettingsScreen";
import { StudiosScreen } from "./StudiosScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Studios: undefined;
    FindStudio: undefined;
    RegisterStudio: undefined;
    StudioReady: undefined;
    StudioSettings: undefined;
  }
}

export const studiosScreens: ScreenEntry[] = [
  { name: "Studios", path: "studios", component: StudiosScreen, roles, worksWithoutStudio: true },
  { name: "FindStudio", path: "studios/find", component: FindStudioScreen, roles, worksWithoutStudio: true },
  {
    name: "RegisterStudio",
    path: "studios/new",
    component: RegisterStudioScreen,
    roles,
    worksWithoutStudio: true,
  },
  { name: "StudioReady", path: "studio/ready", component: StudioReadyScreen, roles: managers },
  { name: "StudioSettings", path: "studio", component: StudioSettingsScreen, roles: managers },
];
