import type { NewTimeOff, TimeOffWithCover } from "@studiolo/contract/availability/routes";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { timeOff } from "../db/tables/availability";
import type { StaffActor } from "../platform/actor";
import { findStaffInScope } from "../staff/staffScope";
import { listTimeOff } from "./listTimeOff";

/** Sessions in the time off stay scheduled until a manager arranges cover. */
export async function addTimeOff(
  tx: StudioTx,
  actor: StaffActor,
  { staffId, from, to, fromTime, toTime, note }: NewTimeOff & { staffId: string },
): Promise<TimeOffWithCover> {
  await findStaffInScope(tx, actor, staffId);
  const stretch = { from, to, fromTime, toTime: toTime === "00:00" ? null : toTime };
  const added = only(
    await tx.db
      .insert(timeOff)
      .values({ studioId: tx.studio.id, staffId, note, ...stretch })
      .returning({ id: timeOff.id }),
  );
  const entries = await listTimeOff(tx, staffId, to);
  return only(entries.filter(({ id }) => id === added.id));
}
