import { and, eq, sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";

/**
 * A manager sees every card, and a trainer those that were booked with them. Takes the value `scopeTrainerId`.
 * The offset has it asked card by card; the planner would otherwise read the trainer's whole history.
 */
export const isCardInScope = sql<boolean>`(${arg("scopeTrainerId")}::uuid is null or exists (
  select from ${bookings} join ${sessions} on ${eq(sessions.id, bookings.sessionId)}
  where ${and(eq(bookings.clientId, clients.id), eq(sessions.trainerId, arg("scopeTrainerId")))}
  offset 0
))`;
