import { absenceDays, type ClientFilter } from "@studiolo/contract/clients/search";
import { sql, type SQL } from "drizzle-orm";
import { arg } from "../db/prepared";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { passes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { openDebts } from "../money/balances";
import { isPassEnding } from "../passes/passColumns";
import { bookingsOfCard } from "./cardBookings";

interface CardFilter {
  condition: SQL;
  /** Added to the select list, to show why the card is listed. */
  column?: SQL;
}

const visits = sql`${bookingsOfCard} and ${bookings.status} = 'attended'`;
const longAgo = sql`${arg("today")}::date - ${absenceDays}::int`;
// This one visit clears most regulars, without a look at their history.
const latestBookedVisit = sql`(select ${sessions.date} from ${visits} order by ${bookings.seq} desc limit 1)`;
const endingPasses = sql`${passes} where ${passes.studioId} = ${arg("studioId")} and ${isPassEnding}`;

/** `is true` makes it a look-up in a set, card by card, in place of a join that has to be sorted whole. */
const isAmong = (rows: SQL): SQL => sql`(id in (select client_id from ${rows})) is true`;

export const cardFilters: Record<ClientFilter | "none", CardFilter> = {
  none: { condition: sql`not archived` },
  archived: { condition: sql`archived` },
  // Archiving a card does not settle what it owes.
  debt: { condition: isAmong(sql`${openDebts} as debt`) },
  ending: {
    condition: sql`not archived and ${isAmong(endingPasses)}`,
    column: sql`, (
      select json_build_object('name', name, 'visitsLeft', visits_left, 'expiresAt', expires_at)
      from (select * from ${passes} where client_id = ${clients.id} offset 0) as ${passes} where ${isPassEnding}
      order by expires_at limit 1
    ) as "endingPass"`,
  },
  absent: {
    condition: sql`not archived and case when ${latestBookedVisit} > ${longAgo} then false else coalesce(
      (select max(${sessions.date}) from ${visits}) <= ${longAgo},
      (select created_at from ${clients} as card where card.id = ${clients.id})
        <= ${arg("now")}::timestamptz - make_interval(days => ${absenceDays})
    ) end`,
    column: sql`, (select max(${sessions.date}) from ${visits}) as "lastVisit"`,
  },
};
