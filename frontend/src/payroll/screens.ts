import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Payroll: { month?: string } | undefined;
    MyPay: { month?: string } | undefined;
  }
}

export const payrollScreens: ScreenEntry[] = [];
