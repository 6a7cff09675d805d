import { and, arrayContains, eq } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { passes, passTypes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import { findService } from "./findService";

async function isUsed({ db, studio }: StudioTx, serviceId: string): Promise<boolean> {
  const limitedToIt = (table: typeof passes | typeof passTypes) =>
    db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.studioId, studio.id), arrayContains(table.serviceIds, [serviceId])));
  const uses = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.studioId, studio.id), eq(sessions.serviceId, serviceId)))
    .unionAll(limitedToIt(passTypes))
    .unionAll(limitedToIt(passes))
    .limit(1);
  return uses.length > 0;
}

/** A service that has been used is archived, never deleted. */
export async function removeService(tx: StudioTx, serviceId: string): Promise<{ archived: boolean }> {
  await findService(tx, serviceId);
  const archived = await isUsed(tx, serviceId);
  if (archived) await tx.db.update(services).set({ archived }).where(eq(services.id, serviceId));
  else await tx.db.delete(services).where(eq(services.id, serviceId));
  return { archived };
}
