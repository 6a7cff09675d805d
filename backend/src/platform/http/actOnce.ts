import { limits } from "@studiolo/contract/limits";
import { invalidField, Refusal } from "@studiolo/contract/Refusal";
import { addMinutes } from "@studiolo/contract/time";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Request } from "express";
import { arg, namedStatement, prepared } from "../../db/prepared";
import type { StudioTx } from "../../db/studioTransaction";
import { idempotencyKeys as keys } from "../../db/tables/platform";
import type { Caller } from "../actor";
import { digest } from "../secrets";

export const keyLifetimeMin = 24 * 60;

const earlierAnswer = prepared((db) =>
  db
    .select({ requestHash: keys.requestHash, answer: keys.answer })
    .from(keys)
    .where(
      and(
        eq(keys.userId, arg("userId")),
        eq(keys.route, arg("route")),
        eq(keys.key, arg("key")),
        gt(keys.at, arg("since")),
      ),
    ),
);

const saveAnswer = namedStatement(sql`
  insert into ${keys} (user_id, route, key, request_hash, answer, at)
  values (${arg("userId")}, ${arg("route")}, ${arg("key")}, ${arg("requestHash")}, ${arg("answer")}, ${arg("now")})
  on conflict (user_id, route, key) do update
  set request_hash = excluded.request_hash, answer = excluded.answer, at = excluded.at`);

interface KeyedCall {
  request: Request;
  caller: Caller;
  input: unknown;
}

/**
 * Gives a repeated `Idempotency-Key` its first answer. It runs inside the write's locked transaction,
 * so the key is stored exactly when the write is.
 */
export async function actOnce<Answer>(
  { db, now, atCommit }: Pick<StudioTx, "db" | "now" | "atCommit">,
  { request, caller, input }: KeyedCall,
  act: () => Promise<Answer>,
): Promise<Answer> {
  const key = request.get("Idempotency-Key");
  if (!key) return act();
  if (key.length > limits.nameLength) {
    throw invalidField("Idempotency-Key", `Use at most ${limits.nameLength} characters`);
  }
  const identity = { userId: caller.userId, route: `${request.method} ${request.path}`, key };
  const requestHash = digest(
    JSON.stringify([input, request.query.as, request.file && digest(request.file.buffer)]),
  );

  const [earlier] = await earlierAnswer(db).execute({ ...identity, since: addMinutes(now, -keyLifetimeMin) });
  if (earlier && earlier.requestHash !== requestHash) throw new Refusal("key_reused");
  if (earlier) return earlier.answer as Answer;

  const answer = await act();
  atCommit(saveAnswer({ ...identity, requestHash, answer: JSON.stringify(answer), now }));
  return answer;
}
