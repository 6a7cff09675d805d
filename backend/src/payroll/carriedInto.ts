import { monthsLater, type Month } from "@studiolo/contract/payroll/months";

export type ByMonth = Partial<Record<Month, number>>;

export interface Settlements {
  paid: ByMonth;
  /** Bonuses less deductions. */
  adjustments: ByMonth;
}

/**
 * What a person has been overpaid when `month` begins. Each month's earnings use up the overpayment before them.
 * `earnedIn` is asked only about months that could leave one.
 */
export function carriedInto(
  month: Month,
  { paid, adjustments }: Settlements,
  earnedIn: (month: Month) => number,
): number {
  const settled = Object.keys({ ...paid, ...adjustments }).sort();
  const nextSettled = (after: Month): Month | undefined => settled.find((other) => other > after);
  let carried = 0;
  let earlier = settled[0];
  while (earlier && earlier < month) {
    const toEarn = carried + (paid[earlier] ?? 0) - (adjustments[earlier] ?? 0);
    carried = toEarn > 0 ? Math.max(0, toEarn - earnedIn(earlier)) : 0;
    earlier = carried > 0 ? monthsLater(earlier, 1) : nextSettled(earlier);
  }
  return carried;
}
