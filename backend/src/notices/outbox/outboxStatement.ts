import { sql, type SQL } from "drizzle-orm";
import { namedStatement } from "../../db/prepared";
import { only } from "../../db/sqlParts";
import type { StudioTx } from "../../db/studioTransaction";
import { awaitedLater } from "../../platform/awaitedLater";

/** With a channel's name after it, the name of the job that sends for that channel. */
export const deliveryJobPrefix = "deliver:";

/** Selects the `channels` in `queued (channel)`. */
export const queuedChannels = sql`to_json(array(select channel from queued)) as channels`;

/**
 * A statement that fills the outbox and selects `queuedChannels`, whose jobs are woken after the commit.
 * It may use the values `studioId`, `now` and `today`. Like any sent statement, it need not be waited for.
 */
export function outboxStatement<Row extends object>(
  statement: SQL,
): (tx: StudioTx, values: object) => Promise<Row & { channels: string[] }> {
  const withValues = namedStatement(statement);
  return ({ send, studio, now, today, jobsToWake }, values) => {
    const sent = send<Row & { channels: string[] }>(
      withValues({ studioId: studio.id, now, today, ...values }),
    );
    return awaitedLater(
      sent.then(({ rows }) => {
        for (const channel of only(rows).channels) jobsToWake.add(deliveryJobPrefix + channel);
        return only(rows);
      }),
    );
  };
}
