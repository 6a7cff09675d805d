import { managers } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { TeamMemberScreen } from "./TeamMemberScreen";
import { TeamScreen } from "./TeamScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Team: undefined;
    TeamMember: { staffId: string };
  }
}

export const teamScreens: ScreenEntry[] = [
  { name: "Team", path: "team", component: TeamScreen, roles: managers },
  { name: "TeamMember", path: "team/:staffId", component: TeamMemberScreen, roles: managers },
];
