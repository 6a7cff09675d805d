import type { PassSale } from "@studiolo/contract/passes/routes";
import type { Pass } from "@studiolo/contract/passes/shapes";
import { Refusal } from "@studiolo/contract/Refusal";
import { cardToServe } from "../cards/findCard";
import type { StudioTx } from "../db/studioTransaction";
import { together } from "../db/together";
import type { StaffActor } from "../platform/actor";
import { issuePass } from "./issuePass";
import { findTypeOnSale } from "./passTypes";

/** A sale copies the type's terms. What is not paid now stays due on the pass. */
export async function sellPass(tx: StudioTx, actor: StaffActor, sale: PassSale): Promise<Pass> {
  const { clientId, typeId, payment, startsOn = tx.today, shared = false } = sale;
  const [, type] = await together(cardToServe(tx, actor, clientId), findTypeOnSale(tx, typeId));
  const price = sale.price ?? type.price;
  if (payment && payment.amount > price) {
    throw new Refusal("pass_overpaid", { price, currency: tx.studio.currency });
  }
  return issuePass(tx, actor, { ...type, clientId, typeId, price, startsOn, shared, payment });
}
