import type { Instant } from "@studiolo/contract/time";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../db/connection";
import { arg, preparedByShape, type preparedSql } from "../db/prepared";
import { studioTransaction } from "../db/studioTransaction";
import { studios } from "../db/tables/studios";
import { notifyClients, type ClientNoticeDraft } from "../notices/notify";
import type { JobDefinition } from "../platform/jobs";

export type DueNotice = ClientNoticeDraft & { studioId: string; onceKey: string };

interface PeriodicNotices {
  name: string;
  every: string;
  /** What is due and has not been told, in one studio or in all. */
  findDue(db: Db, search: { now: Instant; studioId: string | null }): Promise<DueNotice[]>;
}

/** Takes `studioId`, which is null for all studios. A search of one has its own plan, which reads no other. */
export function searchOfStudios<Row extends object>(
  statement: (isSearched: SQL) => SQL,
): ReturnType<typeof preparedSql<Row>> {
  const search = preparedByShape<{ isOfOne: boolean }, Row>(({ isOfOne }) =>
    statement(isOfOne ? sql`${studios.id} = ${arg("studioId")}` : sql`true`),
  );
  return (db, values) => search({ isOfOne: values.studioId !== null })(db, values);
}

/** A job for notices that time brings about. Nothing is planned ahead, so no change can leave a wrong one behind. */
export function periodicNotices({ findDue, ...job }: PeriodicNotices): JobDefinition<void> {
  return {
    ...job,
    async run(runtime) {
      const due = await findDue(runtime.db, { now: runtime.clock.now(), studioId: null });
      for (const studioId of new Set(due.map((notice) => notice.studioId))) {
        // Looked up again under the lock, where no cancellation and no other process can come between.
        await studioTransaction(runtime, { studioId, topics: [] }, async (tx) =>
          notifyClients(tx, await findDue(tx.db, { now: tx.now, studioId })),
        );
      }
    },
  };
}
