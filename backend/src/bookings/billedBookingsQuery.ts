import type { Bill } from "@studiolo/contract/money/shapes";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Db } from "../db/connection";
import { preparedSql } from "../db/prepared";
import { only, selectList } from "../db/sqlParts";
import { bookings } from "../db/tables/bookings";
import { billJson, coverFacts, forecastCover, type CoverFacts } from "../passes/bills";
import { withCardAndSession } from "./myPlaceSql";

export type BilledQuery<Row> = (db: Db, values: Record<string, unknown>) => Promise<Row[]>;

/**
 * One prepared query for bookings with their bills, the forecast of their cover included.
 * `columns` and `selection` may read the booking's card, session, service, trainer and studio.
 */
export function billedBookingsQuery<Row extends { id: string; bill: Bill }>(
  columns: Record<string, SQLWrapper>,
  selection: SQL,
): BilledQuery<Row> {
  const query = preparedSql<{ items: Row[]; facts: CoverFacts }>(sql`
    with page as (
      select ${selectList({ id: bookings.id, clientId: bookings.clientId, ...columns, bill: billJson })}
      from ${withCardAndSession(bookings)}
      where ${selection}
    )
    select (select coalesce(json_agg(page), '[]') from page) as items,
      ${coverFacts(sql`array(select distinct "clientId" from page)`)} as facts`);

  return async (db, values) => {
    const { items, facts } = only(await query(db, values));
    const withCover = forecastCover(facts);
    return items.map((item) => ({ ...item, bill: withCover(item.id, item.bill) }));
  };
}
