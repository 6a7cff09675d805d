import { sql, type SQL } from "drizzle-orm";
import { preparedSql } from "../../db/prepared";
import { only } from "../../db/sqlParts";
import type { StudioTx } from "../../db/studioTransaction";

/** With a channel's name after it, the name of the job that sends for that channel. */
export const deliveryJobPrefix = "deliver:";

/** Selects the `channels` in `queued (channel)`. */
export const queuedChannels = sql`array(select distinct channel from queued) as channels`;

/**
 * A statement that fills the outbox and selects `queuedChannels`, whose jobs are woken after the commit.
 * It may use the values `studioId`, `now` and `today`.
 */
export function outboxStatement<Row extends object>(
  statement: SQL,
): (tx: StudioTx, values: object) => Promise<Row & { channels: string[] }> {
  const write = preparedSql<Row & { channels: string[] }>(statement);
  return async ({ db, studio, now, today, jobsToWake }, values) => {
    const row = only(await write(db, { studioId: studio.id, now, today, ...values }));
    for (const channel of row.channels) jobsToWake.add(deliveryJobPrefix + channel);
    return row;
  };
}
