import type { Instant } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { arg, namedStatement } from "./prepared";
import { idempotencyKeys as keys } from "./tables/platform";

/** A request's `Idempotency-Key`. One that was stored before `since` has expired. */
export type RequestKey = Omit<typeof keys.$inferSelect, "answer"> & { since: Instant };

/**
 * Takes a `RequestKey` and the `answer`. An expired key is taken over.
 * A live one gets a null, which the table refuses, and that undoes the write.
 */
export const insertAnswer = sql`
  insert into ${keys} (user_id, route, key, request_hash, answer, at)
  values (${arg("userId")}, ${arg("route")}, ${arg("key")}, ${arg("requestHash")}, ${arg("answer")}, ${arg("at")})
  on conflict (user_id, route, key) do update
  set request_hash = excluded.request_hash, answer = excluded.answer,
    at = case when ${keys.at} <= ${arg("since")} then excluded.at end`;

export const saveAnswer = namedStatement(insertAnswer);
