import type { BalanceLine, PaymentMethod } from "@studiolo/contract/money/shapes";
import { sql, type SQL } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { bookings } from "../db/tables/bookings";
import { payments, paymentShares } from "../db/tables/money";
import { bookingToRefund } from "./balances";
import { aboutLine, lineJson, lineOfShare } from "./lines";

/** What the studio still holds of one payment for one line, after earlier refunds. */
export interface HeldShare {
  paymentId: string;
  clientId: string;
  method: PaymentMethod;
  line: BalanceLine;
  /** How much of all that was paid for the line is shown as "to refund". */
  toRefund: number;
  /** How much of it can go back before the line could count as debt. */
  unearned: number;
}

const visitValue = (value: SQL): SQL =>
  sql`(select ${value} from ${bookings} where ${bookings.id} = line.id)`;

// The register may be marked only after the refund, and an ended pass may be restored.
const isAhead = sql`${bookings.status} <> 'attended' and about.since > ${arg("now")}`;
const unearned = visitValue(sql`case when ${isAhead} then ${bookings.paid} else ${bookingToRefund} end`);

/** The newest come first. */
const heldShares = (where: SQL) =>
  preparedSql<HeldShare>(sql`
    select original.id as "paymentId", original.client_id as "clientId", original.method, ${lineJson} as line,
      coalesce(${visitValue(bookingToRefund)}, 0) as "toRefund", coalesce(${unearned}, 0) as unearned
    from (
      select ${lineOfShare}, coalesce(${payments.refundOfId}, ${payments.id}) as payment_id,
        sum(${paymentShares.amount}) as amount
      from ${paymentShares} join ${payments} on ${payments.id} = ${paymentShares.paymentId}
      where (${where}) and ${payments.voidedAt} is null
      group by 1, 2, 3
    ) as line
    join ${payments} as original on original.id = line.payment_id
    ${aboutLine}
    where line.amount > 0
    order by original.seq desc, about.since desc`);

export const heldOfPayment = heldShares(
  sql`${payments.id} = ${arg("paymentId")} or ${payments.refundOfId} = ${arg("paymentId")}`,
);
export const heldForVisit = heldShares(sql`${paymentShares.bookingId} = ${arg("bookingId")}`);
export const heldForPass = heldShares(sql`${paymentShares.passId} = ${arg("passId")}`);
