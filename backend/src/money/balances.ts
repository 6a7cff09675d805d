import type { BalanceLine } from "@studiolo/contract/money/shapes";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { isUnscoped } from "../cards/cardScope";
import { arg } from "../db/prepared";
import { bookings } from "../db/tables/bookings";
import { cardDebts } from "../db/tables/cardDebts";
import { openingBalances } from "../db/tables/money";
import { passes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { linesJson } from "./lines";

type Chargeable = typeof bookings | typeof passes | typeof openingBalances;

export function unpaidOf(table: Chargeable): SQL<number> {
  return sql`greatest(${table.price} - ${table.paid} - ${table.waived}, 0)`;
}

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

export const passDue = sql<number>`${passes.owed}`;

export const isVisitInScope = sql`(${isUnscoped} or ${bookings.sessionId} in (
  select own.id from ${sessions} as own where own.trainer_id = ${arg("scopeTrainerId")}))`;

/** Rows of `(kind, id, client_id, amount)` in the studio. */
export function amountsOf(kind: BalanceLine["kind"], table: Chargeable, amount: SQL, where: SQL): SQL {
  return sql`
    select ${sql.raw(`'${kind}'`)} as kind, ${table.id}, ${table.clientId}, ${amount} as amount
    from ${table} where ${table.studioId} = ${arg("studioId")} and ${where}`;
}

const owedLines = (kind: BalanceLine["kind"], table: Chargeable, scope: SQL): SQL =>
  amountsOf(kind, table, sql`${table.owed}`, sql`${table.owed} > 0 and ${scope}`);

/** Every line that is owed within `scopeTrainerId`: a trainer sees the dues of their own sessions alone. */
const openDebts = sql`(
  ${owedLines("visit", bookings, isVisitInScope)}
  union all ${owedLines("pass", passes, isUnscoped)}
  union all ${owedLines("opening", openingBalances, isUnscoped)})`;

/** Selects `(client_id, amount)` for each card that owes the studio. */
export const allDebtors = sql`select client_id, amount from ${cardDebts} where studio_id = ${arg("studioId")}`;

/** Orders those rows as their index does. */
export const largestDebtFirst = sql`-amount, client_id`;

/** As `allDebtors`, for the sessions of `scopeTrainerId`. */
export const trainersDebtors = sql`
  select client_id, sum(owed) as amount from ${bookings}
  where owed > 0 and session_id = any(array(
    select id from ${sessions} where trainer_id = ${arg("scopeTrainerId")} and attended_count > 0))
  group by client_id`;

export function wholeDebtOf(clientId: SQLWrapper): SQL<number> {
  return sql`coalesce((select amount from ${cardDebts} where client_id = ${clientId}), 0)`;
}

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
