import { managers } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { ImportScreen } from "./ImportScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Import: undefined;
  }
}

export const importsScreens: ScreenEntry[] = [
  { name: "Import", path: "import", component: ImportScreen, roles: managers },
];
