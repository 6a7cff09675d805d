import type { Day, WallTime } from "../time";
import type { DaySlots } from "./routes";

/** The times of a day at which anyone is free, in order. */
export function timesOn(slots: DaySlots[], date: Day): WallTime[] {
  return [...new Set(slots.flatMap((day) => (day.date === date ? day.times : [])))].sort();
}
