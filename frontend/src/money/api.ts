import { moneyRoutes } from "@studiolo/contract/money/routes";
import { passesRoutes } from "@studiolo/contract/passes/routes";
import { definePages } from "../api/definePages";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useDues = defineRead(moneyRoutes.getDues);
export const useTakePayment = defineWrite(moneyRoutes.takePayment);
export const usePassChoices = defineRead(passesRoutes.listPassChoices);
export const usePayByPass = defineWrite(passesRoutes.payByPass);
export const usePaymentPages = definePages(moneyRoutes.listPayments);
export const usePayment = defineRead(moneyRoutes.getPayment);
export const useVoidPayment = defineWrite(moneyRoutes.voidPayment);
export const useRefundPayment = defineWrite(moneyRoutes.refundPayment);
export const useRefundVisit = defineWrite(moneyRoutes.refundVisit);
export const useWriteOffBalance = defineWrite(moneyRoutes.writeOffBalance);
export const useRevenue = defineRead(moneyRoutes.getRevenue);
export const useLargestDebts = defineRead(moneyRoutes.listDebtors);
export const useDebtorPages = definePages(moneyRoutes.listDebtors);
