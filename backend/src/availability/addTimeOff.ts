import type { NewTimeOff, TimeOffWithCover } from "@studiolo/contract/availability/routes";
import { found } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { timeOff } from "../db/tables/availability";
import { staff } from "../db/tables/studios";
import type { StaffActor } from "../platform/actor";
import { isPresentStaff } from "../staff/listStaff";
import { staffScope } from "../staff/staffScope";
import { timeOffWithCoverColumns } from "./timeOffColumns";

const insertTimeOff = preparedSql<TimeOffWithCover>(sql`
  insert into ${timeOff} (studio_id, staff_id, "from", "to", from_time, to_time, note)
  select studio_id, id, ${arg("from")}, ${arg("to")}, ${arg("fromTime")}, nullif(${arg("toTime")}, '00:00'), ${arg("note")}
  from ${staff} where ${isPresentStaff}
  returning ${timeOffWithCoverColumns}`);

/** Sessions in the time off stay scheduled until a manager arranges cover. */
export async function addTimeOff(
  tx: StudioTx,
  actor: StaffActor,
  { staffId, from, to, fromTime = null, toTime = null, note = "" }: NewTimeOff & { staffId: string },
): Promise<TimeOffWithCover> {
  const person = { studioId: tx.studio.id, staffId: staffScope(tx, actor, staffId) };
  const [added] = await insertTimeOff(tx.db, { ...person, from, to, fromTime, toTime, note, now: tx.now });
  return found(added, tx.words.trainer);
}
