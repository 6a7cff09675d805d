import { timeOf } from "@studiolo/contract/time";
import { capitalised } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import type { Sheet } from "../platform/csv";
import { moneyCell, sheetPages } from "./sheetPages";

interface Row extends Record<"date" | "at" | "client" | "purpose" | "method", string> {
  amount: number;
  isVoided: boolean;
  takenBy: string | null;
  reason: string | null;
}

const query = sql`
  select date, at, clients.name as client, purpose, method, amount, voided_at is not null as "isVoided",
    staff.name as "takenBy", coalesce(void_reason, reason) as reason
  from payments
  join clients on clients.id = payments.client_id
  left join staff on staff.id = payments.taken_by_id
  where payments.studio_id = ${arg("studioId")}
  order by date, payments.seq`;

/** A voided amount stands in a column of its own, so that "Amount" sums to the revenue. */
export function paymentsSheet(context: StudioContext): Sheet {
  return {
    name: "payments",
    titles: ["Date", "Time", context.words.Client, "For", "Method", "Amount", "Voided", "Taken by", "Reason"],
    pages: sheetPages<Row>(context, query, (row) => {
      const amount = moneyCell(context, row.amount);
      return [
        row.date,
        timeOf(row.at, context.studio.timeZone),
        row.client,
        row.purpose,
        capitalised(row.method),
        ...(row.isVoided ? [null, amount] : [amount, null]),
        row.takenBy,
        row.reason,
      ];
    }),
  };
}
