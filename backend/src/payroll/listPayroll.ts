import type { Month } from "@studiolo/contract/payroll/months";
import type { MonthPay } from "@studiolo/contract/payroll/shapes";
import type { StudioContext } from "../db/studioContext";
import { countPay } from "./countPay";

/** Former staff stay on the payroll of each month in which they worked, were paid, or have a balance. */
export async function listPayroll(
  context: StudioContext,
  month: Month,
  onlyStaffId: string | null = null,
): Promise<MonthPay[]> {
  const everyone = (await countPay(context, month, onlyStaffId)).map(({ pay }) => pay);
  return everyone.filter((pay) => !pay.isRemoved || pay.shifts || pay.total || pay.paid || pay.balance);
}
