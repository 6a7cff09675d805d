import type { RefundRequest } from "@studiolo/contract/money/routes";
import { totalOf, type Payment } from "@studiolo/contract/money/shapes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import type { List } from "@studiolo/contract/values";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { together } from "../db/together";
import type { StaffActor } from "../platform/actor";
import { findPayment } from "./findPayment";
import { heldForVisit, heldOfPayment, type HeldShare } from "./heldShares";
import { planRefund } from "./planRefund";
import { recordPayment, type Entry } from "./recordPayment";

const bookingInStudio = preparedSql(sql`
  select from ${bookings} where id = ${arg("bookingId")} and studio_id = ${arg("studioId")}`);

export function refundFrom(
  tx: StudioTx,
  actor: StaffActor,
  held: HeldShare[],
  { amount, method, reason, bookingId, passId }: RefundRequest & Pick<Entry, "bookingId" | "passId">,
): Promise<Payment>[] {
  const most = totalOf(held.map(({ line }) => line));
  if (amount > most) throw new Refusal("refund_too_large", { most, currency: tx.studio.currency });

  return planRefund(amount, held).map((planned) =>
    recordPayment(tx, actor, { ...planned, method: method ?? planned.method, reason, bookingId, passId }),
  );
}

export async function refundPayment(
  tx: StudioTx,
  actor: StaffActor,
  { paymentId, ...request }: RefundRequest & { paymentId: string },
): Promise<Payment> {
  const [payment, held] = await together(
    findPayment(tx, actor, paymentId),
    heldOfPayment(tx.db, { paymentId, now: tx.now }),
  );
  if (payment.voided) throw new Refusal("payment_voided");
  return only(refundFrom(tx, actor, held, request));
}

export async function refundVisit(
  tx: StudioTx,
  actor: StaffActor,
  request: RefundRequest & { bookingId: string },
): Promise<List<Payment>> {
  const { bookingId } = request;
  const [[booking], held] = await together(
    bookingInStudio(tx.db, { bookingId, studioId: tx.studio.id }),
    heldForVisit(tx.db, { bookingId, now: tx.now }),
  );
  found(booking, "booking");
  return { items: await together(...refundFrom(tx, actor, held, request)) };
}
