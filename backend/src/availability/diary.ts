import type { TimeOff } from "@studiolo/contract/availability/routes";
import { minutesPerDay } from "@studiolo/contract/availability/wallRange";
import type { WorkingDay } from "@studiolo/contract/availability/workingWeek";
import { holdsDay } from "@studiolo/contract/passes/terms";
import type { Day, DayRange, WallTime } from "@studiolo/contract/time";
import type { ClockDay } from "./ClockDay";
import { subtractSpans, type Span } from "./spans";

/** A session and its clean-up. The session itself stops at `cleanupStart`. */
interface BusySpan extends Span {
  cleanupStart: number;
}

/** All that decides when one person is free, in and around a range of days. */
export interface Diary {
  staffId: string;
  week: WorkingDay[];
  busy: BusySpan[];
  away: (Span & { entry: TimeOff })[];
  closures: DayRange[];
}

interface WorkDay {
  opening: WallTime;
  /** The real minute at which the hours end. */
  closing: number;
  /** Between sessions with their clean-up, breaks and time off. The last gap may run on past closing. */
  gaps: Span[];
}

export function isClosedOn({ closures }: Diary, date: Day): boolean {
  return closures.some((closure) => holdsDay(closure, date));
}

/** Null on a day off, and while the studio is closed. */
export function workDay(diary: Diary, day: ClockDay): WorkDay | null {
  const planned = diary.week.find(({ weekday }) => weekday === day.weekday);
  if (!planned || isClosedOn(diary, day.date)) return null;
  const hours = day.span(planned);
  const breaks = planned.breaks.map((pause) => day.span(pause));
  const untilNextDay = { start: hours.start, end: hours.end + minutesPerDay };
  const gaps = subtractSpans(untilNextDay, breaks.concat(diary.busy, diary.away));
  return { opening: planned.from, closing: hours.end, gaps: gaps.filter((gap) => gap.start < hours.end) };
}

/** Working hours less sessions with their clean-up time, breaks, time off and closures. */
export function freeSpans(diary: Diary, day: ClockDay): Span[] {
  const work = workDay(diary, day);
  return work?.gaps.map(({ start, end }) => ({ start, end: Math.min(end, work.closing) })) ?? [];
}
