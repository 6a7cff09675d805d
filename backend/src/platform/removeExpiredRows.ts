import { addMinutes } from "@studiolo/contract/time";
import { lt } from "drizzle-orm";
import { makeWorkerUtils } from "graphile-worker";
import { idempotencyKeys, rateLimits } from "../db/tables/platform";
import { signInCodes, signInFailures } from "../db/tables/signIn";
import { keyLifetimeMin } from "./http/actOnce";
import { defineJob, silentWorkerLogger } from "./jobs";

const failureMemoryMin = 24 * 60;

export const removeExpiredRows = defineJob({
  name: "removeExpiredRows",
  every: "17 * * * *",
  async run({ db, pool, clock }) {
    const now = clock.now();
    await db.delete(idempotencyKeys).where(lt(idempotencyKeys.at, addMinutes(now, -keyLifetimeMin)));
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    await db.delete(signInFailures).where(lt(signInFailures.lastAt, addMinutes(now, -failureMemoryMin)));
    // The rate limiter stamps its rows with the system's time.
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    // A job that has used up its attempts may hold an address.
    const jobs = await makeWorkerUtils({ pgPool: pool, logger: silentWorkerLogger });
    await jobs.cleanup({ tasks: ["DELETE_PERMAFAILED_JOBS"] }).finally(() => jobs.release());
  },
});
