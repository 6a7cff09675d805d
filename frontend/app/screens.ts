import { roles } from "@studiolo/contract/route";
import type { ScreenEntry } from "../src/navigation/screenEntry";
import { featureScreens } from "./featureScreens";
import { MenuScreen } from "./MenuScreen";

export const screens: ScreenEntry[] = [
  ...featureScreens,
  { name: "Menu", path: "menu", component: MenuScreen, roles, worksWithoutStudio: true },
];
