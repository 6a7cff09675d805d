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

/** An entry made after its own notice time lasts until the start. */
export function waitlistExpiry(entry: { noticeHours: number; createdAt: Instant }, start: Instant): Instant {
  const noticeTime = addMinutes(start, -entry.noticeHours * 60);
  return entry.createdAt >= noticeTime ? start : noticeTime;
}
