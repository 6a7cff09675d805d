import { sql } from "drizzle-orm";
import { bookings } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";

/** A join that starts from the few wanted bookings. Left free, the planner may start from all of a studio's sessions. */
export const bookingsThenSessions = sql`${bookings},
  lateral (select * from ${sessions} where ${sessions.id} = ${bookings.sessionId} offset 0) as sessions`;
