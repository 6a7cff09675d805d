import type { Order } from "@studiolo/contract/orders/routes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { arg, namedStatement } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { orders } from "../db/tables/passes";
import type { Actor } from "../platform/actor";
import { checkOrder } from "./checkOrder";
import { ownOrder } from "./findOrders";

const storeReceipt = namedStatement(sql`
  update ${orders} set status = 'pending', receipt = ${arg("receipt")} where id = ${arg("orderId")}`);

/** Stores the receipt before anyone is asked about it, so that no crash or closed app can lose a payment. */
export async function submitReceipt(
  tx: StudioTx,
  { userId }: Actor,
  { orderId, receipt }: { orderId: string; receipt: string },
): Promise<Order> {
  const [row] = await ownOrder(tx.db).execute({ orderId, userId, studioId: tx.studio.id });
  const { order, receipt: earlier } = found(row, "order");
  const isPending = order.status === "pending";
  if (isPending && earlier !== receipt) throw new Refusal("order_being_checked");
  if (order.status === "paid" || (!isPending && earlier === receipt)) return order;

  tx.send(storeReceipt({ orderId, receipt }));
  await checkOrder.enqueue(tx.db, [{ orderId }]);
  return { ...order, status: "pending" };
}
