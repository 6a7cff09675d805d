import type { Repeat } from "@studiolo/contract/schedule/repeatDays";
import {
  addDays,
  addMonths,
  calendarDay,
  daysBetween,
  monthOf,
  type Day,
  type DayRange,
} from "@studiolo/contract/time";
import type { StoredSession } from "./storedSessions";

export type Dating = Pick<StoredSession, "date" | "movedFrom">;

export const seriesDay = ({ date, movedFrom }: Dating): Day => movedFrom ?? date;

function monthsBetween(from: Day, to: Day): number {
  return calendarDay(monthOf(to).from).diff(calendarDay(monthOf(from).from), "months");
}

/** The part of a move that fills whole days, weeks or months of the rule changes a session's place in its series. */
function addWholeRepeats(day: Day, { from, to }: DayRange, rule: Repeat["rule"]): Day {
  if (rule === "monthly") return addMonths(day, calendarDay(to).diff(calendarDay(from), "months"));
  const days = daysBetween(from, to);
  return addDays(day, rule === "daily" ? days : days - (days % 7));
}

/**
 * Where each session goes when `named` and those following move to `newDay`. Distances are taken between their days
 * in the series, so those that were moved apart fall back in step, and a pause stays.
 */
export function followingDay(
  named: StoredSession,
  newDay: Day,
  rule: Repeat["rule"],
): (session: StoredSession) => Dating {
  const from = addWholeRepeats(seriesDay(named), { from: seriesDay(named), to: named.date }, rule);
  return (session) => {
    const own = session.id === named.id ? from : seriesDay(session);
    const wasPostponedFromEarlier = own < from;
    if (wasPostponedFromEarlier) return session;
    const date =
      rule === "monthly"
        ? addMonths(newDay, monthsBetween(from, own))
        : addDays(newDay, daysBetween(from, own));
    return { date, movedFrom: addWholeRepeats(own, { from, to: newDay }, rule) };
  };
}
