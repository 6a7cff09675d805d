import type { BalanceLine, Payment } from "@studiolo/contract/money/shapes";
import { sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { byShape, namedStatement } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { openingBalances, takingsByMethod, takingsByStaff } from "../db/tables/money";
import { passes } from "../db/tables/passes";
import { awaitedLater } from "../platform/awaitedLater";
import { paymentColumns } from "./paymentColumns";

export type LineKind = BalanceLine["kind"];

const tables = { visit: bookings, pass: passes, opening: openingBalances } satisfies Record<
  LineKind,
  PgTable
>;
const everyKind = Object.keys(tables) as LineKind[];

const settle = (kind: LineKind): SQL => sql`${sql.identifier(`settled_${kind}`)} as (
  update ${tables[kind]} as line set paid = line.paid + share.amount, waived = line.waived + share.waived
  from share where line.id = share.id and line.id = any(array(select id from share)))`;

const addToTakings = sql`
  by_method as (
    insert into ${takingsByMethod} as total (studio_id, date, method, amount)
    select studio_id, date, method, (select sum(amount) from share) from entry
    on conflict (studio_id, date, method) do update set amount = total.amount + excluded.amount
  ),
  by_staff as (
    insert into ${takingsByStaff} as total (studio_id, date, staff_id, amount)
    select studio_id, date, taken_by_id, (select sum(amount) from share) from entry where taken_by_id is not null
    on conflict (studio_id, date, staff_id) do update set amount = total.amount + excluded.amount
  )`;

/**
 * Takes common table expressions that define `entry`, a payment's row, and `share (id, amount, waived)`, with one row
 * for each line. Every stored total moves in the same statement. Naming the lines' kinds spares the other tables.
 * Like any sent statement, it need not be waited for.
 */
export function postToBooks(
  entryWithShares: SQL,
): (tx: StudioTx, values: Record<string, unknown>, kinds?: LineKind[]) => Promise<Payment> {
  const statementFor = byShape((kinds: LineKind[]) => {
    const steps = [entryWithShares, ...kinds.map(settle), addToTakings];
    return namedStatement(
      sql`with ${sql.join(steps, sql`, `)} select ${paymentColumns} from entry as payments`,
    );
  });
  return (tx, values, kinds = everyKind) => {
    const withValues = statementFor(everyKind.filter((kind) => kinds.includes(kind)));
    return awaitedLater(tx.send<Payment>(withValues(values)).then(({ rows }) => only(rows)));
  };
}
