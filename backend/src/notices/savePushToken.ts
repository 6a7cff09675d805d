import type { Db } from "../db/connection";
import { pushTokens } from "../db/tables/notices";
import type { Caller } from "../platform/actor";

/** A token has one owner: whoever signed in on that device last. */
export async function savePushToken(db: Db, { userId, signInId }: Caller, token: string): Promise<void> {
  await db
    .insert(pushTokens)
    .values({ token, userId, signInId })
    .onConflictDoUpdate({ target: pushTokens.token, set: { userId, signInId } });
}
