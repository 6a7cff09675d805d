import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import { changeRequests, isPendingRequest } from "../db/tables/requests";
import { staff } from "../db/tables/studios";

/**
 * Requests with their trainers, for a `from`. Needs the values `studioId` and `scopeTrainerId`.
 * What someone asked for before they left the team waits for nobody.
 */
export const requestsInScope = sql`
  ${changeRequests} join ${staff} on ${staff.id} = ${changeRequests.trainerId}
  where ${changeRequests.studioId} = ${arg("studioId")}
    and ${changeRequests.trainerId} = coalesce(${arg("scopeTrainerId")}, ${changeRequests.trainerId})
    and (${staff.removedAt} is null or not ${isPendingRequest})`;

export const pendingRequestCount = sql<number>`(select count(*)::int from ${requestsInScope} and ${isPendingRequest})`;
