import type { FreeDay, TeamFreeTime } from "@studiolo/contract/availability/routes";
import { found } from "@studiolo/contract/Refusal";
import type { DayRange } from "@studiolo/contract/time";
import type { StudioContext } from "../db/studioContext";
import type { StaffActor } from "../platform/actor";
import { staffScope } from "../staff/staffScope";
import { clockDays, wallTimeOf, type ClockDay } from "./ClockDay";
import { freeSpans, isClosedOn, type Diary } from "./diary";
import { loadDiaries } from "./loadDiaries";

function freeDay(diary: Diary, day: ClockDay): FreeDay {
  const ranges = freeSpans(diary, day).map(({ start, end }) => ({
    from: wallTimeOf(day.wallMinute(start)),
    to: wallTimeOf(day.wallMinute(end)),
  }));
  // A short gap across the autumn change ends, by the clock, before it starts.
  return { trainerId: diary.staffId, date: day.date, free: ranges.filter(({ from, to }) => from < to) };
}

export async function listFreeTime(
  context: StudioContext,
  actor: StaffActor,
  { from, to, trainerId }: DayRange & { trainerId?: string },
): Promise<TeamFreeTime> {
  const diaries = await loadDiaries(context, { from, to, staffId: staffScope(context, actor, trainerId) });
  const anyDiary = found(diaries[0], context.words.trainer);
  const days = clockDays({ from, to }, context.studio.timeZone);
  const freeDays = days.flatMap((day) => diaries.map((diary) => freeDay(diary, day)));
  const timeOff = diaries.flatMap(({ away }) => away.map(({ entry }) => entry));
  return {
    items: freeDays.filter(({ free }) => free.length > 0),
    closedDays: days.map(({ date }) => date).filter((date) => isClosedOn(anyDiary, date)),
    timeOff: timeOff.filter((entry) => entry.from <= to),
  };
}
