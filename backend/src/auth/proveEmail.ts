import { and, eq, isNull } from "drizzle-orm";
import { only } from "../db/sqlParts";
import { studioTransaction } from "../db/studioTransaction";
import { users } from "../db/tables/accounts";
import { clients } from "../db/tables/clients";
import { staff } from "../db/tables/studios";
import type { Runtime } from "../platform/runtime";
import { spendCode } from "./codes";

type User = typeof users.$inferSelect;

/** Attaches the cards and staff records that were waiting for this address. Every sign-in repeats it. */
async function claimWaitingRecords(runtime: Runtime, { id: userId, email }: User): Promise<void> {
  const { db } = runtime;
  const waitingCards = and(eq(clients.email, email), isNull(clients.userId), clients.claimable);
  const waitingSeats = and(eq(staff.email, email), isNull(staff.userId), isNull(staff.removedAt));
  const inStudios = await db
    .select({ studioId: clients.studioId })
    .from(clients)
    .where(waitingCards)
    .union(db.select({ studioId: staff.studioId }).from(staff).where(waitingSeats));

  for (const { studioId } of inStudios) {
    await studioTransaction(runtime, { studioId, topics: ["clients", "staff"] }, async (tx) => {
      await tx.db
        .update(clients)
        .set({ userId, relation: null })
        .where(and(waitingCards, eq(clients.studioId, studioId)));
      await tx.db
        .update(staff)
        .set({ userId })
        .where(and(waitingSeats, eq(staff.studioId, studioId)));
    });
  }
}

/** The account of whoever gives the right code, made on their first sign-in. */
export async function proveEmail(runtime: Runtime, email: string, code: string): Promise<User> {
  await spendCode(runtime, email, code);
  const rows = await runtime.db
    .insert(users)
    .values({ email, createdAt: runtime.clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  const user = only(rows);
  await claimWaitingRecords(runtime, user);
  return user;
}
