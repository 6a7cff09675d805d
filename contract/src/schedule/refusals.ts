import { refusalRule } from "../refusalRule";
import type { Day } from "../time";
import { dayText } from "../wording";

const namedDates = 5;

function datesText(dates: Day[]): string {
  const named = dates.slice(0, namedDates).map(dayText).join(", ");
  return dates.length > namedDates ? `${named} and ${dates.length - namedDates} more` : named;
}

export const scheduleRefusals = {
  trainer_clash: refusalRule<{ dates: Day[] }>(
    409,
    ({ dates }, words) =>
      `This ${words.trainer} already has ${words.aSession} at that time on ${datesText(dates)}.`,
  ),
};
