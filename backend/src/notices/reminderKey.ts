import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { arg } from "../db/prepared";
import { bookings, isUnmarkedBooking } from "../db/tables/bookings";
import { notices } from "../db/tables/notices";
import { sessions } from "../db/tables/schedule";

function keyFor(start: SQLWrapper): SQL {
  return sql`('reminder ' || ${bookings.id} || ' ' || extract(epoch from ${start}))`;
}

/** A booking is reminded of once for each start, so a moved session gets a new reminder. */
export const reminderKey = keyFor(sessions.start);

/** A corrected zone moves no wall time, so reminders still hold. `shifted` has sessions' `id` and new `start`. */
export function carryRemindersOver(shifted: SQL): SQL {
  const newKey = keyFor(sql`${shifted}.start`);
  return sql`
    update ${notices} set once_key = ${newKey}
    from ${shifted}
    join ${sessions} on ${sessions.id} = ${shifted}.id
    join ${bookings} on ${bookings.sessionId} = ${sessions.id}
    where ${shifted}.start > ${arg("now")} and ${notices.onceKey} = ${reminderKey}
      and not exists (select from ${notices} as earlier where earlier.once_key = ${newKey})`;
}

/** It takes the argument `now`. */
export const isStillExpected = sql`${isUnmarkedBooking}
  and ${sessions.status} = 'scheduled' and ${sessions.start} > ${arg("now")}`;

/** False for a reminder that waited in the outbox while its booking was cancelled or moved. */
export const isReminderStillTrue = sql`exists (
  select from ${bookings} join ${sessions} on ${sessions.id} = ${bookings.sessionId}
  where ${bookings.id} = (${notices.subject} ->> 'id')::uuid
    and ${isStillExpected} and ${reminderKey} is not distinct from ${notices.onceKey}
)`;
