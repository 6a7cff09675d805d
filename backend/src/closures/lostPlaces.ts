import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { cardOfPerson } from "../notices/cardOfPerson";
import { bookingsWithSessions } from "../passes/coverSql";
import type { Place } from "../schedule/findPlaces";

/** The bookings that were cancelled with their session, in the order of the cards' names. */
export const lostPlaces = preparedSql<Place>(sql`
  select ${cardOfPerson}, ${sessions.id} as "sessionId", ${bookings.id} as "bookingId"
  from ${bookingsWithSessions} join ${clients} on ${clients.id} = ${bookings.clientId}
  where ${isOneOf(sessions.id, arg("sessionIds"))} and ${bookings.cancelledAt} >= ${sessions.calledOffAt}
  order by ${clients.searchKey}, ${clients.id}`);
