import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { arg, namedStatement } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { waitlistEntries } from "../db/tables/bookings";
import { emitInSql } from "../platform/realtime/broadcast";

/** Has the card's holder fetch their waitlists again. Needs the value `studioId`. */
export function refreshWaiter(clientId: SQLWrapper): SQL {
  return emitInSql(
    "studio.changed",
    { topics: sql`array['bookings']` },
    { clientIds: sql`array[${clientId}]` },
  );
}

// The outer query still sees the deleted rows, so it finds those who left and those who moved up.
const deleteEntries = namedStatement(sql`
  with removed as (
    delete from ${waitlistEntries} where ${isOneOf(waitlistEntries.id, arg("entryIds"))} returning session_id, seq
  )
  select count(${refreshWaiter(sql`behind.client_id`)})
  from (select session_id, min(seq) as seq from removed group by session_id) as foremost
  join ${waitlistEntries} as behind on behind.session_id = foremost.session_id and behind.seq >= foremost.seq`);

/** Takes entries off their waitlists, and tells the sockets of everyone whose position changes. */
export function removeEntries(tx: StudioTx, entryIds: string[]): void {
  if (entryIds.length > 0) tx.send(deleteEntries({ entryIds, studioId: tx.studio.id }));
}
