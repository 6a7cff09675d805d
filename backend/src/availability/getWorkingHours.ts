import type { WorkingHours } from "@studiolo/contract/availability/routes";
import { usualWeek } from "@studiolo/contract/availability/workingWeek";
import { eq } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { workingHours } from "../db/tables/availability";
import type { StaffActor } from "../platform/actor";
import { findStaffInScope } from "../staff/staffScope";
import { listTimeOff } from "./listTimeOff";

const editedWeek = prepared((db) =>
  db
    .select({ week: workingHours.week })
    .from(workingHours)
    .where(eq(workingHours.staffId, arg("staffId"))),
);

export async function getWorkingHours(
  context: StudioContext,
  actor: StaffActor,
  { staffId }: { staffId: string },
): Promise<WorkingHours> {
  await findStaffInScope(context, actor, staffId);
  const [edited] = await editedWeek(context.db).execute({ staffId });
  const timeOff = await listTimeOff(context, staffId, context.today);
  return { staffId, week: edited?.week ?? usualWeek, timeOff };
}
