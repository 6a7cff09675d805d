import { limits } from "@studiolo/contract/limits";
import type { Waiting, WaitingKind } from "@studiolo/contract/today/waiting";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StaffActor } from "../platform/actor";
import { sessionScope } from "../sessions/sessionScope";
import { waitingQueues } from "./waitingQueues";

const branches = Object.entries(waitingQueues).map(([kind, queue]) => sql`when ${kind}::text then ${queue}`);
const queueOfKind = preparedSql<{ queue: Waiting[WaitingKind] }>(
  sql`select case ${arg("kind")}::text ${sql.join(branches, sql` `)} end as queue`,
);

export async function listWaiting(
  context: StudioContext,
  actor: StaffActor,
  { kind }: { kind: WaitingKind },
): Promise<Partial<Waiting>> {
  const { db, now, today } = context;
  const rows = await queueOfKind(db, {
    ...sessionScope(context, actor),
    kind,
    now,
    today,
    lines: limits.pageRows,
  });
  return { [kind]: only(rows).queue };
}
