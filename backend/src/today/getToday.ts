import type { StaffRole } from "@studiolo/contract/route";
import type { StudioDay } from "@studiolo/contract/today/routes";
import type { WaitingKind } from "@studiolo/contract/today/waiting";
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
import { selectLines, waitingQueues, type Queue } from "./waitingQueues";

type Overview = Omit<StudioDay, "date" | "sessions"> & { unmarkedBySession: Record<string, number> | null };

const shownLines = 3;

const unmarkedBySession = sql`(
  select json_object_agg(id, unmarked_count)
  from ${sessions} where ${isSessionInScope} and date = ${arg("today")}
)`;

function countAndFirstLines(queue: Queue): SQL {
  const first = selectLines({ ...queue, lines: sql`table line` }, sql`limit ${shownLines}`);
  return sql`(
    with line as materialized (${queue.lines})
    select json_build_object(
      'count', count(*), 'items', (select coalesce(json_agg(item), '[]') from (${first}) as item) ${queue.totals}
    )
    from line
  )`;
}

/** In parts of about equal cost, which run side by side. */
function overviewFor(role: StaffRole): ReturnType<typeof preparedSql<Partial<Overview>>>[] {
  const queues = (...kinds: WaitingKind[]): Record<string, SQL> =>
    Object.fromEntries(kinds.map((kind) => [kind, countAndFirstLines(waitingQueues(role)[kind])]));
  const forManagers = (count: SQL): SQL => (role === "manager" ? count : sql`0`);
  const parts = [
    queues("ending"),
    { ...queues("unconfirmed", "refunds", "unmarked"), unmarkedBySession },
    {
      ...queues("unpaid"),
      pendingRequests: pendingRequestCount,
      uncoveredSessions: forManagers(uncoveredSessionCount),
      peopleToCall: forManagers(openCallCount),
      setup: setupProgress,
    },
  ];
  return parts.map((columns) => preparedSql(sql`select ${selectList(columns)}`));
}

const overviewParts = { manager: overviewFor("manager"), trainer: overviewFor("trainer") };

export async function getToday(context: StudioContext, actor: StaffActor): Promise<StudioDay> {
  const { db, now, today, studio } = context;
  const values = { now, today, registeredAt: studio.createdAt, ...sessionScope(context, actor) };
  const [parts, schedule] = await Promise.all([
    Promise.all(overviewParts[actor.role].map((part) => part(db, values))),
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
