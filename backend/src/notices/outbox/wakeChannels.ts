import { sql } from "drizzle-orm";

/** With a channel's name after it, the name of the job that sends for that channel. */
export const deliveryJobPrefix = "deliver:";

/** Starts one job for each channel in `queued (channel)`, and gives their number. */
export const wakeQueuedChannels = sql`(
  select count((graphile_worker.add_job(${deliveryJobPrefix}::text || channel)).id)
  from (select distinct channel from queued) as waiting
)`;
