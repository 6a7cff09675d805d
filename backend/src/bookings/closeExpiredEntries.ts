import { and, eq, not, sql } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import { studioTransaction } from "../db/studioTransaction";
import { waitlistEntries } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { sessions } from "../db/tables/schedule";
import { services } from "../db/tables/studios";
import { defineJob } from "../platform/jobs";
import { removeEntries } from "./removeEntries";
import { tellSkippedWaiters } from "./tellSkippedWaiters";
import { isEntryOpen } from "./waitlistSql";

const studiosWithExpired = prepared((db) =>
  db
    .selectDistinct({ studioId: waitlistEntries.studioId })
    .from(waitlistEntries)
    .innerJoin(sessions, eq(sessions.id, waitlistEntries.sessionId))
    .where(not(isEntryOpen)),
);

const expiredWaiters = prepared((db) =>
  db
    .select({
      entryId: waitlistEntries.id,
      session: { serviceName: services.name, start: sessions.start },
      card: { id: clients.id, name: clients.name },
      reason: sql<"expired">`'expired'`,
    })
    .from(waitlistEntries)
    .innerJoin(clients, eq(clients.id, waitlistEntries.clientId))
    .innerJoin(sessions, eq(sessions.id, waitlistEntries.sessionId))
    .innerJoin(services, eq(services.id, sessions.serviceId))
    .where(and(eq(waitlistEntries.studioId, arg("studioId")), not(isEntryOpen))),
);

/** Tells people that no place came free in time, so that they can make other plans. */
export const closeExpiredEntries = defineJob({
  name: "closeExpiredEntries",
  every: "*/5 * * * *",
  async run(runtime) {
    for (const { studioId } of await studiosWithExpired(runtime.db).execute({ now: runtime.clock.now() })) {
      await studioTransaction(runtime, { studioId, topics: ["bookings"] }, async (tx) => {
        const waiters = await expiredWaiters(tx.db).execute({ studioId, now: tx.now });
        const entryIds = waiters.map(({ entryId }) => entryId);
        removeEntries(tx, entryIds);
        tellSkippedWaiters(tx, waiters);
      });
    }
  },
});
