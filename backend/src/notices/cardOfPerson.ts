import { sql } from "drizzle-orm";
import { clients } from "../db/tables/clients";
import { mailableEmail } from "./peopleToCall";

export interface CardOfPerson {
  clientId: string;
  name: string;
  /** The same for all cards whose messages reach one reader, as a parent's and their children's do. */
  person: string;
  isForFamily: boolean;
}

/** Selects a `CardOfPerson`. */
export const cardOfPerson = sql`
  ${clients.id} as "clientId", ${clients.name},
  coalesce(${clients.userId}::text, ${mailableEmail}, ${clients.seq}::text) as person,
  ${clients.relation} is not distinct from 'family' as "isForFamily"`;
