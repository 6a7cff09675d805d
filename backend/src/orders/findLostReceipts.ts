import { addMinutes } from "@studiolo/contract/time";
import { and, eq, gt, sql } from "drizzle-orm";
import { studioTransaction } from "../db/studioTransaction";
import { orders } from "../db/tables/passes";
import { defineJob } from "../platform/jobs";
import type { Runtime } from "../platform/runtime";
import { checkOrder } from "./checkOrder";

interface OpenOrder {
  studioId: string;
  orderId: string;
}

const isOpen = sql`${orders.status} = 'open'`;

async function askProviderAbout(runtime: Runtime, { studioId, orderId }: OpenOrder): Promise<void> {
  const receipt = await runtime.payments?.findReceipt(studioId, orderId);
  if (!receipt) return;
  await studioTransaction(runtime, { studioId, topics: [] }, async ({ db }) => {
    await db
      .update(orders)
      .set({ status: "pending", receipt })
      .where(and(eq(orders.id, orderId), isOpen));
    await checkOrder.enqueue(db, [{ orderId }]);
  });
}

/** An app that is closed in the middle of paying hands in no receipt, though the buyer has been charged. */
async function findLostReceipts(runtime: Runtime, hoursBack: number): Promise<void> {
  const open = await runtime.db
    .select({ studioId: orders.studioId, orderId: orders.id })
    .from(orders)
    .where(and(isOpen, gt(orders.createdAt, addMinutes(runtime.clock.now(), -hoursBack * 60))));
  for (const order of open) {
    await askProviderAbout(runtime, order).catch((error: unknown) =>
      runtime.log.warn({ err: error }, "an open order could not be checked"),
    );
  }
}

export const findRecentReceipts = defineJob({
  name: "findRecentReceipts",
  every: "* * * * *",
  run: (runtime) => findLostReceipts(runtime, 1),
});

/** For what an outage of ours, or of the provider, kept the other job from finding. */
export const findOlderReceipts = defineJob({
  name: "findOlderReceipts",
  every: "30 * * * *",
  run: (runtime) => findLostReceipts(runtime, 72),
});
