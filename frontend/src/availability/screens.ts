import { staffRoles } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { WorkingHoursScreen } from "./WorkingHoursScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    WorkingHours: { staffId?: string } | undefined;
  }
}

export const availabilityScreens: ScreenEntry[] = [
  { name: "WorkingHours", path: "hours", component: WorkingHoursScreen, roles: staffRoles },
];
