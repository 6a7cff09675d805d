import { lt, sql } from "drizzle-orm";
import { deliveries } from "../../db/tables/notices";
import { defineJob } from "../../platform/jobs";

/** Outcomes stay for about a week, so that an operator can see what became of a message. */
export const removeOldDeliveries = defineJob({
  name: "removeOldDeliveries",
  every: "23 3 * * *",
  async run({ db }) {
    await db.delete(deliveries).where(lt(deliveries.expiresAt, sql`now() - interval '5 days'`));
  },
});
