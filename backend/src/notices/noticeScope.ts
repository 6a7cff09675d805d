import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { arg } from "../db/prepared";
import { notices } from "../db/tables/notices";
import { staff } from "../db/tables/studios";

/** A staff notice follows the seat: removal takes it away, and so does a demotion if it came to a manager. */
export function isStillTheirs(userId: SQLWrapper): SQL {
  const seats = sql`select seat.id from ${staff} as seat where seat.user_id = ${userId} and removed_at is null`;
  return sql`(${notices.staffId} is null or ${notices.staffId} = any(
    case when ${notices.needsManager} then array(${seats} and role = 'manager') else array(${seats}) end
  ))`;
}

const onlyStudioId = sql`${arg("onlyStudioId")}::uuid`;

/** Which of their notices a caller may read. It takes the arguments `userId` and `onlyStudioId`. */
export const isOpenToCaller = sql`${isStillTheirs(arg("userId"))}
  and case when ${onlyStudioId} is null then true
    else ${notices.studioId} = ${onlyStudioId} and ${notices.staffId} is null end`;
