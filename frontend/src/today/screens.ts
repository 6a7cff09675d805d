import { managers, staffRoles } from "@studiolo/contract/route";
import type { WaitingKind } from "@studiolo/contract/today/waiting";
import type { ScreenEntry } from "../navigation/screenEntry";
import { useToday } from "./api";
import { ChangeLogScreen } from "./ChangeLogScreen";
import { TodayScreen } from "./TodayScreen";
import { WaitingScreen } from "./WaitingScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Today: undefined;
    Waiting: { kind: WaitingKind };
    ChangeLog: { clientId?: string } | undefined;
  }
}

function useUnconfirmedCount(): number | undefined {
  return useToday({}).data?.unconfirmed.count;
}

export const todayScreens: ScreenEntry[] = [
  {
    name: "Today",
    path: "today",
    component: TodayScreen,
    roles: staffRoles,
    useWaitingCount: useUnconfirmedCount,
  },
  { name: "Waiting", path: "today/:kind", component: WaitingScreen, roles: staffRoles },
  { name: "ChangeLog", path: "changes", component: ChangeLogScreen, roles: managers },
];
