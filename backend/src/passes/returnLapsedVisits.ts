import { sql, type SQL } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isUnmarkedBooking } from "../db/tables/bookings";
import { passes } from "../db/tables/passes";
import { obstacleInTerms } from "./cover";
import { loadVisits } from "./loadVisits";
import { settleVisits } from "./visits";

const takenAheadWhere = (condition: SQL) =>
  preparedSql<{ passId: string; bookingIds: string[] }>(sql`
    select pass_id as "passId", array_agg(id) as "bookingIds" from ${bookings}
    where pass_id is not null and ${isUnmarkedBooking} and (${condition})
    group by pass_id`);

const inSessions = takenAheadWhere(isOneOf(bookings.sessionId, arg("sessionIds")));
const byOrFromCard = takenAheadWhere(sql`
  client_id = ${arg("clientId")}
  or pass_id = any(array(select id from ${passes} where client_id = ${arg("clientId")}))`);

/**
 * Gives back each visit that staff took ahead, for a booking that its pass no longer covers.
 * Call it with the card or the sessions that have changed. A marked visit stays paid.
 */
export async function returnLapsedVisits(
  tx: StudioTx,
  changed: { clientId: string } | { sessionIds: string[] },
): Promise<void> {
  const takenAhead = "clientId" in changed ? byOrFromCard : inSessions;
  for (const { passId, bookingIds } of await takenAhead(tx.db, changed)) {
    const { visits, wallet } = await loadVisits(tx, bookingIds, passId);
    const lapsed = visits.filter((visit) => {
      const pass = wallet.find(visit.clientId, passId);
      return !pass || obstacleInTerms(pass, visit);
    });
    settleVisits(tx, { visits: lapsed, wallet }, null);
    tx.emit({ type: "studio.changed", topics: ["bookings", "passes"] }, { staff: "all" });
  }
}
