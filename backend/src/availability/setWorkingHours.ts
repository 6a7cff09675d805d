import type { WorkingHours } from "@studiolo/contract/availability/routes";
import { arg, prepared } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { workingHours } from "../db/tables/availability";
import type { StaffActor } from "../platform/actor";
import { getWorkingHours } from "./getWorkingHours";

const saveWeek = prepared((db) =>
  db
    .insert(workingHours)
    .values({ studioId: arg("studioId"), staffId: arg("staffId"), week: arg("week") })
    .onConflictDoUpdate({ target: workingHours.staffId, set: { week: arg("week") } }),
);

/** Hours only decide what is offered. What is already booked outside them stays. */
export async function setWorkingHours(
  tx: StudioTx,
  actor: StaffActor,
  { staffId, week }: Pick<WorkingHours, "staffId" | "week">,
): Promise<WorkingHours> {
  const before = await getWorkingHours(tx, actor, { staffId });
  await saveWeek(tx.db).execute({ studioId: tx.studio.id, staffId, week: JSON.stringify(week) });
  return { ...before, week };
}
