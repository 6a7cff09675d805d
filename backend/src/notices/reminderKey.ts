import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import { bookings, isUnmarkedBooking } from "../db/tables/bookings";
import { notices } from "../db/tables/notices";
import { sessions } from "../db/tables/schedule";

/** A booking is reminded of once for each start, so a moved session gets a new reminder. */
export const reminderKey = sql`('reminder ' || ${bookings.id} || ' ' || extract(epoch from ${sessions.start}))`;

/** It takes the argument `now`. */
export const isStillExpected = sql`${isUnmarkedBooking}
  and ${sessions.status} = 'scheduled' and ${sessions.start} > ${arg("now")}`;

/** False for a reminder that waited in the outbox while its booking was cancelled or moved. */
export const isReminderStillTrue = sql`exists (
  select from ${bookings} join ${sessions} on ${sessions.id} = ${bookings.sessionId}
  where ${bookings.id} = (${notices.subject} ->> 'id')::uuid
    and ${isStillExpected} and ${reminderKey} is not distinct from ${notices.onceKey}
)`;
