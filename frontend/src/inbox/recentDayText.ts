import { daysBetween, type Day } from "@studiolo/contract/time";
import { dateText, dayText } from "@studiolo/contract/wording";

const daysWithoutYear = 180;

/** "Today", "Yesterday", "Wed 3 Mar", and with the year once that could be in doubt. */
export function recentDayText(day: Day, today: Day): string {
  const daysAgo = daysBetween(day, today);
  return ["Today", "Yesterday"][daysAgo] ?? (daysAgo < daysWithoutYear ? dayText(day) : dateText(day));
}
