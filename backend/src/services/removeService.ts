import { eq, sql, type SQL } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { passes, passTypes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import { findService } from "./findService";

const limitedToIt = (table: typeof passes | typeof passTypes): SQL => sql`
  select from ${table}
  where studio_id = ${arg("studioId")} and service_ids <> '{}' and ${arg("serviceId")} = any(service_ids)`;

const countUses = preparedSql<{ count: number }>(sql`
  select count(*) from (
    select from ${sessions} where service_id = ${arg("serviceId")}
    union all ${limitedToIt(passTypes)} union all ${limitedToIt(passes)}
  ) as uses`);

/** A service that has been used is archived, never deleted. */
export async function removeService(tx: StudioTx, serviceId: string): Promise<{ archived: boolean }> {
  await findService(tx, serviceId);
  const archived = only(await countUses(tx.db, { studioId: tx.studio.id, serviceId })).count > 0;
  if (archived) await tx.db.update(services).set({ archived }).where(eq(services.id, serviceId));
  else await tx.db.delete(services).where(eq(services.id, serviceId));
  return { archived };
}
