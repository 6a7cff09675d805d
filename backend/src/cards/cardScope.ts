import { sql, type SQL } from "drizzle-orm";
import { arg } from "../db/prepared";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";

const cardsOfTrainer = sql`
  select unnest(${sessions.bookedClientIds}) from ${sessions} where ${sessions.trainerId} = ${arg("scopeTrainerId")}`;

/** The viewer is no trainer. Takes `scopeTrainerId`. */
export const isUnscoped = sql`${arg("scopeTrainerId")}::uuid is null`;

/** A manager sees every card, and a trainer those that are or were booked with them. Takes `scopeTrainerId`. */
export const isCardInScope = sql<boolean>`(${isUnscoped} or ${clients.id} in (${cardsOfTrainer}))`;

/** The same for the `client_id` of a few `rows`, without gathering all of a trainer's cards. */
export function isInScopeAmong(rows: SQL): SQL<boolean> {
  return sql`(${isUnscoped} or client_id in (
    select id from (${cardsOfTrainer}) as booked (id) where (booked.id in (select client_id from ${rows})) is true))`;
}
