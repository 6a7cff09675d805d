import type { ChangeFilter, LoggedChange } from "@studiolo/contract/today/changes";
import type { List } from "@studiolo/contract/values";
import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { findCard } from "../cards/findCard";
import { isSharedLineOf } from "../db/logChanges";
import { readPage } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import { selectList, isoText } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { changeLog } from "../db/tables/changeLog";
import { clients } from "../db/tables/clients";
import { staff } from "../db/tables/studios";
import type { StaffActor } from "../platform/actor";

function nameOf(table: typeof staff | typeof clients, id: SQLWrapper): SQL<string | null> {
  return sql`(select name from ${table} where ${eq(table.id, id)})`;
}

const askedCard = sql`${arg("clientId")}::uuid`;
const shownCard = sql`coalesce(${askedCard}, ${changeLog.clientId}, ${changeLog.clientIds}[1])`;

const changeColumns = selectList({
  seq: changeLog.seq,
  at: isoText(changeLog.at),
  by: changeLog.by,
  staffName: nameOf(staff, changeLog.staffId),
  about: changeLog.about,
  aboutId: changeLog.aboutId,
  clientId: shownCard,
  personName: sql`coalesce(${nameOf(clients, shownCard)}, ${nameOf(staff, changeLog.aboutId)})`,
  otherCards: sql`(select greatest(count(distinct card) - 1, 0) from unnest(${changeLog.clientIds}) as card)`,
  summary: changeLog.summary,
});

const changesWhere = (condition: SQL) =>
  preparedSql<LoggedChange>(sql`
    select ${changeColumns} from (
      select * from ${changeLog} where studio_id = ${arg("studioId")} and seq < ${arg("before")} and ${condition}
      order by seq desc limit ${arg("limit")}
    ) as ${changeLog}`);

const ofStudio = changesWhere(sql`true`);
const ofSubject = changesWhere(sql`about = ${arg("about")}`);
const ofCard = changesWhere(sql`about = coalesce(${arg("about")}, about) and seq = any(array(
  select seq from ${changeLog} where client_id = ${askedCard}
  union all select seq from ${changeLog} where ${isSharedLineOf(askedCard)}))`);

export async function listChanges(
  context: StudioContext,
  actor: StaffActor,
  { clientId, about, after, limit }: ChangeFilter,
): Promise<List<LoggedChange>> {
  if (clientId) await findCard(context, actor, clientId);
  const ofEveryone = about ? ofSubject : ofStudio;
  const before = Number(after ?? Number.MAX_SAFE_INTEGER);
  const query = clientId ? ofCard : ofEveryone;
  return readPage(
    limit,
    (rows) => query(context.db, { studioId: context.studio.id, clientId, about, before, limit: rows }),
    ({ seq }) => String(seq),
  );
}
