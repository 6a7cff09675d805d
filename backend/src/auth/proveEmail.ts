import { and, eq, isNull, type SQL } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import { only } from "../db/sqlParts";
import { studioTransaction } from "../db/studioTransaction";
import { users } from "../db/tables/accounts";
import { clients } from "../db/tables/clients";
import { staff } from "../db/tables/studios";
import type { Runtime } from "../platform/runtime";
import { spendCode } from "./codes";

type User = typeof users.$inferSelect;

const isWaitingCard = (email: string | SQL): SQL | undefined =>
  and(eq(clients.email, email), isNull(clients.userId), clients.claimable);
const isWaitingSeat = (email: string | SQL): SQL | undefined =>
  and(eq(staff.email, email), isNull(staff.userId), isNull(staff.removedAt));

const studiosWaiting = prepared((db) =>
  db
    .select({ studioId: clients.studioId })
    .from(clients)
    .where(isWaitingCard(arg("email")))
    .union(
      db
        .select({ studioId: staff.studioId })
        .from(staff)
        .where(isWaitingSeat(arg("email"))),
    ),
);

const accountFor = prepared((db) =>
  db
    .insert(users)
    .values({ email: arg("email"), createdAt: arg("now") })
    .onConflictDoUpdate({ target: users.email, set: { email: arg("email") } })
    .returning(),
);

/** Attaches the cards and staff records that were waiting for this address. Every sign-in repeats it. */
async function claimWaitingRecords(runtime: Runtime, { id: userId, email }: User): Promise<void> {
  for (const { studioId } of await studiosWaiting(runtime.db).execute({ email })) {
    await studioTransaction(runtime, { studioId, topics: ["clients", "staff"] }, async (tx) => {
      await tx.db
        .update(clients)
        .set({ userId, relation: null })
        .where(and(isWaitingCard(email), eq(clients.studioId, studioId)));
      await tx.db
        .update(staff)
        .set({ userId })
        .where(and(isWaitingSeat(email), eq(staff.studioId, studioId)));
    });
  }
}

/** The account of whoever gives the right code, made on their first sign-in. */
export async function proveEmail(runtime: Runtime, email: string, code: string): Promise<User> {
  const values = { email, now: runtime.clock.now() };
  const user = only(await spendCode(runtime, email, code, (db) => accountFor(db).execute(values)));
  await claimWaitingRecords(runtime, user);
  return user;
}
