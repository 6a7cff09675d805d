import type { Notice } from "@studiolo/contract/notices/routes";
import { found } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { arg, preparedSql } from "../db/prepared";
import { notices } from "../db/tables/notices";
import { studios } from "../db/tables/studios";
import type { Caller } from "../platform/actor";
import { noticeColumns } from "./listNotices";
import { isOpenToCaller } from "./noticeScope";

const isReadableByCaller = sql`${notices.userId} = ${arg("userId")} and ${isOpenToCaller}`;

const markOne = preparedSql<Notice>(sql`
  update ${notices} set is_read = true from ${studios}
  where ${notices.id} = ${arg("noticeId")} and ${studios.id} = ${notices.studioId} and ${isReadableByCaller}
  returning ${noticeColumns}`);

const markAll = preparedSql(
  sql`update ${notices} set is_read = true where ${isReadableByCaller} and not is_read`,
);

export async function markNoticeRead(
  db: Db,
  { userId, onlyStudioId }: Caller,
  noticeId: string,
): Promise<Notice> {
  const [notice] = await markOne(db, { userId, onlyStudioId, noticeId });
  return found(notice, "notification");
}

export async function markAllNoticesRead(db: Db, { userId, onlyStudioId }: Caller): Promise<void> {
  await markAll(db, { userId, onlyStudioId });
}
