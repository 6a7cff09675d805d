import { limits } from "@studiolo/contract/limits";
import { repeatDays, type Repeat } from "@studiolo/contract/schedule/repeatDays";
import { newSession } from "@studiolo/contract/schedule/shapes";
import type { Day, DayRange } from "@studiolo/contract/time";
import { countText, dateText, dayText } from "@studiolo/contract/wording";

const seriesDates = newSession.pick({ date: true, repeat: true });

/** How many sessions the form would make, and for a series a sentence on where they fall. */
export function seriesSummary(
  date: Day,
  repeat: Repeat | undefined,
  closures: DayRange[],
): { count: number; text?: string } {
  if (!repeat) return { count: 1 };
  if (!seriesDates.safeParse({ date, repeat }).success) return { count: 0 };

  const { days, capped } = repeatDays(date, repeat);
  const open = days.filter((day) => !closures.some(({ from, to }) => from <= day && day <= to));
  const [first, last] = [open[0], open.at(-1)];
  if (!first || !last) return { count: 0, text: "No open day of the repeat falls between these dates." };

  const closed = days.length - open.length;
  const sentences = [
    capped
      ? `A series holds at most ${limits.seriesLength}, so this one stops on ${dateText(last)}.`
      : `From ${dayText(first)} to ${dayText(last)}.`,
    closed > 0 && `It skips ${countText(closed, "closed day")}.`,
  ];
  return { count: open.length, text: sentences.filter(Boolean).join(" ") };
}
