import {
  endMinuteOfDay,
  minuteOfDay,
  minutesPerDay,
  type WallRange,
} from "@studiolo/contract/availability/wallRange";
import { weekdayOf, type Day, type DayRange, type WallTime } from "@studiolo/contract/time";
import moment from "moment-timezone";
import { instantOf, minuteOf, type Span } from "./spans";

// Spelled once, as a month of slots holds thousands of times.
const wallTimes = Array.from({ length: minutesPerDay }, (_, minute) => instantOf(minute).slice(11, 16));

export function wallTimeOf(wallMinute: number): WallTime {
  return wallTimes[wallMinute] ?? "24:00";
}

/** One day on a studio's wall clock. It turns the clock's minutes into real ones and back, by arithmetic alone. */
export class ClockDay {
  readonly date: Day;
  readonly weekday: number;
  /** The real minute of the day's 00:00 under the offset before, and after, the zone's next change. */
  private readonly midnightBefore: number;
  private readonly midnightAfter: number;
  private readonly change: number;

  constructor(date: Day, timeZone: string) {
    const { untils = [], offsets = [] } = moment.tz.zone(timeZone) ?? {};
    const utcMidnight = minuteOf(date);
    const dayBefore = (utcMidnight - minutesPerDay) * 60_000;
    const period = untils.findIndex((until) => until > dayBefore);
    const [before = 0, after = before] = offsets.slice(period, period + 2);
    this.date = date;
    this.weekday = weekdayOf(date);
    this.midnightBefore = utcMidnight + before;
    this.midnightAfter = utcMidnight + after;
    this.change = (untils[period] ?? Infinity) / 60_000;
  }

  /** The first real minute at which the clock shows this time or a later one. */
  realMinute(wallMinute: number): number {
    const unchanged = this.midnightBefore + wallMinute;
    return unchanged < this.change ? unchanged : Math.max(this.change, this.midnightAfter + wallMinute);
  }

  wallMinute(realMinute: number): number {
    return realMinute - (realMinute < this.change ? this.midnightBefore : this.midnightAfter);
  }

  span({ from, to }: WallRange): Span {
    return { start: this.realMinute(minuteOfDay(from)), end: this.realMinute(endMinuteOfDay(to)) };
  }
}

export function clockDays({ from, to }: DayRange, timeZone: string): ClockDay[] {
  const days: ClockDay[] = [];
  for (let midnight = minuteOf(from); midnight <= minuteOf(to); midnight += minutesPerDay) {
    days.push(new ClockDay(instantOf(midnight).slice(0, 10), timeZone));
  }
  return days;
}
