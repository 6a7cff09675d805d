import type { Month } from "@studiolo/contract/payroll/months";
import type { PayRate } from "@studiolo/contract/payroll/shapes";
import { sql, type SQL } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { knownEarnings, payEntries, payouts, payRates } from "../db/tables/payroll";
import { staff } from "../db/tables/studios";
import type { ByMonth, Settlements } from "./carriedInto";
import { rateColumns } from "./columns";
import type { Work } from "./rateLines";

/** All that decides a person's pay, apart from work that is still to be counted. */
export interface Ledger extends Settlements {
  staffId: string;
  name: string;
  isRemoved: boolean;
  rates: PayRate[];
  knownEarnings: ByMonth;
  /** Of the month asked for. */
  knownWork: Work[] | null;
}

function byMonth(monthsAndSums: SQL): SQL {
  return sql`(select coalesce(json_object_agg(month, sum), '{}') from (${monthsAndSums}) as sums (month, sum))`;
}

const ledgerColumns = {
  staffId: staff.id,
  name: staff.name,
  isRemoved: sql`${staff.removedAt} is not null`,
  rates: sql`(
    select coalesce(json_agg(dated order by "from"), '[]')
    from (select ${selectList(rateColumns)} from ${payRates} where staff_id = ${staff.id}) as dated)`,
  paid: byMonth(sql`
    select month, sum(amount) from ${payouts} where staff_id = ${staff.id} and undone_at is null group by 1`),
  adjustments: byMonth(sql`
    select to_char(date, 'YYYY-MM'), sum(case kind when 'bonus' then amount else -amount end)
    from ${payEntries} where staff_id = ${staff.id} and kind <> 'desk' group by 1`),
  knownEarnings: byMonth(sql`select month, earned from ${knownEarnings} where staff_id = ${staff.id}`),
  knownWork: sql`(select work from ${knownEarnings} where staff_id = ${staff.id} and month = ${arg("month")})`,
};

const selectLedgers = preparedSql<Ledger>(sql`
  select ${selectList(ledgerColumns)} from ${staff}
  where ${staff.studioId} = ${arg("studioId")} and ${staff.id} = coalesce(${arg("staffId")}, ${staff.id})
  order by ${staff.seq}`);

/** Everyone's, former staff included, or only that of `staffId`. */
export function loadLedgers(
  { db, studio }: StudioContext,
  month: Month,
  staffId: string | null,
): Promise<Ledger[]> {
  return selectLedgers(db, { studioId: studio.id, month, staffId });
}
