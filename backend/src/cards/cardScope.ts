import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";

/** Takes `scopeTrainerId`. Add conditions on the sessions with `and`. */
export const cardsOfTrainer = sql`
  select unnest(${sessions.bookedClientIds}) from ${sessions} where ${sessions.trainerId} = ${arg("scopeTrainerId")}`;

/** The viewer is no trainer. Takes `scopeTrainerId`. */
export const isUnscoped = sql`${arg("scopeTrainerId")}::uuid is null`;

/** A manager sees every card, and a trainer those that are or were booked with them. Takes `scopeTrainerId`. */
export const isCardInScope = sql<boolean>`(${isUnscoped} or ${clients.id} in (${cardsOfTrainer}))`;
