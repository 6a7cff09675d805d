import type { Notice, UnreadNotices } from "@studiolo/contract/notices/routes";
import type { List } from "@studiolo/contract/values";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../db/connection";
import { pageBySeq, type PageWish } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import { isoText, selectList } from "../db/sqlParts";
import { notices } from "../db/tables/notices";
import { studios } from "../db/tables/studios";
import type { Caller } from "../platform/actor";
import { isOpenToCaller } from "./noticeScope";

/** Selects a `Notice` from notices joined with studios. */
export const noticeColumns = selectList({
  id: notices.id,
  studioId: notices.studioId,
  studioName: studios.name,
  timeZone: studios.timeZone,
  forStaff: sql`${notices.staffId} is not null`,
  kind: notices.kind,
  title: notices.title,
  body: notices.body,
  subject: notices.subject,
  isRead: notices.isRead,
  at: isoText(notices.at),
});

/**
 * The caller's notices before a `seq`, newest first. The range and the `coalesce` keep the planner from
 * expecting a client's few rows, on which it would sort a manager's whole history.
 */
function newestFirst(before: SQL, condition: SQL = sql`true`): SQL {
  const userId = arg("userId");
  return sql`
    select * from ${notices}
    where user_id >= ${userId} and (user_id, seq) < (${userId}, ${before})
      and coalesce(${isOpenToCaller}, false) and ${condition}
    order by user_id desc, seq desc`;
}

// As a plain join, it is planned as a scan of every studio.
const itsStudio = sql`lateral (select * from ${studios} where id = ${notices.studioId} offset 0) as ${studios}`;

const selectPage = preparedSql<Notice & { seq: number }>(sql`
  select ${noticeColumns}, ${notices.seq}
  from (${newestFirst(arg("before"))} limit ${arg("limit")}) as notices, ${itsStudio}
  order by ${notices.seq} desc`);

const selectUnread = preparedSql<Notice & { count: number }>(sql`
  select ${noticeColumns}, count
  from (
    select *, count(*) over () as count
    from (${newestFirst(sql`${Number.MAX_SAFE_INTEGER}`, sql`not is_read`)} limit 100) as unread
    order by seq desc limit 3
  ) as notices, ${itsStudio}
  order by ${notices.seq} desc`);

export function listNotices(db: Db, { userId, onlyStudioId }: Caller, wish: PageWish): Promise<List<Notice>> {
  return pageBySeq(wish, (bounds) => selectPage(db, { userId, onlyStudioId, ...bounds }));
}

export async function getUnreadNotices(db: Db, { userId, onlyStudioId }: Caller): Promise<UnreadNotices> {
  const rows = await selectUnread(db, { userId, onlyStudioId });
  return { count: rows[0]?.count ?? 0, items: rows.map(({ count, ...notice }) => notice) };
}
