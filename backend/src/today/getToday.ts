import type { StudioDay } from "@studiolo/contract/today/routes";
import { sql, type SQL } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { sessions } from "../db/tables/schedule";
import type { StaffActor } from "../platform/actor";
import { pendingRequestCount } from "../requests/pendingRequestCount";
import { openCallCount } from "../schedule/calls";
import { listSessions } from "../sessions/listSessions";
import { uncoveredSessionCount } from "../sessions/needsCover";
import { isSessionInScope, sessionScope } from "../sessions/sessionScope";
import { setupProgress } from "./setupProgress";
import { waitingQueues } from "./waitingQueues";

type Overview = Omit<StudioDay, "date" | "sessions"> & { unmarkedBySession: Record<string, number> | null };

const shownLines = 3;

const unmarkedBySession = sql`(
  select json_object_agg(id, unmarked_count)
  from ${sessions} where ${isSessionInScope} and date = ${arg("today")}
)`;

const forManagers = (count: SQL): SQL =>
  sql`case when ${arg("scopeTrainerId")}::uuid is null then ${count} else 0 end`;

const { unconfirmed, unmarked, unpaid, refunds, ending } = waitingQueues;

/** In parts of about equal cost, which run side by side. */
const overviewColumns: Record<string, SQL>[] = [
  { ending },
  { unconfirmed, refunds, unmarked, unmarkedBySession },
  {
    unpaid,
    pendingRequests: pendingRequestCount,
    uncoveredSessions: forManagers(uncoveredSessionCount),
    peopleToCall: forManagers(openCallCount),
    setup: setupProgress,
  },
];
const overviewParts = overviewColumns.map((columns) =>
  preparedSql<Partial<Overview>>(sql`select ${selectList(columns)}`),
);

export async function getToday(context: StudioContext, actor: StaffActor): Promise<StudioDay> {
  const { db, now, today, studio } = context;
  const values = {
    ...sessionScope(context, actor),
    now,
    today,
    registeredAt: studio.createdAt,
    lines: shownLines,
  };
  const [parts, schedule] = await Promise.all([
    Promise.all(overviewParts.map((part) => part(db, values))),
    listSessions(context, actor, { from: today, to: today }),
  ]);
  const { unmarkedBySession: counts, ...waiting }: Overview = Object.assign({}, ...parts.map(only));
  return {
    ...waiting,
    date: today,
    sessions: schedule
      .toJSON()
      .items.filter(({ status }) => status === "scheduled")
      .map((session) => ({ ...session, unmarked: counts?.[session.id] ?? 0 })),
  };
}
