import type { ChangeFilter, LoggedChange } from "@studiolo/contract/today/changes";
import type { List } from "@studiolo/contract/values";
import { and, desc, eq, lt, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { findCard } from "../cards/findCard";
import type { StudioContext } from "../db/studioContext";
import { changeLog } from "../db/tables/changeLog";
import { clients } from "../db/tables/clients";
import { staff } from "../db/tables/studios";
import type { StaffActor } from "../platform/actor";

function nameOf(table: typeof staff | typeof clients, id: SQLWrapper): SQL<string | null> {
  return sql`(select name from ${table} where ${eq(table.id, id)})`;
}

const changeColumns = {
  seq: changeLog.seq,
  at: changeLog.at,
  by: changeLog.by,
  staffName: nameOf(staff, changeLog.staffId),
  about: changeLog.about,
  aboutId: changeLog.aboutId,
  clientId: changeLog.clientId,
  personName: sql<
    string | null
  >`coalesce(${nameOf(clients, changeLog.clientId)}, ${nameOf(staff, changeLog.aboutId)})`,
  summary: changeLog.summary,
};

export async function listChanges(
  context: StudioContext,
  actor: StaffActor,
  { clientId, about, after, limit }: ChangeFilter,
): Promise<List<LoggedChange>> {
  if (clientId) await findCard(context, actor, clientId);
  const rows = await context.db
    .select(changeColumns)
    .from(changeLog)
    .where(
      and(
        eq(changeLog.studioId, context.studio.id),
        clientId ? eq(changeLog.clientId, clientId) : undefined,
        about ? eq(changeLog.about, about) : undefined,
        after ? lt(changeLog.seq, Number(after)) : undefined,
      ),
    )
    .orderBy(desc(changeLog.seq))
    .limit(limit + 1);
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? String(items.at(-1)?.seq) : undefined };
}
