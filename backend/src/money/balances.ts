import type { BalanceLine } from "@studiolo/contract/money/shapes";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { arg } from "../db/prepared";
import { bookings } from "../db/tables/bookings";
import { openingBalances } from "../db/tables/money";
import { passes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { linesJson } from "./lines";

type Chargeable = typeof bookings | typeof passes | typeof openingBalances;

export function unpaidOf(table: Chargeable): SQL<number> {
  return sql`greatest(${table.price} - ${table.paid} - ${table.waived}, 0)`;
}

// These predicates repeat those of the partial indexes, which is what keeps settled history unread.
const isUnpaid = (table: Chargeable): SQL => sql`${table.paid} + ${table.waived} < ${table.price}`;

const isOwedVisit = sql`(
  ${bookings.status} = 'attended' and ${bookings.passId} is null and ${isUnpaid(bookings)})`;

const isOwedPass = sql`(not ${passes.refunded} and ${isUnpaid(passes)})`;

export const isPayableVisit = sql`(
  (${bookings.status} <> 'cancelled' or ${bookings.visitKept}) and ${bookings.passId} is null)`;

const mostKept = sql`case
  when (${bookings.status} = 'cancelled' and not ${bookings.visitKept}) or ${bookings.passId} is not null then 0
  else ${bookings.price} end`;

export const isToRefund = sql`(${bookings.paid} > ${mostKept})`;

export const bookingToRefund = sql<number>`greatest(${bookings.paid} - ${mostKept}, 0)`;

/** Owed once attended, and payable in advance before that. */
export const bookingDue = sql<number>`case
  when ${bookings.status} in ('pending', 'confirmed', 'attended') and ${bookings.passId} is null
  then ${unpaidOf(bookings)} else 0 end`;

export const passDue = sql<number>`case when ${isOwedPass} then ${unpaidOf(passes)} else 0 end`;

export const isUnscoped = sql`${arg("scopeTrainerId")}::uuid is null`;

export const isVisitInScope = sql`(${isUnscoped} or ${bookings.sessionId} in (
  select own.id from ${sessions} as own where own.trainer_id = ${arg("scopeTrainerId")}))`;

/** Rows of `(kind, id, client_id, amount)` in the studio. */
export function amountsOf(kind: BalanceLine["kind"], table: Chargeable, amount: SQL, where: SQL): SQL {
  return sql`
    select ${sql.raw(`'${kind}'`)} as kind, ${table.id}, ${table.clientId}, ${amount} as amount
    from ${table} where ${table.studioId} = ${arg("studioId")} and ${where}`;
}

function debtsWithin(visitScope: SQL, otherScope: SQL): SQL {
  const isOwedBalance = sql`${isUnpaid(openingBalances)} and ${otherScope}`;
  return sql`(
    ${amountsOf("visit", bookings, unpaidOf(bookings), sql`${isOwedVisit} and ${visitScope}`)}
    union all ${amountsOf("pass", passes, unpaidOf(passes), sql`${isOwedPass} and ${otherScope}`)}
    union all ${amountsOf("opening", openingBalances, unpaidOf(openingBalances), isOwedBalance)})`;
}

/** Every line that is owed to the studio. */
export const allDebts = debtsWithin(sql`true`, sql`true`);

/** The same within `scopeTrainerId`: a trainer sees the dues of their own sessions alone. */
export const openDebts = debtsWithin(isVisitInScope, isUnscoped);

export function debtsOfCard(clientId: SQLWrapper): SQL {
  return sql`select * from ${openDebts} as debt where debt.client_id = ${clientId}`;
}

export function debtOf(clientId: SQLWrapper): SQL<number> {
  return sql`(select coalesce(sum(owed.amount), 0) from (${debtsOfCard(clientId)}) as owed)`.mapWith(Number);
}

export function debtLinesJson(clientId: SQLWrapper): SQL<BalanceLine[]> {
  return linesJson(debtsOfCard(clientId));
}

export function refundLinesJson(clientId: SQLWrapper): SQL<BalanceLine[]> {
  const surplus = amountsOf("visit", bookings, bookingToRefund, sql`${isToRefund} and ${isVisitInScope}`);
  return linesJson(sql`select * from (${surplus}) as surplus where surplus.client_id = ${clientId}`);
}
