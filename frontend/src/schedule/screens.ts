import { managers, staffRoles } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { CallListScreen } from "./CallListScreen";
import { EditSessionScreen } from "./form/EditSessionScreen";
import { NewSessionScreen } from "./form/NewSessionScreen";
import { ScheduleScreen } from "./ScheduleScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    /** `time` is scrolled into view. */
    Schedule: { from?: string; day?: string; time?: string; trainerId?: string } | undefined;
    NewSession: { date?: string; time?: string; trainerId?: string } | undefined;
    EditSession: { sessionId: string };
    CallList: undefined;
  }
}

export const scheduleScreens: ScreenEntry[] = [
  { name: "Schedule", path: "schedule", component: ScheduleScreen, roles: staffRoles },
  { name: "NewSession", path: "schedule/new", component: NewSessionScreen, roles: staffRoles },
  { name: "EditSession", path: "sessions/:sessionId/edit", component: EditSessionScreen, roles: staffRoles },
  { name: "CallList", path: "calls", component: CallListScreen, roles: managers },
];
