import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import { notices } from "../db/tables/notices";
import { staff } from "../db/tables/studios";

/** A staff notice follows the seat: removal takes it away, and so does a demotion if it came to a manager. */
export const isStillTheirs = sql`(${notices.staffId} is null or (
  select seat.removed_at is null and seat.user_id is not distinct from ${notices.userId}
    and (seat.role = 'manager' or not ${notices.needsManager})
  from ${staff} as seat where seat.id = ${notices.staffId}
))`;

/** The notices that a caller may read. It takes the arguments `userId` and `onlyStudioId`. */
export const isReadableByCaller = sql`${notices.userId} = ${arg("userId")} and ${isStillTheirs}
  and case when ${arg("onlyStudioId")}::uuid is null then true
    else ${notices.studioId} = ${arg("onlyStudioId")} and ${notices.staffId} is null end`;
