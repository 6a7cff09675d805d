import { addMonths, monthOf, type DayRange } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { listPayroll } from "../payroll/listPayroll";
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
  for (let first = monthOf(from).from; first <= to; first = addMonths(first, 1)) {
    const month = first.slice(0, 7);
    const people = await listPayroll(context, month);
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
