import { dayText } from "../wording";
import type { FreeTime } from "./routes";

/** "Wed 3 Mar, 12:45" */
export function freeTimeText({ date, time }: Pick<FreeTime, "date" | "time">): string {
  return `${dayText(date)}, ${time}`;
}
