import type { BalanceLine } from "@studiolo/contract/money/shapes";
import { countText, dayText } from "@studiolo/contract/wording";
import { sql, type SQL } from "drizzle-orm";
import { bookings } from "../db/tables/bookings";
import { openingBalances, paymentShares } from "../db/tables/money";
import { passes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";

/** Selects the `kind` and `id` of the line that a row of `paymentShares` pays. */
export const lineOfShare = sql`
  case when ${paymentShares.bookingId} is not null then 'visit'
    when ${paymentShares.passId} is not null then 'pass' else 'opening' end as kind,
  coalesce(${paymentShares.bookingId}, ${paymentShares.passId}, ${paymentShares.balanceId}) as id`;

/** Joins `about (title, date, price, since)` to rows named `line`. An opening balance is older than all else. */
export const aboutLine = sql`cross join lateral (
  select ${services.name} as title, ${sessions.date}, ${bookings.price}, ${sessions.start} as since
  from ${bookings}
  join ${sessions} on ${sessions.id} = ${bookings.sessionId}
  join ${services} on ${services.id} = ${sessions.serviceId}
  where line.kind = 'visit' and ${bookings.id} = line.id
  union all
  select ${passes.name}, ${passes.soldOn}, ${passes.price}, ${passes.createdAt}
  from ${passes} where line.kind = 'pass' and ${passes.id} = line.id
  union all
  select 'Opening balance', ${openingBalances.date}, ${openingBalances.price}, '-infinity'
  from ${openingBalances} where line.kind = 'opening' and ${openingBalances.id} = line.id
) as about`;

export const lineJson = sql<BalanceLine>`json_build_object(
  'kind', line.kind, 'id', line.id, 'title', about.title, 'date', about.date,
  'price', about.price, 'amount', line.amount)`;

/** Describes rows of `(kind, id, amount)`, oldest first. */
export function linesJson(amounts: SQL): SQL<BalanceLine[]> {
  return sql`(
    select coalesce(json_agg(${lineJson} order by about.since, line.id), '[]')
    from (${amounts}) as line ${aboutLine})`;
}

/** "Yoga, Wed 3 Mar", or "Opening balance, 3 visits". */
export function purposeOf(lines: BalanceLine[]): string {
  const visits = lines.filter(({ kind }) => kind === "visit");
  const others = lines.filter(({ kind }) => kind !== "visit").map(({ title }) => title);
  const namedVisits = visits.map(({ title, date }) => `${title}, ${dayText(date)}`);
  return [...others, ...(visits.length > 1 ? [countText(visits.length, "visit")] : namedVisits)].join(", ");
}
