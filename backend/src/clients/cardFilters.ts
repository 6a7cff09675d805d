import { absenceDays, type ClientFilter } from "@studiolo/contract/clients/search";
import { sql, type SQL } from "drizzle-orm";
import { isUnscoped } from "../cards/cardScope";
import { arg } from "../db/prepared";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { passes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { allDebtors, debtOf, wholeDebtOf } from "../money/balances";
import { isPassEnding } from "../passes/passColumns";

interface CardFilter {
  /** Worked out once for each card that is looked at. The condition and the column read it as `fact`. */
  fact?: SQL;
  condition: SQL;
  /** Added to the select list, to show why the card is listed. */
  column?: SQL;
}

const longAgo = sql`${arg("today")}::date - ${absenceDays}::int`;
const attendedSessions = sql`select session_id from ${bookings} where client_id = ${clients.id} and status = 'attended'`;
const sessionsInScope = sql`${sessions} where trainer_id = coalesce(${arg("scopeTrainerId")}, trainer_id)`;

// The visit that was booked last clears most regulars, without a look at their history.
const recentOrLastVisit = sql`coalesce(
  (select case when date > ${longAgo} then date end
    from ${sessionsInScope} and id = (${attendedSessions} order by seq desc limit 1)),
  (select max(date) from ${sessionsInScope} and id = any(array(${attendedSessions})))
)`;

/** Up to this name, cards are looked at one by one. What fills no page by then is rare, and is found by an index. */
export function lastOfFirstNames(count: number): SQL {
  return sql`coalesce((
    select search_key from ${clients} where studio_id = ${arg("studioId")}
    order by search_key offset ${sql.raw(String(count))} limit 1), chr(127))`;
}

const ownEndingPasses = sql`
  (select * from ${passes} where client_id = ${clients.id} offset 0) as ${passes} where ${isPassEnding}`;
const hasEndingPass = sql`case when search_key <= ${lastOfFirstNames(800)} then exists (select from ${ownEndingPasses})
  else id in (select client_id from ${passes} where studio_id = ${arg("studioId")} and ${isPassEnding}) end`;

const owesTheStudio = sql`case when search_key <= ${lastOfFirstNames(400)} then ${wholeDebtOf(clients.id)} > 0
  else id in (select client_id from (${allDebtors}) as debtor) end`;

export const cardFilters: Record<ClientFilter | "none", CardFilter> = {
  none: { condition: sql`not archived` },
  archived: { condition: sql`archived` },
  // Archiving a card does not settle what it owes.
  debt: {
    condition: sql`case when ${owesTheStudio} then ${isUnscoped} or ${debtOf(clients.id)} > 0 else false end`,
  },
  ending: {
    condition: sql`not archived and ${hasEndingPass}`,
    column: sql`, (
      select json_build_object('name', name, 'visitsLeft', visits_left, 'expiresAt', expires_at)
      from ${ownEndingPasses} order by expires_at limit 1
    ) as "endingPass"`,
  },
  absent: {
    fact: recentOrLastVisit,
    condition: sql`not archived and coalesce(
      fact <= ${longAgo},
      (select created_at from ${clients} as card where card.id = ${clients.id})
        <= ${arg("now")}::timestamptz - make_interval(days => ${absenceDays})
    )`,
    column: sql`, fact as "lastVisit"`,
  },
};
