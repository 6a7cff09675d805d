import { addDays, addMonths, monthOf, weekOf, type Day, type DayRange } from "../time";

export const periods = ["day", "week", "month"] as const;
export type Period = (typeof periods)[number];

export function periodRange(period: Period, date: Day): DayRange {
  if (period === "day") return { from: date, to: date };
  return period === "week" ? weekOf(date) : monthOf(date);
}

/** The matching day of the period that lies `steps` later. */
export function shiftPeriod(period: Period, date: Day, steps: number): Day {
  if (period === "month") return addMonths(date, steps);
  return addDays(date, period === "week" ? steps * 7 : steps);
}
