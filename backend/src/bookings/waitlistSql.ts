import type { WaitingPerson } from "@studiolo/contract/bookings/routes";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { arg } from "../db/prepared";
import { isoText, selectList } from "../db/sqlParts";
import { bookings, isActiveBooking, waitlistEntries } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";

// These fragments read an entry beside its session and its card, and need the value `now`.

const ahead = alias(waitlistEntries, "ahead");

/** An entry made after its own notice time lasts until the start. */
function expiryOf(entry: { createdAt: SQLWrapper; noticeHours: SQLWrapper }): SQL {
  const noticeTime = sql`${sessions.start} - make_interval(hours => ${entry.noticeHours})`;
  return sql`(case when ${entry.createdAt} >= ${noticeTime} then ${sessions.start} else ${noticeTime} end)`;
}

export const isEntryOpen = sql<boolean>`(${expiryOf(waitlistEntries)} > ${arg("now")})`;

const isBookedThen = sql`exists (
  select from ${bookings} join ${sessions} as other on other.id = ${bookings.sessionId}
  where ${bookings.clientId} = ${clients.id} and ${isActiveBooking}
    and other.start < ${sessions.endsAt} and other.ends_at > ${sessions.start}
)`;

export type SkipReason = "expired" | "archived" | "booked";

/** Why a free place would pass this entry by, or null if it would take it. */
export const skipReason = sql<SkipReason | null>`(case
  when not ${isEntryOpen} then 'expired'
  when ${clients.archived} then 'archived'
  when ${isBookedThen} then 'booked'
end)`;

/** Selects a `WaitlistEntry`. */
export const entryColumns = {
  id: waitlistEntries.id,
  sessionId: waitlistEntries.sessionId,
  clientId: waitlistEntries.clientId,
  noticeHours: waitlistEntries.noticeHours,
  expiresAt: isoText(expiryOf(waitlistEntries)),
  position: sql<number>`(
    select count(*)::int + 1 from ${waitlistEntries} as ahead
    where ${ahead.sessionId} = ${sessions.id} and ${ahead.seq} < ${waitlistEntries.seq}
      and ${expiryOf(ahead)} > ${arg("now")}
  )`,
};

/** Whether the `sessions` row in scope has a waitlist. */
export const isWaitedFor = sql<boolean>`exists (
  select from ${waitlistEntries} where ${waitlistEntries.sessionId} = ${sessions.id} offset 0)`;

const entriesOfSession = sql`
  ${waitlistEntries} join ${clients} on ${clients.id} = ${waitlistEntries.clientId}
  where ${waitlistEntries.sessionId} = ${sessions.id}`;

// `entryColumns` counts those ahead, which suits single entries only.
const lineColumns = {
  ...entryColumns,
  position: sql`row_number() over (order by ${waitlistEntries.seq})`,
  name: clients.name,
};

/** The open entries of the `sessions` row in scope, in order. */
export const waitlistOfSession = sql<WaitingPerson[]>`(
  select coalesce(json_agg(waiting order by waiting.position), '[]')
  from (select ${selectList(lineColumns)} from ${entriesOfSession} and ${isEntryOpen}) as waiting
)`;

/** The name of whoever would get the next free place of the `sessions` row in scope. */
export const nextInLine = sql<string | null>`(
  select ${clients.name} from ${entriesOfSession} and ${skipReason} is null
  order by ${waitlistEntries.seq} limit 1
)`;
