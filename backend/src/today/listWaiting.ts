import type { StaffRole } from "@studiolo/contract/route";
import type { WaitingKind, WaitingLine } from "@studiolo/contract/today/waiting";
import type { List } from "@studiolo/contract/values";
import { sql } from "drizzle-orm";
import { pageByOffset, type PageWish } from "../db/paging";
import { arg, preparedByShape } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import type { StaffActor } from "../platform/actor";
import { sessionScope } from "../sessions/sessionScope";
import { selectLines, waitingQueues } from "./waitingQueues";

const onePage = sql`offset ${arg("skipped")} limit ${arg("limit")}`;
const pageFor = preparedByShape<[StaffRole, WaitingKind], WaitingLine>(([role, kind]) =>
  selectLines(waitingQueues(role)[kind], onePage),
);

export function listWaiting(
  context: StudioContext,
  actor: StaffActor,
  { kind, ...wish }: PageWish & { kind: WaitingKind },
): Promise<List<WaitingLine>> {
  const { db, now, today } = context;
  const page = pageFor([actor.role, kind]);
  return pageByOffset(wish, (bounds) => page(db, { now, today, ...sessionScope(context, actor), ...bounds }));
}
