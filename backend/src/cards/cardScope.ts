import { and, eq, sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import { bookings, isActiveBooking } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";

// Session by session and not as a join, which the planner may answer by reading every booking.
const cardsOfTrainer = sql`
  select unnest(array(select client_id from ${bookings} where ${and(eq(bookings.sessionId, sessions.id), isActiveBooking)}))
  from ${sessions} where ${eq(sessions.trainerId, arg("scopeTrainerId"))}`;

/** A manager sees every card, and a trainer those that are or were booked with them. Takes `scopeTrainerId`. */
export const isCardInScope = sql<boolean>`(${arg("scopeTrainerId")}::uuid is null or ${clients.id} in (${cardsOfTrainer}))`;
