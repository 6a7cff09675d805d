import type { Instant } from "@studiolo/contract/time";

const minuteMs = 60_000;

/** A stretch of real time in minutes since 1970. It holds its start and not its end, so ends may touch. */
export interface Span {
  start: number;
  end: number;
}

export function minuteOf(instant: Instant): number {
  return Math.floor(Date.parse(instant) / minuteMs);
}

export function instantOf(minute: number): Instant {
  return new Date(minute * minuteMs).toISOString();
}

export function overlapsAny(spans: Span[], { start, end }: Span): boolean {
  return spans.some((span) => span.start < end && start < span.end);
}

/** What is left of `whole` around the `taken` spans, which may overlap and come in any order. */
export function subtractSpans(whole: Span, taken: Span[]): Span[] {
  const inside = taken.filter((span) => span.start < whole.end && whole.start < span.end);
  const left: Span[] = [];
  let start = whole.start;
  for (const span of inside.sort((one, other) => one.start - other.start)) {
    if (span.start === span.end) continue;
    if (span.start > start) left.push({ start, end: span.start });
    start = Math.max(start, span.end);
  }
  if (start < whole.end) left.push({ start, end: whole.end });
  return left;
}
