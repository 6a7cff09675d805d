import { sql } from "drizzle-orm";
import { arg, namedStatement } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { paymentShares } from "../db/tables/money";

const moveShares = namedStatement(sql`
  with moved as (
    update ${paymentShares} set booking_id = ${arg("toId")}, waived = 0 where booking_id = ${arg("fromId")}
  ), emptied as (
    update ${bookings} set paid = 0, waived = 0 where id = ${arg("fromId")} and paid + waived > 0
  )
  update ${bookings} as target set paid = target.paid + source.paid
  from ${bookings} as source
  where target.id = ${arg("toId")} and source.id = ${arg("fromId")} and source.paid > 0`);

/**
 * Moves what was paid to another booking of the same card. Anything above its price shows as "to refund".
 * What a refund forgave belonged to the old visit, and ends with it.
 */
export function carryPayment(tx: StudioTx, fromId: string, toId: string): void {
  tx.send(moveShares({ fromId, toId }));
}
