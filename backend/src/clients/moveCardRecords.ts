import { sql } from "drizzle-orm";
import { isSharedLineOf } from "../db/logChanges";
import { arg, namedStatement, preparedSql } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { changeLog } from "../db/tables/changeLog";

/** Every column with a foreign key to a card. The database is asked, so that a new table cannot be forgotten. */
export const cardReferences = preparedSql<{ table: string; column: string }>(sql`
  select distinct holder.relname as "table", pointer.attname as "column"
  from pg_constraint
  cross join unnest(conkey, confkey) as pair (pointing, pointed_at)
  join pg_class as holder on holder.oid = conrelid
  join pg_attribute as pointer on (pointer.attrelid, pointer.attnum) = (conrelid, pointing)
  join pg_attribute as target on (target.attrelid, target.attnum) = (confrelid, pointed_at)
  where confrelid = 'clients'::regclass and target.attname = 'id'`);

// The log has no foreign key, as it outlives cards.
const moveLog = namedStatement(sql`
  with own as (update ${changeLog} set client_id = ${arg("toId")} where client_id = ${arg("fromId")})
  update ${changeLog} set client_ids = array_replace(client_ids, ${arg("fromId")}, ${arg("toId")})
  where ${isSharedLineOf(arg("fromId"))}`);

/** Points all records of one card at another. Rows that would then be doubles must be settled first. */
export async function moveCardRecords(
  { db, send, studio, logLines }: StudioTx,
  fromId: string,
  toId: string,
): Promise<void> {
  const moves = (await cardReferences(db, {})).map(({ table, column }) => {
    const pointer = sql.identifier(column);
    return sql`${sql.identifier(`moved_${table}_${column}`)} as (
      update ${sql.identifier(table)} set ${pointer} = ${toId} where ${pointer} = ${fromId}
    )`;
  });
  for (const line of logLines) {
    if (line.clientId === fromId) line.clientId = toId;
  }
  send(moveLog({ studioId: studio.id, fromId, toId }));
  await db.execute(sql`with ${sql.join(moves, sql`, `)} select`);
}
