import { found } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { timeOff } from "../db/tables/availability";

export async function removeTimeOff(tx: StudioTx, timeOffId: string): Promise<void> {
  const [removed] = await tx.db
    .delete(timeOff)
    .where(and(eq(timeOff.id, timeOffId), eq(timeOff.studioId, tx.studio.id)))
    .returning({ id: timeOff.id });
  found(removed, "time off");
}
