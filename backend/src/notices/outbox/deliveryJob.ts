import type { DeliveryRow } from "../../db/tables/notices";
import type { JobDefinition } from "../../platform/jobs";
import type { Runtime } from "../../platform/runtime";
import {
  claimDeliveries,
  finishDelivery,
  postponeDelivery,
  scheduleNextRound,
  type Delivery,
} from "./outbox";
import { deliveryJobPrefix } from "./outboxStatement";

/** `refused` is for good. `held` waits for the end of the bot's pause or problem. Throwing tries again later. */
export type SendResult = "sent" | "refused" | "outdated" | "held";
type Send<Content> = (runtime: Runtime, delivery: Delivery<Content>) => Promise<SendResult>;

const longestDelaySeconds = 300;

/**
 * The job that sends one channel's rows of the outbox, a batch at a time. Writes wake it, and it runs
 * every minute for what a killed process left. It holds one worker at most, so a stalled channel starves no other.
 */
export function deliveryJob<Content>(
  channel: DeliveryRow["channel"],
  send: Send<Content>,
): JobDefinition<void> {
  const busy = new WeakSet<Runtime>();

  async function attempt(runtime: Runtime, delivery: Delivery<Content>): Promise<void> {
    const { db, log } = runtime;
    const { seq, attempts, isOutdated } = delivery;
    try {
      const outcome = isOutdated ? "outdated" : await send(runtime, delivery);
      if (outcome === "held") await postponeDelivery(db, { seq, seconds: 0 });
      else await finishDelivery(db, { seq, outcome });
    } catch (error) {
      log.warn({ err: error, channel, attempts }, "delivery failed and will be retried");
      await postponeDelivery(db, { seq, seconds: Math.min(2 ** attempts / 4, longestDelaySeconds) });
    }
  }

  async function run(runtime: Runtime): Promise<void> {
    // The round under way ends by looking for more, so this call is not lost.
    if (busy.has(runtime)) return;
    busy.add(runtime);
    try {
      const batch = await claimDeliveries(runtime.db, { channel, now: runtime.clock.now() });
      await Promise.all(batch.map((delivery) => attempt(runtime, delivery as Delivery<Content>)));
    } finally {
      busy.delete(runtime);
    }
    await scheduleNextRound(runtime.db, { channel });
  }

  return { name: deliveryJobPrefix + channel, every: "* * * * *", run };
}
