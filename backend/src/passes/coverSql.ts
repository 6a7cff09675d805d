import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { selectList } from "../db/sqlParts";
import { bookings, isUnmarkedBooking } from "../db/tables/bookings";
import { passes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import type { CoverPass } from "./cover";
import { freezesJson, relativesOf } from "./passColumns";

export const bookingsWithSessions = sql`${bookings} join ${sessions} on ${sessions.id} = ${bookings.sessionId}`;

/** Selects a `Visit` from `bookingsWithSessions`. */
export const visitColumns = {
  bookingId: bookings.id,
  clientId: bookings.clientId,
  serviceId: sessions.serviceId,
  date: sessions.date,
};

/** Such a booking never uses a pass by itself. */
export const paysInMoney = sql`(${bookings.paid} > 0 or ${bookings.passDeclined})`;

/** Follows `from`: the bookings that have used a visit of the pass before being marked. */
export function takenAheadOf(passId: SQLWrapper): SQL {
  return sql`${bookings} where ${bookings.passId} = ${passId} and ${isUnmarkedBooking}`;
}

/** Such visits are off the pass, but may yet come back to it. */
export const visitsAhead = sql`(select count(*) from ${takenAheadOf(passes.id)})`;

const owner = sql`array[${passes.clientId}]`;

const coverPassColumns = selectList({
  id: passes.id,
  name: passes.name,
  serviceIds: passes.serviceIds,
  startsOn: passes.startsOn,
  expiresAt: passes.expiresAt,
  visitsLeft: passes.visitsLeft,
  refunded: passes.refunded,
  clientIds: sql`case when ${passes.shared} then ${owner} || ${relativesOf(owner)} else ${owner} end`,
  freezes: freezesJson,
});

/** The passes that meet the condition, as a `Wallet` takes them. */
export function coverPasses(condition: SQL): SQL {
  return sql`select ${coverPassColumns} from ${passes} where ${condition} order by ${passes.expiresAt}, ${passes.seq}`;
}

export function coverPassesJson(condition: SQL): SQL<CoverPass[]> {
  return sql`(select coalesce(json_agg(held), '[]') from (${coverPasses(condition)}) as held)`;
}
