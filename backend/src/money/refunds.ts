import type { RefundRequest } from "@studiolo/contract/money/routes";
import { totalOf, type Payment } from "@studiolo/contract/money/shapes";
import { Refusal } from "@studiolo/contract/Refusal";
import type { List } from "@studiolo/contract/values";
import { and, eq } from "drizzle-orm";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import type { StaffActor } from "../platform/actor";
import { findPayment } from "./findPayment";
import { heldForVisit, heldOfPayment, type HeldShare } from "./heldShares";
import { planRefund } from "./planRefund";
import { recordPayment, type Entry } from "./recordPayment";

export async function refundFrom(
  tx: StudioTx,
  actor: StaffActor,
  held: HeldShare[],
  { amount, method, reason, bookingId, passId }: RefundRequest & Pick<Entry, "bookingId" | "passId">,
): Promise<Payment[]> {
  const most = totalOf(held.map(({ line }) => line));
  if (amount > most) throw new Refusal("refund_too_large", { most, currency: tx.studio.currency });

  const refunds: Payment[] = [];
  for (const planned of planRefund(amount, held)) {
    const entry = { ...planned, method: method ?? planned.method, reason, bookingId, passId };
    refunds.push(await recordPayment(tx, actor, entry));
  }
  return refunds;
}

export async function refundPayment(
  tx: StudioTx,
  actor: StaffActor,
  { paymentId, ...request }: RefundRequest & { paymentId: string },
): Promise<Payment> {
  const payment = await findPayment(tx, actor, paymentId);
  if (payment.voided) throw new Refusal("payment_voided");
  return only(await refundFrom(tx, actor, await heldOfPayment(tx.db, { paymentId }), request));
}

export async function refundVisit(
  tx: StudioTx,
  actor: StaffActor,
  request: RefundRequest & { bookingId: string },
): Promise<List<Payment>> {
  const { bookingId } = request;
  const isOurs = and(eq(bookings.id, bookingId), eq(bookings.studioId, tx.studio.id));
  if (!(await tx.db.$count(bookings, isOurs))) throw new Refusal("not_found", { what: "booking" });
  return { items: await refundFrom(tx, actor, await heldForVisit(tx.db, { bookingId }), request) };
}
