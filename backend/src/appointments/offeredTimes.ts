import { minuteOfDay } from "@studiolo/contract/availability/wallRange";
import type { Service } from "@studiolo/contract/services/routes";
import type { WallTime } from "@studiolo/contract/time";
import { wallTimeOf, type ClockDay } from "../availability/ClockDay";
import { workDay, type Diary } from "../availability/diary";

type Timing = Pick<Service, "durationMin" | "cleanupMin" | "stepMin">;

/**
 * The starts of one day, in steps from the person's opening time, that come after the real minute `after`.
 * The visit must end by closing. Its clean-up may run past closing, but into nothing else.
 */
export function offeredTimes(diary: Diary, day: ClockDay, timing: Timing, after: number): WallTime[] {
  const work = workDay(diary, day);
  if (!work) return [];
  const { durationMin, cleanupMin, stepMin } = timing;
  const fits = (start: number): boolean =>
    work.gaps.some((gap) => gap.start <= start && start + durationMin + cleanupMin <= gap.end);

  const times: WallTime[] = [];
  for (let wallMinute = minuteOfDay(work.opening); ; wallMinute += stepMin) {
    const start = day.realMinute(wallMinute);
    if (start + durationMin > work.closing) return times;
    const isSkippedByClock = day.wallMinute(start) !== wallMinute;
    if (start > after && !isSkippedByClock && fits(start)) times.push(wallTimeOf(wallMinute));
  }
}
