import { eq } from "drizzle-orm";
import { studioTransaction } from "../../backend/src/db/studioTransaction";
import { deliveries } from "../../backend/src/db/tables/notices";
import { notifyAndListUnreached } from "../../backend/src/notices/notify";

export function inStudio({ runtime }, studio, work) {
  return studioTransaction(runtime, { studioId: studio.id, topics: [] }, work);
}

/** Sends each card a notice, by default one that is mailed too. Resolves to the call list. */
export function tellClients(server, studio, clientIds: string[], details = {}) {
  const news = { kind: "session_cancelled", title: "Class cancelled", body: "Yoga", ...details } as const;
  const drafts = clientIds.map((clientId) => ({ ...news, clientId, until: "2027-03-03" }));
  return inStudio(server, studio, (tx) => notifyAndListUnreached(tx, drafts));
}

/** The studio's rows of the outbox, oldest first. */
export async function outboxOf({ runtime }, studio) {
  return runtime.db
    .select()
    .from(deliveries)
    .where(eq(deliveries.studioId, studio.id))
    .orderBy(deliveries.seq);
}
