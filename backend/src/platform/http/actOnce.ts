import { limits } from "@studiolo/contract/limits";
import { invalidField, Refusal } from "@studiolo/contract/Refusal";
import { addMinutes } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import type { Request } from "express";
import type { Send } from "../../db/lockedTransaction";
import { arg, namedStatement, preparedSql } from "../../db/prepared";
import { idempotencyKeys as keys } from "../../db/tables/platform";
import type { Caller } from "../actor";
import type { Runtime } from "../runtime";
import { digest } from "../secrets";

export const keyLifetimeMin = 24 * 60;

const earlierAnswer = preparedSql<{ requestHash: string; answer: unknown }>(sql`
  select request_hash as "requestHash", answer from ${keys}
  where user_id = ${arg("userId")} and route = ${arg("route")} and key = ${arg("key")} and at > ${arg("since")}`);

// An expired key is taken over. A live one gets a null, which the table refuses, and that undoes the write.
const saveAnswer = namedStatement(sql`
  insert into ${keys} (user_id, route, key, request_hash, answer, at)
  values (${arg("userId")}, ${arg("route")}, ${arg("key")}, ${arg("requestHash")}, ${arg("answer")}, ${arg("now")})
  on conflict (user_id, route, key) do update
  set request_hash = excluded.request_hash, answer = excluded.answer,
    at = case when ${keys.at} <= ${arg("since")} then excluded.at end`);

interface KeyedCall {
  runtime: Runtime;
  request: Request;
  caller: Caller;
  input: unknown;
}

/** The write passes its answer through this inside its transaction, so the key is stored exactly when the write is. */
export type Remember = <Answer>(send: Send, answer: Answer) => Answer;

/**
 * Gives a repeated `Idempotency-Key` its first answer. A repeat always fails, on a rule or on the stored key,
 * so only a failure has to look for an earlier answer.
 */
export async function actOnce<Answer>(
  { runtime, request, caller, input }: KeyedCall,
  act: (remember: Remember) => Promise<Answer>,
): Promise<Answer> {
  const key = request.get("Idempotency-Key");
  if (!key) return act((_send, answer) => answer);
  if (key.length > limits.nameLength) {
    throw invalidField("Idempotency-Key", `Use at most ${limits.nameLength} characters`);
  }
  const now = runtime.clock.now();
  const requestHash = digest(
    JSON.stringify([input, request.query.as, request.file && digest(request.file.buffer)]),
  );
  const stored = {
    userId: caller.userId,
    route: `${request.method} ${request.path}`,
    key,
    requestHash,
    now,
    since: addMinutes(now, -keyLifetimeMin),
  };

  try {
    return await act((send, answer) => {
      send(saveAnswer({ answer: JSON.stringify(answer), ...stored }));
      return answer;
    });
  } catch (error) {
    const [earlier] = await earlierAnswer(runtime.db, stored);
    if (!earlier) throw error;
    if (earlier.requestHash !== requestHash) throw new Refusal("key_reused");
    return earlier.answer as Answer;
  }
}
