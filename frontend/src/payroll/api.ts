import { payrollRoutes } from "@studiolo/contract/payroll/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const usePayroll = defineRead(payrollRoutes.listPayroll);
export const usePayStatement = defineRead(payrollRoutes.getPayStatement);
export const useAddRate = defineWrite(payrollRoutes.addRate);
export const useRemoveRate = defineWrite(payrollRoutes.removeRate);
export const useAddPayEntry = defineWrite(payrollRoutes.addPayEntry);
export const useRemovePayEntry = defineWrite(payrollRoutes.removePayEntry);
export const useAddPayout = defineWrite(payrollRoutes.addPayout);
export const useUndoPayout = defineWrite(payrollRoutes.undoPayout);
