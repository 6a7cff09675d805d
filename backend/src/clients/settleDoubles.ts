import { sql } from "drizzle-orm";
import { cancelBookings } from "../bookings/cancelBookings";
import { findBookings } from "../bookings/findBooking";
import { arg, preparedSql } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { bookings, isActiveBooking, isUnmarkedBooking, waitlistEntries } from "../db/tables/bookings";
import { carryPayment } from "../money/carryPayment";
import { waitsForVisit } from "../passes/bills";
import type { PassToCarry } from "../passes/carryPass";
import type { StaffActor } from "../platform/actor";

interface DoubledBooking {
  ids: [kept: string, dropped: string];
  paid: number;
  /** Set where just one of the two has used a pass. */
  passId: string | null;
  /** One was marked without a pass, while the other still waits for its visit. */
  lacksVisit: boolean;
}

/** What the bookings that stay are to use, which they can once the cards are one. */
interface PassesToUse {
  toCarry: PassToCarry[];
  lackingVisitIds: string[];
}

const eitherCard = sql`any(${arg("cardIds")}::uuid[])`;

const closeDoubledEntries = preparedSql(sql`
  delete from ${waitlistEntries} as entry
  where client_id = ${eitherCard} and (
    exists (select from ${bookings} where session_id = entry.session_id and client_id = ${eitherCard} and ${isActiveBooking})
    or exists (select from ${waitlistEntries} where session_id = entry.session_id and client_id = ${eitherCard} and seq < entry.seq)
  )`);

/** Of two bookings in one session, the one that has come further stays, and then the one that is paid for. */
const doubledBookings = preparedSql<DoubledBooking>(sql`
  select sum(paid) as paid, case count(pass_id) when 1 then max(pass_id::text) end as "passId",
  bool_or(${waitsForVisit}) and not bool_and(${isUnmarkedBooking}) as "lacksVisit",
  array_agg(id order by
    array_position(array['attended', 'noshow', 'confirmed', 'pending'], status),
    pass_id is null, paid desc, waived desc, pass_declined desc, seq
  ) as ids
  from ${bookings}
  where client_id = ${eitherCard} and ${isActiveBooking}
  group by session_id
  having count(*) > 1`);

/** Leaves two cards with at most one booking or waitlist entry between them in each session. */
export async function settleDoubles(
  tx: StudioTx,
  actor: StaffActor,
  cardIds: string[],
): Promise<PassesToUse> {
  await closeDoubledEntries(tx.db, { cardIds });
  const droppedIds: string[] = [];
  const toCarry: PassToCarry[] = [];
  const lackingVisitIds: string[] = [];
  for (const { ids, paid, passId, lacksVisit } of await doubledBookings(tx.db, { cardIds })) {
    const [keptId, droppedId] = ids;
    if (paid > 0) carryPayment(tx, droppedId, keptId);
    else if (passId) toCarry.push({ bookingId: keptId, passId });
    else if (lacksVisit) lackingVisitIds.push(keptId);
    droppedIds.push(droppedId);
  }
  await cancelBookings(tx, actor, await findBookings(tx, actor, droppedIds));
  return { toCarry, lackingVisitIds };
}
