import { Refusal } from "@studiolo/contract/Refusal";
import type pg from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { digest } from "./secrets";

const tenMinutes = 600;
const oneDay = 86_400;

export const standardQuotas = {
  codesPerAddress: { points: 10, duration: tenMinutes, of: "codes for one address in 10 minutes" },
  codesPerAddressDaily: { points: 30, duration: oneDay, of: "codes for one address a day" },
  codesPerNetwork: { points: 300, duration: tenMinutes, of: "codes from one network in 10 minutes" },
  enquiriesPerNetwork: { points: 20, duration: tenMinutes, of: "enquiries from one network in 10 minutes" },
};
export type Quotas = typeof standardQuotas;

/** Counts one use by `who`, across processes, and refuses past the quota. Not for use in a transaction. */
export async function spendQuota(
  runtime: { pool: pg.Pool; quotas: Quotas },
  name: keyof Quotas,
  who: string,
): Promise<void> {
  const { points, duration, of } = runtime.quotas[name];
  const limiter = new RateLimiterPostgres({
    storeClient: runtime.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration,
  });
  try {
    await limiter.consume(digest(who));
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    const retryAfterSeconds = Math.ceil(outcome.msBeforeNext / 1000);
    throw new Refusal("too_many_requests", { limit: `${points} ${of}`, retryAfterSeconds });
  }
}
