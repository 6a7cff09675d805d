import { addDays, addMonths, calendarDay, daysBetween, monthOf, type Day } from "@studiolo/contract/time";

interface InSeries {
  date: Day;
  movedFrom: Day | null;
}

export const seriesDay = ({ date, movedFrom }: InSeries): Day => movedFrom ?? date;

function monthsBetween(from: Day, to: Day): number {
  return calendarDay(monthOf(to).from).diff(calendarDay(monthOf(from).from), "months");
}

/**
 * Where a session goes when `named` and those following move to `newDay`. Distances are taken between the days
 * that the series gave them, so one that was moved on its own falls back in step.
 */
export function followingDay(session: InSeries, named: InSeries, newDay: Day, isMonthly: boolean): Day {
  const [from, own] = [seriesDay(named), seriesDay(session)];
  const wasPostponedFromEarlier = own < from;
  if (wasPostponedFromEarlier) return session.date;
  return isMonthly ? addMonths(newDay, monthsBetween(from, own)) : addDays(newDay, daysBetween(from, own));
}
