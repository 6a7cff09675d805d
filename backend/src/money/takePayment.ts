import type { DueTarget, Tender } from "@studiolo/contract/money/routes";
import { totalOf, type Payment } from "@studiolo/contract/money/shapes";
import { Refusal } from "@studiolo/contract/Refusal";
import type { StudioTx } from "../db/studioTransaction";
import type { StaffActor } from "../platform/actor";
import { getDues } from "./getDues";
import { recordPayment } from "./recordPayment";
import { spread } from "./spread";

/** Pays the named booking or pass, or else the oldest debt first. */
export async function takePayment(
  tx: StudioTx,
  actor: StaffActor,
  { amount, method, clientId, bookingId, passId }: DueTarget & Tender,
): Promise<Payment> {
  const target = { clientId, bookingId, passId };
  const { lines } = await getDues(tx, actor, target);
  const due = totalOf(lines);
  if (amount > due) throw new Refusal("overpayment", { most: due, currency: tx.studio.currency });
  return recordPayment(tx, actor, { ...target, method, shares: spread(amount, lines) });
}
