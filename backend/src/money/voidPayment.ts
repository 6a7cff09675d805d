import type { Payment } from "@studiolo/contract/money/shapes";
import { voidObstacle } from "@studiolo/contract/money/voidObstacle";
import { Refusal } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { payments, paymentShares } from "../db/tables/money";
import type { StaffActor } from "../platform/actor";
import { findPayment } from "./findPayment";
import { lineOfShare } from "./lines";
import { postToBooks, type LineKind } from "./postToBooks";
import { announceEntry } from "./recordPayment";

interface VoidWish {
  paymentId: string;
  reason: string;
}

const markVoided = postToBooks(sql`
  entry as (
    update ${payments}
    set voided_at = ${arg("now")}, voided_by_id = ${arg("staffId")}, void_reason = ${arg("reason")}
    where ${payments.id} = ${arg("paymentId")}
    returning *
  ), share as (
    select ${lineOfShare}, -sum(amount)::int as amount, -sum(waived)::int as waived
    from ${paymentShares} where ${paymentShares.paymentId} = ${arg("paymentId")} group by 1, 2
  )`);

/** For an entry that the caller knows to be voidable. */
export async function voidEntry(
  tx: StudioTx,
  actor: StaffActor,
  wish: VoidWish,
  kinds?: LineKind[],
): Promise<Payment> {
  const voided = await markVoided(tx, { staffId: actor.staffId, now: tx.now, ...wish }, kinds);
  announceEntry(tx, actor, `Voided a ${voided.refundOfId ? "refund" : "payment"} of`, voided);
  return voided;
}

/** Takes a mistaken entry out of its own day, as if it had never been made. */
export async function voidPayment(tx: StudioTx, actor: StaffActor, wish: VoidWish): Promise<Payment> {
  const payment = await findPayment(tx, actor, wish.paymentId);
  const obstacle = voidObstacle(payment, actor.role, tx.today);
  if (obstacle) throw new Refusal(obstacle);
  return voidEntry(tx, actor, wish);
}
