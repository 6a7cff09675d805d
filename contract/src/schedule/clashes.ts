import type { Day } from "../time";
import type { Words } from "../vocabulary";
import { dayText } from "../wording";

export interface Clash {
  date: Day;
  reason: "session" | "cleanup" | "time_off" | "closed" | "removed";
}

const namedDates = 5;

function datesText(dates: Day[]): string {
  const named = dates.slice(0, namedDates).map(dayText).join(", ");
  return dates.length > namedDates ? `${named} and ${dates.length - namedDates} more` : named;
}

export function clashReasonText(reason: Clash["reason"], words: Words): string {
  return {
    session: `This ${words.trainer} already has ${words.aSession} at that time`,
    cleanup: "There is too little time left for clean-up",
    time_off: `This ${words.trainer} has time off`,
    closed: "The studio is closed",
    removed: `The ${words.trainer} has left the team, so someone else is needed`,
  }[reason];
}

/** One sentence for each reason, with its dates. */
export function clashesText(clashes: Clash[], words: Words): string {
  const reasons = [...new Set(clashes.map(({ reason }) => reason))];
  const sentences = reasons.map((reason) => {
    const dates = clashes.filter((clash) => clash.reason === reason).map(({ date }) => date);
    return `${clashReasonText(reason, words)} on ${datesText(dates)}.`;
  });
  return sentences.join(" ");
}
