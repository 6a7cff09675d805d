import type { Debtor } from "@studiolo/contract/money/shapes";
import type { List } from "@studiolo/contract/values";
import { sql } from "drizzle-orm";
import type { PageWish } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { clients } from "../db/tables/clients";
import { allDebtors, largestDebtFirst } from "./balances";

type Debtors = List<Debtor> & { total: number; count: number };

const debtorsPage = preparedSql<Debtors>(sql`
  with owing as not materialized (${allDebtors})
  select coalesce(sum(amount), 0) as total, count(*), (
    select coalesce(json_agg((
      select json_build_object('id', id, 'name', name, 'phone', phone, 'debt', page.amount)
      from ${clients} where id = page.client_id
    )), '[]')
    from (select * from owing order by ${largestDebtFirst} offset ${arg("skipped")} limit ${arg("limit")}) as page
  ) as items
  from owing`);

export async function listDebtors(
  { db, studio }: StudioContext,
  { after, limit }: PageWish,
): Promise<Debtors> {
  const skipped = Number(after ?? 0);
  const page = only(await debtorsPage(db, { studioId: studio.id, skipped, limit }));
  return { ...page, next: skipped + limit < page.count ? String(skipped + limit) : undefined };
}
