import { Refusal } from "@studiolo/contract/Refusal";
import { eq, type SQL } from "drizzle-orm";
import type { Db } from "../db/connection";
import { signIns } from "../db/tables/signIn";
import type { Caller } from "../platform/actor";
import { broadcast } from "../platform/realtime/broadcast";

/** Revokes the matching tokens and closes their sockets. */
export async function endSignIns(db: Db, which: SQL): Promise<void> {
  const ended = await db.delete(signIns).where(which).returning({ signedOutUserId: signIns.userId });
  await broadcast(db, ended);
}

export async function signOut(db: Db, caller: Caller, everywhere: boolean): Promise<void> {
  if (everywhere && caller.onlyStudioId) throw new Refusal("confirm_by_email");
  await endSignIns(db, everywhere ? eq(signIns.userId, caller.userId) : eq(signIns.id, caller.signInId));
}
