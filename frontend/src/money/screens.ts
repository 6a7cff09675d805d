import type { PaymentFilter } from "@studiolo/contract/money/routes";
import { managers, staffRoles } from "@studiolo/contract/route";
import type { ScreenEntry } from "../navigation/screenEntry";
import { DebtorsScreen } from "./DebtorsScreen";
import { MoneyScreen } from "./MoneyScreen";
import { PaymentScreen } from "./PaymentScreen";
import { PaymentsScreen } from "./PaymentsScreen";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Money: undefined;
    Debtors: undefined;
    Payments: PaymentFilter | undefined;
    Payment: { paymentId: string };
  }
}

export const moneyScreens: ScreenEntry[] = [
  { name: "Money", path: "money", component: MoneyScreen, roles: managers },
  { name: "Debtors", path: "money/debts", component: DebtorsScreen, roles: managers },
  { name: "Payments", path: "money/payments", component: PaymentsScreen, roles: staffRoles },
  { name: "Payment", path: "money/payments/:paymentId", component: PaymentScreen, roles: staffRoles },
];
