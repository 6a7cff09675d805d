import { sql } from "drizzle-orm";
import { arg, namedStatement } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isUnmarkedBooking } from "../db/tables/bookings";
import { payments, paymentShares } from "../db/tables/money";
import { sessions } from "../db/tables/schedule";

const dropWaivers = namedStatement(sql`
  with early as (
    select share.seq, share.booking_id, share.waived
    from ${bookings}
    join ${sessions} on ${sessions.id} = ${bookings.sessionId}
    join ${paymentShares} as share on share.booking_id = ${bookings.id}
    join ${payments} on ${payments.id} = share.payment_id
    where ${isOneOf(bookings.sessionId, arg("sessionIds"))} and ${isUnmarkedBooking} and ${bookings.waived} > 0
      and ${payments.voidedAt} is null and ${payments.at} < ${sessions.start}
  ), dropped as (
    update ${paymentShares} set waived = 0 where seq = any(array(select seq from early))
  )
  update ${bookings} set waived = waived - (select sum(early.waived) from early where booking_id = ${bookings.id})
  where id = any(array(select booking_id from early))`);

/** Makes the sessions' unmarked bookings payable again, as far as they were refunded before the start. */
export function dropEarlyWaivers(tx: StudioTx, sessionIds: string[]): void {
  if (sessionIds.length > 0) tx.send(dropWaivers({ sessionIds }));
}
