import { managers } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { CloseStudioScreen } from "./CloseStudioScreen";
import { ClosuresScreen } from "./ClosuresScreen";
import { AbsenceScreen, CoverScreen } from "./CoverScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Closures: undefined;
    CloseStudio: undefined;
    Absence: undefined;
    Cover: { staffId?: string; from?: string; to?: string } | undefined;
  }
}

export const closuresScreens: ScreenEntry[] = [
  { name: "Closures", path: "closures", component: ClosuresScreen, roles: managers },
  { name: "CloseStudio", path: "closures/new", component: CloseStudioScreen, roles: managers },
  { name: "Absence", path: "absence", component: AbsenceScreen, roles: managers },
  { name: "Cover", path: "cover", component: CoverScreen, roles: managers },
];
