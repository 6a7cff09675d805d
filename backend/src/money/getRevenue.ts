import { periodRange, shiftPeriod, type Period } from "@studiolo/contract/money/periods";
import { totalOf, type Revenue } from "@studiolo/contract/money/shapes";
import { holdsDay } from "@studiolo/contract/passes/terms";
import { addMonths, monthOf, weekOf, type Day } from "@studiolo/contract/time";
import { sql, type SQL } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { payments, takingsByMethod, takingsByStaff } from "../db/tables/money";
import { staff } from "../db/tables/studios";
import { paymentsJson } from "./paymentColumns";

const asJson = (rows: SQL): SQL => sql`(select coalesce(json_agg(total), '[]') from (${rows}) as total)`;
const isInPeriod = sql`studio_id = ${arg("studioId")} and date between ${arg("from")} and ${arg("to")}`;

const figures = preparedSql<Pick<Revenue, "days" | "byMethod" | "byStaff" | "recent">>(sql`
  select
    ${asJson(sql`
      select date, sum(amount) as amount from ${takingsByMethod}
      where studio_id = ${arg("studioId")} and date between ${arg("firstDay")} and ${arg("lastDay")}
      group by date order by date`)} as days,
    ${asJson(sql`
      select method, sum(amount) as amount from ${takingsByMethod} where ${isInPeriod}
      group by method having sum(amount) <> 0 order by amount desc, method`)} as "byMethod",
    ${asJson(sql`
      select staff_id as "staffId", (select name from ${staff} where id = staff_id), sum(amount) as amount
      from ${takingsByStaff} where ${isInPeriod}
      group by staff_id having sum(amount) <> 0 order by amount desc, name`)} as "byStaff",
    ${paymentsJson(sql`${payments.studioId} = ${arg("studioId")}`, sql`20`)} as recent`);

export async function getRevenue(
  { db, studio, today }: StudioContext,
  { date = today, period }: { date?: Day; period: Period },
): Promise<Revenue> {
  const rows = await figures(db, {
    studioId: studio.id,
    ...periodRange(period, date),
    firstDay: monthOf(addMonths(date, -1)).from,
    lastDay: weekOf(monthOf(date).to).to,
  });
  const { days } = only(rows);

  function totals(steps: number): Record<Period, number> {
    const totalIn = (kind: Period): number => {
      const range = periodRange(kind, shiftPeriod(kind, date, steps));
      return totalOf(days.filter((taken) => holdsDay(range, taken.date)));
    };
    return { day: totalIn("day"), week: totalIn("week"), month: totalIn("month") };
  }
  return { date, period, ...totals(0), previous: totals(-1), ...only(rows) };
}
