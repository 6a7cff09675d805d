import type { Role } from "../route";
import { addMinutes, type Instant } from "../time";

const usualNoticeHours = 2;

export function cancelDeadline(start: Instant, cancelHours: number): Instant {
  return addMinutes(start, -cancelHours * 60);
}

/** The deadline itself is already too late. */
export function isBeforeCancelDeadline(start: Instant, cancelHours: number, now: Instant): boolean {
  return now < cancelDeadline(start, cancelHours);
}

export function defaultNoticeHours(cancelHours: number): number {
  return Math.min(usualNoticeHours, cancelHours);
}

/** "Add a place and book": a manager always, the session's trainer once it has started. */
export function mayAddPlace(role: Role, start: Instant, now: Instant): boolean {
  return role === "manager" || (role === "trainer" && start <= now);
}
