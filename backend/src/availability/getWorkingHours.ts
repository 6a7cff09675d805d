import type { WorkingHours } from "@studiolo/contract/availability/routes";
import { usualWeek, type WorkingDay } from "@studiolo/contract/availability/workingWeek";
import { found } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { timeOff, workingHours } from "../db/tables/availability";
import { staff } from "../db/tables/studios";
import type { StaffActor } from "../platform/actor";
import { isPresentStaff } from "../staff/listStaff";
import { staffScope } from "../staff/staffScope";
import { timeOffWithCoverColumns } from "./timeOffColumns";

const comingTimeOff = sql`
  select ${timeOffWithCoverColumns} from ${timeOff}
  where ${timeOff.staffId} = ${staff.id} and ${timeOff.to} >= ${arg("today")}
  order by ${timeOff.from}, ${timeOff.fromTime} nulls first`;

const selectHours = preparedSql<{ week: WorkingDay[] | null; entries: WorkingHours["timeOff"] | null }>(sql`
  select ${workingHours.week}, (select json_agg(entry) from (${comingTimeOff}) as entry) as entries
  from ${staff} left join ${workingHours} on ${workingHours.staffId} = ${staff.id}
  where ${isPresentStaff}`);

export async function getWorkingHours(
  context: StudioContext,
  actor: StaffActor,
  { staffId }: { staffId: string },
): Promise<WorkingHours> {
  const { db, studio, words, today, now } = context;
  const values = { studioId: studio.id, staffId: staffScope(context, actor, staffId), today, now };
  const [row] = await selectHours(db, values);
  const { week, entries } = found(row, words.trainer);
  return { staffId, week: week ?? usualWeek, timeOff: entries ?? [] };
}
