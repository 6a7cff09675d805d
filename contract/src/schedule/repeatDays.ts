import { limits } from "../limits";
import { addDays, addMonths, weekdayOf, type Day } from "../time";

export const repeatRules = ["daily", "weekdays", "monthly"] as const;

export interface Repeat {
  rule: (typeof repeatRules)[number];
  weekdays?: number[];
  until: Day;
}

/** The days of a series, and whether the cap cut it short. Without a repeat, the first day alone. */
export function repeatDays(first: Day, repeat?: Repeat): { days: Day[]; capped: boolean } {
  if (!repeat) return { days: [first], capped: false };
  // Each day is counted from the first, so that the 31st returns after a short month.
  const advance = repeat.rule === "monthly" ? addMonths : addDays;
  const days: Day[] = [];
  for (let step = 0; advance(first, step) <= repeat.until; step++) {
    const day = advance(first, step);
    if (repeat.rule === "weekdays" && !repeat.weekdays?.includes(weekdayOf(day))) continue;
    if (days.length === limits.seriesLength) return { days, capped: true };
    days.push(day);
  }
  return { days, capped: false };
}
