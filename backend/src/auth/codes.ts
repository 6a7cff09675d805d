import { randomInt } from "node:crypto";
import { Refusal } from "@studiolo/contract/Refusal";
import { addMinutes, minutesBetween, type Instant } from "@studiolo/contract/time";
import { desc, eq, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { lockedTransaction } from "../db/lockedTransaction";
import { arg, namedStatement, prepared } from "../db/prepared";
import { only } from "../db/sqlParts";
import { signInCodes, signInFailures } from "../db/tables/signIn";
import { together } from "../db/together";
import type { Runtime } from "../platform/runtime";
import { keyedDigest } from "../platform/secrets";

export const codeLifetimeMin = 10;
const lockoutMin = 10;
const allowedFailures = 5;
// A slow first mail may arrive after its resend.
const liveCodes = 2;

function hashOf({ settings }: Runtime, subject: string, code: string): string {
  return keyedDigest(settings.secretKey, "sign-in code", `${subject} ${code}`);
}

const insertCode = prepared((db) =>
  db
    .insert(signInCodes)
    .values({ subject: arg("subject"), codeHash: arg("codeHash"), expiresAt: arg("expiresAt") })
    .returning({ seq: signInCodes.seq }),
);

/** Makes a code for an address or chat and hands it to `deliver`. An undelivered one displaces no other. */
export async function issueCode(
  runtime: Runtime,
  subject: string,
  deliver: (code: string) => Promise<void>,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const expiresAt = addMinutes(runtime.clock.now(), codeLifetimeMin);
  const row = { subject, codeHash: hashOf(runtime, subject, code), expiresAt };
  const { seq } = only(await insertCode(runtime.db).execute(row));
  try {
    await deliver(code);
  } catch (error) {
    await runtime.db.delete(signInCodes).where(eq(signInCodes.seq, seq));
    throw error;
  }
}

const isSubjectsCode = eq(signInCodes.subject, arg("subject"));
const isSubjectsTally = eq(signInFailures.subject, arg("subject"));
const failuresOf = prepared((db) => db.select().from(signInFailures).where(isSubjectsTally));
const newestCodesOf = prepared((db) =>
  db.select().from(signInCodes).where(isSubjectsCode).orderBy(desc(signInCodes.seq)).limit(liveCodes),
);
const forgetSubject = namedStatement(sql`
  with codes as (delete from ${signInCodes} where ${isSubjectsCode})
  delete from ${signInFailures} where ${isSubjectsTally}`);

async function judgeGuess(db: Db, subject: string, codeHash: string, now: Instant): Promise<Refusal | null> {
  const [[failures], codes] = await together(
    failuresOf(db).execute({ subject }),
    newestCodesOf(db).execute({ subject }),
  );
  const waitMin = failures?.count === allowedFailures ? lockoutMin - minutesBetween(failures.lastAt, now) : 0;
  if (waitMin > 0) return new Refusal("locked_out", { retryAfterSeconds: Math.ceil(waitMin * 60) });

  if (codes.some((code) => code.codeHash === codeHash && code.expiresAt > now)) return null;

  // The count starts again once a lockout has been served.
  const tally = { count: ((failures?.count ?? 0) % allowedFailures) + 1, lastAt: now };
  await db
    .insert(signInFailures)
    .values({ subject, ...tally })
    .onConflictDoUpdate({ target: signInFailures.subject, set: tally });
  return tally.count === allowedFailures
    ? new Refusal("wrong_code_last_try", { retryAfterSeconds: lockoutMin * 60 })
    : new Refusal("wrong_code");
}

/**
 * Uses up a right code, or refuses. Guesses take turns, so parallel ones get no extra tries.
 * `onRight` runs in the same transaction, so its failure leaves the code unspent.
 */
export async function spendCode<Result = void>(
  runtime: Runtime,
  subject: string,
  code: string,
  onRight?: (db: Db) => Promise<Result>,
): Promise<Result> {
  const outcome = await lockedTransaction(runtime.pool, `code ${subject}`, async (db, send) => {
    const refusal = await judgeGuess(db, subject, hashOf(runtime, subject, code), runtime.clock.now());
    if (refusal) return refusal;
    send(forgetSubject({ subject }));
    return onRight?.(db);
  });
  // Thrown only now, or the rollback would forget the failure.
  if (outcome instanceof Refusal) throw outcome;
  return outcome as Result;
}
