import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { arg } from "../db/prepared";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";

const cardsOfTrainer = sql`
  select unnest(${sessions.bookedClientIds}) from ${sessions} where ${sessions.trainerId} = ${arg("scopeTrainerId")}`;

/** A manager sees every card, and a trainer those that are or were booked with them. Takes `scopeTrainerId`. */
export function isInScope(clientId: SQLWrapper): SQL<boolean> {
  return sql`(${arg("scopeTrainerId")}::uuid is null or ${clientId} in (${cardsOfTrainer}))`;
}

export const isCardInScope = isInScope(clients.id);
