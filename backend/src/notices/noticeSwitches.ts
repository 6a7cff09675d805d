import type { NoticeGroup } from "@studiolo/contract/notices/kinds";
import type { NoticeSwitches } from "@studiolo/contract/notices/routes";
import { and, eq } from "drizzle-orm";
import type { Db } from "../db/connection";
import { mutedNotices } from "../db/tables/notices";

export async function getNoticeSwitches(db: Db, userId: string): Promise<NoticeSwitches> {
  const muted = await db.select().from(mutedNotices).where(eq(mutedNotices.userId, userId));
  return { off: muted.map(({ group }) => group) };
}

export async function setNoticeSwitch(
  db: Db,
  userId: string,
  { group, isOn }: { group: NoticeGroup; isOn: boolean },
): Promise<NoticeSwitches> {
  if (isOn) {
    await db.delete(mutedNotices).where(and(eq(mutedNotices.userId, userId), eq(mutedNotices.group, group)));
  } else {
    await db.insert(mutedNotices).values({ userId, group }).onConflictDoNothing();
  }
  return getNoticeSwitches(db, userId);
}
