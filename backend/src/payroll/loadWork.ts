import type { Month } from "@studiolo/contract/payroll/months";
import type { PayRate } from "@studiolo/contract/payroll/shapes";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Db } from "../db/connection";
import { arg, preparedSql } from "../db/prepared";
import { bookings } from "../db/tables/bookings";
import { knownEarnings, payEntries } from "../db/tables/payroll";
import { sessions } from "../db/tables/schedule";
import { visitValue } from "../passes/visitValue";
import type { Work } from "./rateLines";

export interface WantedMonth {
  staffId: string;
  month: Month;
  needsValue: boolean;
}

interface MonthOfWork {
  staffId: string;
  month: Month;
  work: Work[];
}

/** Visits are valued only for those who may be paid by them, as that reads every booking and its pass. */
export function needsValue(rates: PayRate[]): boolean {
  return rates.some(({ rateType }) => rateType === "percent");
}

export function isInMonth(date: SQLWrapper, month: SQL): SQL {
  const first = sql`to_date(${month}, 'YYYY-MM')`;
  return sql`${date} >= ${first} and ${date} < (${first} + interval '1 month')::date`;
}

/** The `from` and `where` of a subquery on a session's attended bookings. */
export const attendedVisits = sql`
  from ${bookings} where ${bookings.sessionId} = ${sessions.id} and ${bookings.status} = 'attended'`;

export const valueOfVisits = sql`(select coalesce(sum(${visitValue}), 0) ${attendedVisits})`;

const selectWork = preparedSql<MonthOfWork>(sql`
  select "staffId", month, coalesce((
    select work from ${knownEarnings} where staff_id = "staffId" and ${knownEarnings.month} = wanted.month
  ), (
    select coalesce(json_agg(work order by date), '[]') from (
      select ${sessions.date}, count(*) as sessions, sum(${sessions.durationMin}) as minutes,
        sum(case when "needsValue" then ${valueOfVisits} else 0 end) as "visitValue"
      from ${sessions}
      where ${sessions.trainerId} = "staffId" and ${isInMonth(sessions.date, sql`month`)}
        and ${sessions.status} <> 'cancelled' and ${sessions.attendedCount} > 0
      group by 1
      union all
      select date, 0, minutes, 0 from ${payEntries}
      where staff_id = "staffId" and ${isInMonth(payEntries.date, sql`month`)} and kind = 'desk'
    ) as work
  )) as work
  from json_to_recordset(${arg("wanted")}) as wanted ("staffId" uuid, month text, "needsValue" boolean)`);

/** A session counts once, when it is not cancelled and at least one of its bookings is attended. */
export async function loadWork(db: Db, wanted: WantedMonth[]): Promise<MonthOfWork[]> {
  if (wanted.length === 0) return [];
  return selectWork(db, { wanted: JSON.stringify(wanted) });
}
