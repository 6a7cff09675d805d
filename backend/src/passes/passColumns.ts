import { or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { arg } from "../db/prepared";
import { clients } from "../db/tables/clients";
import { passes, passFreezes } from "../db/tables/passes";
import { passDue } from "../money/balances";
import type { StoredPass } from "./standing";

const today = sql`${arg("today")}::date`;

export const hasVisits = sql`(not ${passes.refunded} and ${passes.visitsLeft} is distinct from 0)`;

const isLiveOn = (day: SQL): SQL => sql`(${hasVisits} and ${passes.expiresAt} >= ${day})`;

/** Active or frozen. */
export const isLivePass = isLiveOn(today);

/** In its last week, or before that on its last visit. Each has an index in the order of expiry. */
export const waysToBeNearTheEnd = [
  sql`${hasVisits} and ${passes.expiresAt} between ${today} and ${today} + 7`,
  sql`${hasVisits} and ${passes.expiresAt} > ${today} + 7 and ${passes.visitsLeft} = 1`,
];

/** `offset 0` keeps this a look-up for each pass; as a join it can be planned quadratically. */
export const hasNoSuccessor = sql`not exists (
  select from ${passes} as newer
  where newer.client_id = ${passes.clientId} and newer.seq > ${passes.seq} and newer.expires_at >= ${today}
    and not newer.refunded and newer.visits_left is distinct from 0
  offset 0)`;

export const isPassEnding = sql`(${or(...waysToBeNearTheEnd)} and ${hasNoSuccessor})`;

export const freezesJson = sql`(
  select coalesce(json_agg(json_build_object('id', id, 'from', "from", 'to', "to") order by "from"), '[]')
  from ${passFreezes} where ${passFreezes.passId} = ${passes.id})`;

export const passColumns: Record<keyof StoredPass, SQLWrapper> = {
  id: passes.id,
  clientId: passes.clientId,
  typeId: passes.typeId,
  name: passes.name,
  visits: passes.visits,
  visitsLeft: passes.visitsLeft,
  serviceIds: passes.serviceIds,
  startsOn: passes.startsOn,
  expiresAt: passes.expiresAt,
  shared: passes.shared,
  refunded: passes.refunded,
  due: passDue,
  freezes: freezesJson,
};

/** The other cards that the same accounts hold in the same studios. Takes and gives a `uuid[]`. */
export function relativesOf(cardIds: SQL): SQL {
  // `offset 0` makes it start from the given cards, and not from every card that has a holder.
  return sql`array(
    select relative.id
    from (select id, user_id, studio_id from ${clients} as own where own.id = any(${cardIds}) offset 0) as card
    join ${clients} as relative on relative.user_id = card.user_id and relative.studio_id = card.studio_id
    where relative.id <> card.id)`;
}

/** The cards' own passes, and those that a relative shares. */
export function isPassOf(cardIds: SQL): SQL {
  return sql`(${passes.clientId} = any(${cardIds} || ${relativesOf(cardIds)})
    and (${passes.shared} or ${passes.clientId} = any(${cardIds})))`;
}

export function liveFirst(day: SQL): SQL {
  return sql`case when ${isLiveOn(day)} then ${passes.expiresAt} end, ${passes.seq} desc`;
}
