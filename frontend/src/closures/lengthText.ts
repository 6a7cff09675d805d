import { daysBetween, type DayRange } from "@studiolo/contract/time";
import { countText } from "@studiolo/contract/wording";

/** "3 days" */
export function lengthText({ from, to }: DayRange): string {
  return countText(daysBetween(from, to) + 1, "day");
}
