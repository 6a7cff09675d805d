import { Refusal } from "@studiolo/contract/Refusal";
import { and, eq, isNull } from "drizzle-orm";
import { endSignIns } from "../auth/signOut";
import type { Db } from "../db/connection";
import { lockedTransaction } from "../db/lockedTransaction";
import { studioTransaction } from "../db/studioTransaction";
import { users } from "../db/tables/accounts";
import { clients } from "../db/tables/clients";
import { conversations } from "../db/tables/inbox";
import { deliveries } from "../db/tables/notices";
import { reviews } from "../db/tables/reviews";
import { signInCodes, signIns } from "../db/tables/signIn";
import { staff, studios } from "../db/tables/studios";
import { clientActor, type Caller } from "../platform/actor";
import type { Runtime } from "../platform/runtime";
import { leaveStudio } from "./leaveStudio";

const topics = ["clients", "bookings", "schedule", "staff", "money", "passes", "inbox", "reviews"] as const;

/** The studios that still have something of the account. An owner is refused. */
async function studiosToLeave(db: Db, userId: string): Promise<{ studioId: string }[]> {
  const owned = await db.select({ name: studios.name }).from(studios).where(eq(studios.ownerId, userId));
  if (owned.length > 0) throw new Refusal("account_owns_studio", { names: owned.map(({ name }) => name) });
  const studiosWith = (table: typeof clients | typeof staff | typeof conversations | typeof reviews) =>
    db.select({ studioId: table.studioId }).from(table).where(eq(table.userId, userId));
  return studiosWith(clients)
    .union(studiosWith(staff))
    .union(studiosWith(conversations))
    .union(studiosWith(reviews));
}

/** Deletes the account if no studio has anything of it; otherwise returns those that do. */
function removeIfFree(runtime: Runtime, { userId, email }: Caller): Promise<{ studioId: string }[]> {
  return lockedTransaction(runtime.pool, `account ${userId}`, async (db) => {
    // This lock makes a booking that is under way on another device finish first, or wait and fail.
    await db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("update");
    const remaining = await studiosToLeave(db, userId);
    if (remaining.length > 0) return remaining;
    await endSignIns(db, eq(signIns.userId, userId));
    await db.delete(signInCodes).where(eq(signInCodes.subject, email));
    // Mail that counts against a studio's limit went to an address that the studio typed, and is its own record.
    await db.delete(deliveries).where(and(eq(deliveries.address, email), isNull(deliveries.countsOn)));
    await db.delete(users).where(eq(users.id, userId));
    return [];
  });
}

/** The sign-in goes last, so a deletion that was cut short can simply be asked for again. */
export async function deleteAccount(runtime: Runtime, caller: Caller): Promise<void> {
  let remaining = await removeIfFree(runtime, caller);
  while (remaining.length > 0) {
    for (const { studioId } of remaining) {
      await studioTransaction(runtime, { studioId, topics }, (tx) => leaveStudio(tx, clientActor(caller)));
    }
    remaining = await removeIfFree(runtime, caller);
  }
}
