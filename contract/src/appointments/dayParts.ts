import type { WallTime } from "../time";

export const dayParts = [
  { title: "Morning", from: "00:00", to: "12:00" },
  { title: "Afternoon", from: "12:00", to: "17:00" },
  { title: "Evening", from: "17:00", to: "24:00" },
];

/** Leaves out the parts of the day that have no time. */
export function byDayPart(times: WallTime[]): { title: string; starts: WallTime[] }[] {
  return dayParts
    .map(({ title, from, to }) => ({ title, starts: times.filter((time) => from <= time && time < to) }))
    .filter(({ starts }) => starts.length > 0);
}
