import { sql } from "drizzle-orm";
import { cancelBookings } from "../bookings/cancelBookings";
import { arg, preparedSql } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isActiveBooking, waitlistEntries } from "../db/tables/bookings";
import { carryPayment } from "../money/carryPayment";
import type { StaffActor } from "../platform/actor";

const eitherCard = sql`any(${arg("cardIds")}::uuid[])`;

const closeDoubledEntries = preparedSql(sql`
  delete from ${waitlistEntries} as entry
  where client_id = ${eitherCard} and (
    exists (select from ${bookings} where session_id = entry.session_id and client_id = ${eitherCard} and ${isActiveBooking})
    or exists (select from ${waitlistEntries} where session_id = entry.session_id and client_id = ${eitherCard} and seq < entry.seq)
  )`);

/** Of two bookings in one session, the one that has come further stays, and then the one that is paid for. */
const doubledBookings = preparedSql<{ ids: [kept: string, dropped: string]; paid: number }>(sql`
  select sum(paid) as paid, array_agg(id order by
    array_position(array['attended', 'noshow', 'confirmed', 'pending'], status), pass_id is null, paid desc, seq
  ) as ids
  from ${bookings}
  where client_id = ${eitherCard} and ${isActiveBooking}
  group by session_id
  having count(*) > 1`);

/** Leaves two cards with at most one booking or waitlist entry between them in each session. */
export async function settleDoubles(tx: StudioTx, actor: StaffActor, cardIds: string[]): Promise<void> {
  await closeDoubledEntries(tx.db, { cardIds });
  const doubles = await doubledBookings(tx.db, { cardIds });
  if (doubles.length === 0) return;
  const droppedIds = [];
  for (const { ids, paid } of doubles) {
    const [keptId, droppedId] = ids;
    if (paid > 0) await carryPayment(tx, droppedId, keptId);
    droppedIds.push(droppedId);
  }
  await cancelBookings(tx, actor, droppedIds);
}
