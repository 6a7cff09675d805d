import { z } from "zod";
import type { WallTime } from "../time";
import { wallTime } from "../values";

export const minutesPerDay = 24 * 60;

/** "10:30" is minute 630. */
export function minuteOfDay(time: WallTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** As an end, "00:00" is the midnight that closes the day. */
export function endMinuteOfDay(time: WallTime): number {
  return minuteOfDay(time) || minutesPerDay;
}

export const wallRange = z
  .object({ from: wallTime, to: wallTime })
  .refine(({ from, to }) => minuteOfDay(from) < endMinuteOfDay(to), {
    path: ["to"],
    error: "The end must be after the start",
  });
export type WallRange = z.infer<typeof wallRange>;

/** "10:00–18:00" */
export function wallRangeText({ from, to }: WallRange): string {
  return `${from}–${to}`;
}
