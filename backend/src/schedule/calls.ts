import { found } from "@studiolo/contract/Refusal";
import type { Call } from "@studiolo/contract/schedule/routes";
import type { List } from "@studiolo/contract/values";
import { and, eq, gte, sql } from "drizzle-orm";
import { type PageWish, pageBySeq } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { clients } from "../db/tables/clients";
import { calls } from "../db/tables/schedule";

const isOpenCall = and(eq(calls.studioId, arg("studioId")), gte(calls.until, arg("today")));

/** How many people are on the call list. Needs the values `studioId` and `today`. */
export const openCallCount = sql<number>`(select count(distinct client_id)::int from ${calls} where ${isOpenCall})`;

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
