import { found } from "@studiolo/contract/Refusal";
import type { RequestFilter } from "@studiolo/contract/requests/routes";
import type { ChangeRequest } from "@studiolo/contract/requests/shapes";
import type { List } from "@studiolo/contract/values";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { pageBySeq } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import { isoText, only, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { changeRequests, isPendingRequest } from "../db/tables/requests";
import { sessions } from "../db/tables/schedule";
import { staff } from "../db/tables/studios";
import { trainerScope, type StaffActor } from "../platform/actor";
import { freePlaces } from "../sessions/sessionColumns";
import { pendingRequestCount, requestsInScope } from "./pendingRequestCount";

/** The wish's session as a `SessionBefore`. Null if there is none, or it is no longer that trainer's. */
export function sessionOfWish(wish: SQLWrapper, trainerId: SQLWrapper): SQL {
  const { serviceId, durationMin, capacity } = sessions;
  const columns = { serviceId, trainerId, start: isoText(sessions.start), durationMin, capacity, freePlaces };
  return sql`(
    select to_jsonb(present) from (
      select ${selectList(columns)} from ${sessions}
      where ${sessions.id} = (${wish} ->> 'sessionId')::uuid and ${sessions.trainerId} = ${trainerId}
    ) as present
  )`;
}

const { id, seq, trainerId, status, wish, note, reply, problem, createdAt, decidedAt } = changeRequests;
const requestColumns = {
  ...{ id, trainerId, status, wish, note, reply, problem, createdAt, decidedAt },
  trainerName: staff.name,
  before: sql`coalesce(
    case when ${isPendingRequest} then ${sessionOfWish(wish, trainerId)} end, ${changeRequests.before}
  )`,
};

const pageWhere = (condition: SQL) =>
  preparedSql<ChangeRequest & { seq: number }>(sql`
    select ${selectList({ ...requestColumns, seq })} from ${requestsInScope}
      and ${condition} and ${seq} < ${arg("before")}
    order by ${seq} desc limit ${arg("limit")}`);

const pages = { pending: pageWhere(isPendingRequest), decided: pageWhere(sql`not ${isPendingRequest}`) };

const requestById = preparedSql<ChangeRequest>(sql`
  select ${selectList(requestColumns)} from ${requestsInScope} and ${id} = ${arg("requestId")}`);

const pendingCount = preparedSql<{ pending: number }>(sql`select ${pendingRequestCount} as pending`);

function scopeOf({ studio }: StudioContext, actor: StaffActor): Record<string, unknown> {
  return { studioId: studio.id, scopeTrainerId: trainerScope(actor) };
}

export function listRequests(
  context: StudioContext,
  actor: StaffActor,
  filter: RequestFilter,
): Promise<List<ChangeRequest>> {
  const query = pages[filter.status];
  return pageBySeq(filter, (bounds) => query(context.db, { ...scopeOf(context, actor), ...bounds }));
}

export async function findRequest(
  context: StudioContext,
  actor: StaffActor,
  requestId: string,
): Promise<ChangeRequest> {
  const [request] = await requestById(context.db, { ...scopeOf(context, actor), requestId });
  return found(request, "request");
}

export async function countRequests(context: StudioContext, actor: StaffActor): Promise<{ pending: number }> {
  return only(await pendingCount(context.db, scopeOf(context, actor)));
}
