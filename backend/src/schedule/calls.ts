import { found } from "@studiolo/contract/Refusal";
import type { Call } from "@studiolo/contract/schedule/routes";
import type { Day } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { and, eq, gte, sql } from "drizzle-orm";
import { type PageWish, pageBySeq } from "../db/paging";
import { arg, namedStatement, preparedSql } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { clients } from "../db/tables/clients";
import { calls } from "../db/tables/schedule";

const isOpenCall = and(eq(calls.studioId, arg("studioId")), gte(calls.until, arg("today")));

/** How many people are on the call list. Needs the values `studioId` and `today`. */
export const openCallCount = sql<number>`(select count(distinct client_id)::int from ${calls} where ${isOpenCall})`;

const insertCalls = namedStatement(sql`
  with outdated as (delete from ${calls} where studio_id = ${arg("studioId")} and until < ${arg("today")})
  insert into ${calls} (studio_id, client_id, news, until)
  select ${arg("studioId")}, "clientId", news, until
  from json_to_recordset(${arg("added")}) as added("clientId" uuid, news text, until date)`);

export function addCalls(
  { send, studio, today }: StudioTx,
  added: { clientId: string; news: string; until: Day }[],
): void {
  if (added.length > 0) send(insertCalls({ studioId: studio.id, today, added: JSON.stringify(added) }));
}

const openCalls = preparedSql<Call & { seq: number }>(sql`
  select ${clients.id}, ${clients.name}, ${clients.phone}, page.seq,
    array(select news from ${calls} where client_id = ${clients.id} and until >= ${arg("today")} order by seq) as news
  from (
    select client_id, min(seq) as seq from ${calls} where ${isOpenCall}
    group by client_id having min(seq) > ${arg("after")} order by 2 limit ${arg("limit")}
  ) as page
  join ${clients} on ${clients.id} = page.client_id
  order by page.seq`);

/** Whoever has waited longest comes first. */
export function listCalls({ db, studio, today }: StudioContext, wish: PageWish): Promise<List<Call>> {
  return pageBySeq(wish, ({ limit }) =>
    openCalls(db, { studioId: studio.id, today, after: wish.after ?? 0, limit }),
  );
}

export async function finishCall({ db, studio }: StudioTx, clientId: string): Promise<void> {
  const [finished] = await db
    .delete(calls)
    .where(and(eq(calls.studioId, studio.id), eq(calls.clientId, clientId)))
    .returning({ seq: calls.seq });
  found(finished, "call");
}
