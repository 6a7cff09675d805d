import type { WorkingHours } from "@studiolo/contract/availability/routes";
import type { StudioTx } from "../db/studioTransaction";
import { workingHours } from "../db/tables/availability";
import type { StaffActor } from "../platform/actor";
import { getWorkingHours } from "./getWorkingHours";

/** Hours only decide what is offered. What is already booked outside them stays. */
export async function setWorkingHours(
  tx: StudioTx,
  actor: StaffActor,
  { staffId, week }: Pick<WorkingHours, "staffId" | "week">,
): Promise<WorkingHours> {
  const before = await getWorkingHours(tx, actor, { staffId });
  await tx.db
    .insert(workingHours)
    .values({ studioId: tx.studio.id, staffId, week })
    .onConflictDoUpdate({ target: workingHours.staffId, set: { week } });
  return { ...before, week };
}
