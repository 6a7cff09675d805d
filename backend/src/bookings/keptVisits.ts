import type { Booking } from "@studiolo/contract/bookings/routes";
import { sql } from "drizzle-orm";
import { arg, namedStatement, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isActiveBooking } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";
import { carryPayment } from "../money/carryPayment";
import { moveUsedVisit } from "../passes/carryPass";
import { paysInMoney } from "../passes/coverSql";
import { returnVisits, type UsedPasses } from "../passes/visits";

interface Handover {
  fromId: string;
  toId: string;
  /** Null where the other booking is paid for in its own way. */
  passId: string | null;
}

// An appointment that is booked again has a new session. After a merge the other booking may be a kept one too.
const handovers = preparedSql<Handover>(sql`
  select distinct on (kept.id) kept.id as "fromId", ${bookings.id} as "toId",
    case when ${bookings.passId} is null and not ${paysInMoney} then kept.pass_id end as "passId"
  from ${bookings} as kept
  join ${sessions} as missed on missed.id = kept.session_id
  join ${sessions} as same on (same.studio_id, same.date, same.start) = (missed.studio_id, missed.date, missed.start)
    and (same.id = missed.id or (missed.is_appointment and same.is_appointment and same.service_id = missed.service_id))
  join ${bookings} on ${bookings.sessionId} = same.id and ${bookings.clientId} = kept.client_id
  where kept.client_id = ${arg("clientId")} and kept.visit_kept
    and (${isActiveBooking} or (${bookings.visitKept} and ${bookings.seq} < kept.seq))
  order by kept.id, ${bookings.visitKept}, ${bookings.seq}`);

const stopKeeping = namedStatement(
  sql`update ${bookings} set visit_kept = false where id = ${arg("fromId")}`,
);

/** A card pays for a session once: what the studio kept goes to the card's other booking in it. */
export async function handOverKeptVisits(tx: StudioTx, clientId: string): Promise<UsedPasses> {
  const used: UsedPasses = new Map();
  for (const { fromId, toId, passId } of await handovers(tx.db, { clientId })) {
    tx.send(stopKeeping({ fromId }));
    carryPayment(tx, fromId, toId);
    if (passId && !used.has(toId)) {
      moveUsedVisit(tx, { clientId, passId, fromId, toId });
      used.set(toId, passId);
    } else {
      await returnVisits(tx, [fromId]);
    }
    tx.emit({ type: "studio.changed", topics: ["passes", "money"] }, { staff: "all" });
  }
  return used;
}

/** One card's new bookings, once they have taken that over. Needed only where a session `hasKeptVisits`. */
export async function withKeptVisits(tx: StudioTx, booked: Booking[]): Promise<Booking[]> {
  const used = await handOverKeptVisits(tx, only(booked).clientId);
  return booked.map((booking) => ({ ...booking, passId: used.get(booking.id) ?? booking.passId }));
}
