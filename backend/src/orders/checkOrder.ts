import { moneyTopics } from "@studiolo/contract/money/routes";
import { and, eq, sql } from "drizzle-orm";
import { studioTransaction } from "../db/studioTransaction";
import { orders } from "../db/tables/passes";
import { defineJob } from "../platform/jobs";
import { settleOrder } from "./settleOrder";

const isPending = sql`${orders.status} = 'pending'`;

/** Asks the provider about an order's receipt, outside the studio's lock. */
export const checkOrder = defineJob<{ orderId: string }>({
  name: "checkOrder",
  async run(runtime, { orderId }) {
    const [order] = await runtime.db
      .select({ studioId: orders.studioId, receipt: orders.receipt })
      .from(orders)
      .where(and(eq(orders.id, orderId), isPending));
    if (!order?.receipt || !runtime.payments) return;

    const { studioId, receipt } = order;
    const check = await runtime.payments.checkReceipt(studioId, receipt);
    if (check.status === "pending") return;
    await studioTransaction(runtime, { studioId, topics: moneyTopics }, (tx) =>
      settleOrder(tx, { orderId, receipt }, check),
    );
  },
});

/** Finishes slow payments whether or not the buyer's app is still open. */
export const checkPendingOrders = defineJob({
  name: "checkPendingOrders",
  every: "* * * * *",
  async run(runtime) {
    const pending = await runtime.db.select({ orderId: orders.id }).from(orders).where(isPending);
    for (const order of pending) {
      await checkOrder
        .run(runtime, order)
        .catch((error: unknown) => runtime.log.warn({ err: error }, "a receipt could not be checked"));
    }
  },
});
