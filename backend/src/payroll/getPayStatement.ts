import type { Month } from "@studiolo/contract/payroll/months";
import type { PayStatement } from "@studiolo/contract/payroll/shapes";
import { sql, type SQL } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { isoText, only, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { payEntries, payouts } from "../db/tables/payroll";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import type { StaffActor } from "../platform/actor";
import { staffScope } from "../staff/staffScope";
import { entryColumns, payoutColumns } from "./columns";
import { countPayOf } from "./countPay";
import { attendedVisits, isInMonth, needsValue, valueOfVisits } from "./loadWork";

const workedColumns = {
  id: sessions.id,
  date: sessions.date,
  start: isoText(sessions.start),
  serviceName: services.name,
  durationMin: sessions.durationMin,
  attended: sql`visits.count`,
  visitValue: sql`case when ${arg("needsValue")} then ${valueOfVisits} else 0 end`,
};

const isStillToMark = sql`${sessions.endsAt} <= ${arg("now")} and ${sessions.unmarkedCount} > 0`;

const worked = sql`
  select ${selectList(workedColumns)}
  from ${sessions}
  join ${services} on ${services.id} = ${sessions.serviceId}
  cross join lateral (select count(*) ${attendedVisits}) as visits
  where ${sessions.trainerId} = ${arg("staffId")} and ${isInMonth(sessions.date, arg("month"))}
    and ${sessions.status} <> 'cancelled' and (visits.count > 0 or ${isStillToMark})
  order by ${sessions.start}`;

const entries = sql`
  select ${selectList(entryColumns)} from ${payEntries}
  where staff_id = ${arg("staffId")} and ${isInMonth(payEntries.date, arg("month"))}
  order by date, seq`;

const paidOut = sql`
  select ${selectList({ ...payoutColumns, at: isoText(payouts.at), undoneAt: isoText(payouts.undoneAt) })}
  from ${payouts} where staff_id = ${arg("staffId")} and month = ${arg("month")}
  order by seq`;

function asJson(rows: SQL): SQL {
  return sql`(select coalesce(json_agg(line), '[]') from (${rows}) as line)`;
}

const selectDetails = preparedSql<Pick<PayStatement, "worked" | "entries" | "payouts">>(
  sql`select ${selectList({ worked: asJson(worked), entries: asJson(entries), payouts: asJson(paidOut) })}`,
);

export async function getPayStatement(
  context: StudioContext,
  actor: StaffActor,
  { staffId, month }: { staffId: string; month: Month },
): Promise<PayStatement> {
  staffScope(context, actor, staffId);
  const { pay, lines, ledger } = await countPayOf(context, staffId, month);
  const { rates } = ledger;
  const values = { staffId, month, now: context.now, needsValue: needsValue(rates) };
  const details = only(await selectDetails(context.db, values));
  return { ...pay, month, lines, rates, ...details };
}
