import type { Day, Instant } from "@studiolo/contract/time";
import type { StudioContext } from "../db/studioContext";
import { ClockDay } from "./ClockDay";
import { freeSpans, isClosedOn, type Diary } from "./diary";
import { loadDiaries, type DiaryFilter } from "./loadDiaries";
import { minuteOf, overlapsAny, type Span } from "./spans";

/** Why someone is not free, the gravest first. A break counts as `off_hours`. */
export type Block = "session" | "cleanup" | "time_off" | "closed" | "off_hours";

interface WantedSpan {
  date: Day;
  start: Instant;
  endsAt: Instant;
  cleanupMin: number;
}

function blockOf(diary: Diary, wanted: Span & { day: ClockDay; cleanupMin: number }): Block | null {
  const { start, end, day, cleanupMin } = wanted;
  if (diary.busy.some((session) => session.start < end && start < session.cleanupStart)) return "session";
  if (overlapsAny(diary.busy, { start, end: end + cleanupMin })) return "cleanup";
  if (overlapsAny(diary.away, wanted)) return "time_off";
  if (isClosedOn(diary, day.date)) return "closed";
  return freeSpans(diary, day).some((free) => free.start <= start && end <= free.end) ? null : "off_hours";
}

/** For each present member of staff, what stands in the way of each span. Null where nothing does. */
export async function findBlocks(
  context: StudioContext,
  spans: WantedSpan[],
  options: Pick<DiaryFilter, "staffId" | "exceptSessionIds"> = {},
): Promise<{ staffId: string; blocks: (Block | null)[] }[]> {
  const dates = spans.map(({ date }) => date).sort();
  const range = { from: dates[0] ?? context.today, to: dates.at(-1) ?? context.today };
  const wanted = spans.map(({ date, start, endsAt, cleanupMin }) => ({
    day: new ClockDay(date, context.studio.timeZone),
    start: minuteOf(start),
    end: minuteOf(endsAt),
    cleanupMin,
  }));
  const lastEnd = spans
    .map(({ endsAt }) => endsAt)
    .sort()
    .at(-1);
  const diaries = await loadDiaries(context, { lastEnd, ...options, ...range });
  return diaries.map((diary) => ({
    staffId: diary.staffId,
    blocks: wanted.map((span) => blockOf(diary, span)),
  }));
}
