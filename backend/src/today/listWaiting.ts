import type { WaitingKind, WaitingLine } from "@studiolo/contract/today/waiting";
import type { List } from "@studiolo/contract/values";
import { sql } from "drizzle-orm";
import { pageByOffset, type PageWish } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import type { StaffActor } from "../platform/actor";
import { sessionScope } from "../sessions/sessionScope";
import { selectLines, waitingQueues } from "./waitingQueues";

const onePage = sql`offset ${arg("skipped")} limit ${arg("limit")}`;
const pages = new Map<string, ReturnType<typeof preparedSql<WaitingLine>>>();

export function listWaiting(
  context: StudioContext,
  actor: StaffActor,
  { kind, ...wish }: PageWish & { kind: WaitingKind },
): Promise<List<WaitingLine>> {
  const { db, now, today } = context;
  const key = `${actor.role} ${kind}`;
  const page =
    pages.get(key) ?? preparedSql<WaitingLine>(selectLines(waitingQueues(actor.role)[kind], onePage));
  pages.set(key, page);
  return pageByOffset(wish, (bounds) => page(db, { now, today, ...sessionScope(context, actor), ...bounds }));
}
