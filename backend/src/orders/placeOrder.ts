import type { Order } from "@studiolo/contract/orders/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { cardToServe } from "../cards/findCard";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { orders } from "../db/tables/passes";
import { findTypeOnSale } from "../passes/passTypes";
import type { Actor } from "../platform/actor";
import { orderColumns } from "./findOrders";

/** Fixes the terms and the price that a receipt has to match. */
export async function placeOrder(
  tx: StudioTx,
  actor: Actor,
  { typeId, clientId }: { typeId: string; clientId?: string },
): Promise<Order> {
  const { id: studioId, currency, onlinePayment } = tx.studio;
  const { id: _id, archived: _archived, ...terms } = await findTypeOnSale(tx, typeId);
  if (!onlinePayment || !tx.runtime.payments) throw new Refusal("online_payment_off");
  // A free pass is the studio's to give.
  if (terms.price === 0) throw new Refusal("pass_not_sold_online");

  const card = await cardToServe(tx, actor, clientId);
  const rows = await tx.db
    .insert(orders)
    .values({ ...terms, studioId, currency, typeId, clientId: card.id, status: "open", createdAt: tx.now })
    .returning(orderColumns);
  return only(rows);
}
