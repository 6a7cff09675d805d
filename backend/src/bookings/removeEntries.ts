import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { waitlistEntries } from "../db/tables/bookings";

// The outer query still sees the deleted rows, so it gives those who left and those who moved up.
const deleteEntries = preparedSql<{ clientId: string }>(sql`
  with removed as (
    delete from ${waitlistEntries} where ${isOneOf(waitlistEntries.id, arg("entryIds"))} returning session_id, seq
  )
  select distinct behind.client_id as "clientId"
  from removed join ${waitlistEntries} as behind on behind.session_id = removed.session_id and behind.seq >= removed.seq`);

/** Takes entries off their waitlists, and tells the sockets of everyone whose position changes. */
export async function removeEntries(tx: StudioTx, entryIds: string[]): Promise<void> {
  if (entryIds.length === 0) return;
  for (const { clientId } of await deleteEntries(tx.db, { entryIds })) {
    tx.emit({ type: "studio.changed", topics: ["bookings"] }, { clientIds: [clientId] });
  }
}
