import { limits } from "@studiolo/contract/limits";
import { invalidField, Refusal } from "@studiolo/contract/Refusal";
import { addMinutes } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import type { Request } from "express";
import { arg, preparedSql } from "../../db/prepared";
import type { RequestKey } from "../../db/saveAnswer";
import { idempotencyKeys as keys } from "../../db/tables/platform";
import type { Caller } from "../actor";
import type { Runtime } from "../runtime";
import { digest } from "../secrets";

export const keyLifetimeMin = 24 * 60;

const earlierAnswer = preparedSql<{ requestHash: string; answer: unknown }>(sql`
  select request_hash as "requestHash", answer from ${keys}
  where user_id = ${arg("userId")} and route = ${arg("route")} and key = ${arg("key")} and at > ${arg("since")}`);

interface KeyedCall {
  runtime: Runtime;
  request: Request;
  caller: Caller;
  input: unknown;
}

/**
 * Gives a repeated `Idempotency-Key` its first answer. `act` stores the key in its transaction.
 * A repeat always fails, on a rule or on the stored key, so only a failure has to look for an earlier answer.
 */
export async function actOnce<Answer>(
  { runtime, request, caller, input }: KeyedCall,
  act: (key?: RequestKey) => Promise<Answer>,
): Promise<Answer> {
  const key = request.get("Idempotency-Key");
  if (!key) return act();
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
    at: now,
    since: addMinutes(now, -keyLifetimeMin),
  };

  try {
    return await act(stored);
  } catch (error) {
    const [earlier] = await earlierAnswer(runtime.db, stored);
    if (!earlier) throw error;
    if (earlier.requestHash !== requestHash) throw new Refusal("key_reused");
    return earlier.answer as Answer;
  }
}
