import { managers } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { PayrollScreen } from "./PayrollScreen";
import { StatementScreen } from "./StatementScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Payroll: { month?: string } | undefined;
    PayStatement: { staffId: string; month?: string };
    MyPay: { month?: string } | undefined;
  }
}

export const payrollScreens: ScreenEntry[] = [
  { name: "Payroll", path: "payroll", component: PayrollScreen, roles: managers },
  { name: "PayStatement", path: "payroll/:staffId", component: StatementScreen, roles: managers },
  { name: "MyPay", path: "pay", component: StatementScreen, roles: ["trainer"] },
];
