import { dailyMailLimits, type LimitedMail } from "@studiolo/contract/notices/mailLimits";
import { sql, type SQL } from "drizzle-orm";
import { arg } from "../db/prepared";
import { deliveries } from "../db/tables/notices";

/** How much such mail the studio may still send. It takes the arguments `studioId` and `today`. */
export function mailAllowance(kind: LimitedMail): SQL {
  return sql`(
    select ${dailyMailLimits[kind]}::int - count(*) from ${deliveries}
    where studio_id = ${arg("studioId")} and counts_on = ${arg("today")}
      ${kind === "invitation" ? sql`and is_invitation` : sql``}
  )`;
}
