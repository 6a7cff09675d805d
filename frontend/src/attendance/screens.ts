import { staffRoles } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { SessionDetailScreen } from "./SessionDetailScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    SessionDetail: { sessionId: string };
  }
}

export const attendanceScreens: ScreenEntry[] = [
  { name: "SessionDetail", path: "sessions/:sessionId", component: SessionDetailScreen, roles: staffRoles },
];
