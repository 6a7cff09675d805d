import type { TimeOff } from "@studiolo/contract/availability/routes";
import { minuteOfDay } from "@studiolo/contract/availability/wallRange";
import { usualWeek, type WorkingDay } from "@studiolo/contract/availability/workingWeek";
import { limits } from "@studiolo/contract/limits";
import { addMinutes, toInstant, type DayRange, type Instant } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { timeOff, workingHours } from "../db/tables/availability";
import { closures, sessions } from "../db/tables/schedule";
import { services, staff } from "../db/tables/studios";
import { isPresentStaff } from "../staff/listStaff";
import { ClockDay } from "./ClockDay";
import type { Diary } from "./diary";
import { timeOffColumns } from "./timeOffColumns";

export interface DiaryRow {
  staffId: string;
  week: WorkingDay[] | null;
  sessions: [start: number, durationMin: number, cleanupMin: number][] | null;
  timeOff: TimeOff[] | null;
  closures: DayRange[] | null;
}

export interface DiaryFilter extends DayRange {
  staffId?: string | null;
  exceptSessionIds?: string[];
  /** When the last wanted time ends, if that may be after the last day. */
  lastEnd?: Instant;
}

// The longest session with its clean-up reaches two days on, whether it is booked already or only wanted.
const sessionsAround = sql`
  select json_agg(json_build_array(
    date_part('epoch', ${sessions.start})::bigint / 60, ${sessions.durationMin}, ${services.cleanupMin}
  ))
  from ${sessions}
  join ${services} on ${services.id} = ${sessions.serviceId} and ${services.studioId} = ${arg("studioId")}
  where ${sessions.trainerId} = ${staff.id}
    and ${sessions.date} between ${arg("from")}::date - 2 and ${arg("to")}::date + 2
    and ${sessions.endsAt} > ${arg("since")} and ${sessions.start} < ${arg("until")}
    and ${sessions.status} <> 'cancelled'
    and not ${isOneOf(sessions.id, arg("exceptSessionIds"))}`;

const timeOffAround = sql`
  select json_agg(entry order by "from", "fromTime" nulls first) from (
    select ${timeOffColumns} from ${timeOff}
    where ${timeOff.staffId} = ${staff.id}
      and ${timeOff.to} >= ${arg("from")} and ${timeOff.from} <= ${arg("to")}::date + 2
  ) as entry`;

const closuresWithin = sql`
  select json_agg(json_build_object('from', ${closures.from}, 'to', ${closures.to})) from ${closures}
  where ${closures.studioId} = ${arg("studioId")}
    and ${closures.to} >= ${arg("from")} and ${closures.from} <= ${arg("to")}`;

/** Selects a `DiaryRow` for each present member of staff. Its values come from `diaryValues`. */
export const diaryRows = sql`
  select ${staff.id} as "staffId", ${workingHours.week},
    (${sessionsAround}) as sessions, (${timeOffAround}) as "timeOff", (${closuresWithin}) as closures
  from ${staff} left join ${workingHours} on ${workingHours.staffId} = ${staff.id}
  where ${isPresentStaff}
  order by ${staff.seq}`;

export function diaryValues({ studio }: StudioContext, filter: DiaryFilter): Record<string, unknown> {
  const { from, to, staffId = null, exceptSessionIds = [] } = filter;
  const lastEnd = filter.lastEnd ?? toInstant(to, "24:00", studio.timeZone);
  const since = addMinutes(toInstant(from, "00:00", studio.timeZone), -limits.longestCleanupMin);
  const until = addMinutes(lastEnd, limits.longestCleanupMin);
  return { studioId: studio.id, from, to, since, until, staffId, exceptSessionIds };
}

export function toDiary(row: DiaryRow, timeZone: string): Diary {
  const busy = (row.sessions ?? []).map(([start, durationMin, cleanupMin]) => ({
    start,
    end: start + durationMin + cleanupMin,
    cleanupStart: start + durationMin,
  }));
  const away = (row.timeOff ?? []).map((entry) => ({
    start: new ClockDay(entry.from, timeZone).realMinute(minuteOfDay(entry.fromTime ?? "00:00")),
    end: new ClockDay(entry.to, timeZone).realMinute(minuteOfDay(entry.toTime ?? "24:00")),
    entry,
  }));
  return { staffId: row.staffId, week: row.week ?? usualWeek, busy, away, closures: row.closures ?? [] };
}

const selectDiaries = preparedSql<DiaryRow>(diaryRows);

export async function loadDiaries(context: StudioContext, filter: DiaryFilter): Promise<Diary[]> {
  const rows = await selectDiaries(context.db, diaryValues(context, filter));
  return rows.map((row) => toDiary(row, context.studio.timeZone));
}
