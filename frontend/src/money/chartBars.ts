import { periodRange, shiftPeriod } from "@studiolo/contract/money/periods";
import type { Revenue } from "@studiolo/contract/money/shapes";
import { addDays, calendarDay, eachDay, type Day, type DayRange } from "@studiolo/contract/time";

export interface Bar {
  date: Day;
  amount: number;
  /** The matching day of the previous period. */
  earlier: number;
  isInPeriod: boolean;
}

/** Bars that share a label and open together, as a month's single bars are too narrow for a thumb. */
export interface BarGroup {
  label: string;
  range: DayRange;
  bars: Bar[];
}

const daysPerMonthGroup = 7;

function dayNumbers({ from, to }: DayRange): string {
  return [...new Set([from, to])].map((day) => calendarDay(day).date()).join("–");
}

/** A week or a month stands over the one before it. A day stands after the six before it. */
export function chartBars({ period, date, days }: Revenue): BarGroup[] {
  const takings = new Map(days.map((day) => [day.date, day.amount]));
  const shown = period === "day" ? { from: addDays(date, -6), to: date } : periodRange(period, date);
  const earlierDays = period === "day" ? [] : eachDay(periodRange(period, shiftPeriod(period, date, -1)));
  const bars = eachDay(shown).map((day, index) => ({
    date: day,
    amount: takings.get(day) ?? 0,
    earlier: takings.get(earlierDays[index] ?? "") ?? 0,
    isInPeriod: period !== "day" || day === date,
  }));

  const size = period === "month" ? daysPerMonthGroup : 1;
  return Array.from({ length: Math.ceil(bars.length / size) }, (_, index) => {
    const members = bars.slice(index * size, (index + 1) * size);
    const from = addDays(shown.from, index * size);
    const range = { from, to: addDays(from, members.length - 1) };
    const label = period === "month" ? dayNumbers(range) : calendarDay(from).format("ddd");
    return { label, range, bars: members };
  });
}
