import type { Day } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isOneOf } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { bookings, isActiveBooking, waitlistEntries } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { type CardOfPerson, cardOfPerson } from "../notices/cardOfPerson";

/** A booking, or without `bookingId` a place on the waitlist. */
export interface Place extends CardOfPerson {
  sessionId: string;
  bookingId: string | null;
}

/** What a card's person has to hear about one place. */
export interface PlaceNews extends Place {
  text: string;
  /** The last day on which it matters. */
  until: Day;
}

const placesInSessions = preparedSql<Place>(sql`
  select ${cardOfPerson}, place.session_id as "sessionId", place.booking_id as "bookingId"
  from (
    select session_id, client_id, id as booking_id from ${bookings}
    where ${isOneOf(bookings.sessionId, arg("sessionIds"))} and ${isActiveBooking}
    union all
    select session_id, client_id, null from ${waitlistEntries}
    where ${isOneOf(waitlistEntries.sessionId, arg("sessionIds"))}
  ) as place join ${clients} on ${clients.id} = place.client_id
  order by ${clients.searchKey}, ${clients.id}`);

/** In the order of the cards' names. */
export function findPlaces({ db }: StudioContext, sessions: { id: string }[]): Promise<Place[]> {
  return placesInSessions(db, { sessionIds: sessions.map(({ id }) => id) });
}
