import { moneyText } from "@studiolo/contract/currency";
import { totalOf, type BalanceLine, type Payment, type PaymentMethod } from "@studiolo/contract/money/shapes";
import { sql } from "drizzle-orm";
import { makeId } from "../db/columns";
import { logChanges } from "../db/logChanges";
import { arg } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { payments, paymentShares } from "../db/tables/money";
import type { StaffActor } from "../platform/actor";
import { purposeOf } from "./lines";
import { postToBooks } from "./postToBooks";
import { refreshHolders } from "./refreshHolders";

type Share = BalanceLine & { waived?: number };

export interface Entry {
  clientId: string;
  method: PaymentMethod;
  /** One for each line. They are negative in a refund. */
  shares: Share[];
  bookingId?: string;
  passId?: string;
  refundOfId?: string;
  reason?: string;
}

const insertEntry = postToBooks(sql`
  entry as (
    insert into ${payments}
      (id, studio_id, client_id, amount, method, purpose, booking_id, pass_id, refund_of_id, reason, taken_by_id, at, date)
    values (${arg("id")}, ${arg("studioId")}, ${arg("clientId")}, ${arg("amount")}, ${arg("method")},
      ${arg("purpose")}, ${arg("bookingId")}, ${arg("passId")}, ${arg("refundOfId")}, ${arg("reason")},
      ${arg("staffId")}, ${arg("now")}, ${arg("today")})
    returning *
  ), share as (
    select kind, id, amount, coalesce(waived, 0) as waived
    from json_to_recordset(${arg("shares")}) as given(kind text, id uuid, amount int, waived int)
  ), stored as (
    insert into ${paymentShares} (studio_id, payment_id, booking_id, pass_id, balance_id, amount, waived)
    select entry.studio_id, entry.id, case kind when 'visit' then share.id end, case kind when 'pass' then share.id end,
      case kind when 'opening' then share.id end, share.amount, share.waived
    from entry, share
  )`);

export function announceEntry(
  tx: StudioTx,
  actor: StaffActor | null,
  happened: string,
  {
    id,
    clientId,
    amount,
    method,
    purpose,
  }: Pick<Payment, "id" | "clientId" | "amount" | "method" | "purpose">,
): void {
  const summary = `${happened} ${moneyText(Math.abs(amount), tx.studio.currency)} (${method}): ${purpose}`;
  logChanges(tx, actor, [{ about: "payment", aboutId: id, clientId, summary }]);
  refreshHolders(tx, [clientId]);
}

/**
 * Writes a payment or refund whose shares the caller has checked. Only a caller that needs the entry waits for it.
 * A null actor is an online purchase.
 */
export function recordPayment(tx: StudioTx, actor: StaffActor | null, entry: Entry): Promise<Payment> {
  const { clientId, method, shares, bookingId, passId, refundOfId, reason } = entry;
  const kinds = shares.map(({ kind }) => kind);
  const values = {
    id: makeId(),
    studioId: tx.studio.id,
    clientId,
    amount: totalOf(shares),
    method,
    purpose: purposeOf(shares),
    bookingId,
    passId,
    refundOfId,
    reason,
    staffId: actor?.staffId,
    now: tx.now,
    today: tx.today,
    shares: JSON.stringify(shares),
  };
  const posting = insertEntry(tx, values, kinds);
  announceEntry(tx, actor, refundOfId ? "Refunded" : "Took", values);
  return posting;
}
