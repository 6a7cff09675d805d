import { addMinutes, type Instant } from "../time";
import type { Session } from "./shapes";

export function hasEnded(
  { start, durationMin }: Pick<Session, "start" | "durationMin">,
  now: Instant,
): boolean {
  return addMinutes(start, durationMin) <= now;
}
