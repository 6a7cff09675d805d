import { toMonth } from "@studiolo/contract/payroll/months";
import type { DayRange } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { countMonths } from "../payroll/countPay";
import type { Cell, Sheet } from "../platform/csv";
import { moneyCell } from "./sheetPages";

const workedRange = preparedSql<DayRange>(sql`
  select least(min(date), ${arg("today")}) as "from", greatest(max(date), ${arg("today")}) as "to"
  from (
    select min(date) as date from sessions where studio_id = ${arg("studioId")}
    union all select date from pay_entries where studio_id = ${arg("studioId")}
  ) as worked`);

async function* monthPages(context: StudioContext): AsyncIterable<Cell[][]> {
  const { from, to } = only(
    await workedRange(context.db, { studioId: context.studio.id, today: context.today }),
  );
  for await (const { month, people } of countMonths(context, toMonth(from), toMonth(to))) {
    yield people
      .filter(({ shifts, total, paid }) => shifts > 0 || total !== 0 || paid > 0)
      .map((pay) => {
        const amounts = [pay.earned, pay.adjustments, pay.total, pay.carried, pay.paid, pay.balance];
        const hours = { decimal: (pay.minutes / 60).toFixed(2) };
        return [
          month,
          pay.name,
          pay.shifts,
          pay.sessions,
          hours,
          ...amounts.map((amount) => moneyCell(context, amount)),
        ];
      });
  }
}

export function payrollSheet(context: StudioContext): Sheet {
  const amounts = ["Earned", "Bonuses and deductions", "Total", "Overpaid earlier", "Paid", "Balance"];
  return {
    name: "payroll",
    titles: ["Month", "Name", "Shifts", context.words.Sessions, "Hours", ...amounts],
    pages: monthPages(context),
  };
}
