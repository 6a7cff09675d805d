import { dayText, rangeText } from "../wording";
import type { NewTimeOff } from "./routes";
import { wallRangeText } from "./wallRange";

/** "3 Mar – 9 Mar 2027", or "Wed 3 Mar, 14:00–16:00". */
export function timeOffText({ from, to, fromTime, toTime }: NewTimeOff): string {
  if (!fromTime && !toTime) return rangeText({ from, to });
  const times = { from: fromTime ?? "00:00", to: toTime ?? "24:00" };
  if (from === to) return `${dayText(from)}, ${wallRangeText(times)}`;
  return `${dayText(from)}, ${times.from} – ${dayText(to)}, ${times.to}`;
}
