import type { ClientFilter, ClientSearch, FoundClient } from "@studiolo/contract/clients/search";
import type { List } from "@studiolo/contract/values";
import { sql, type SQL } from "drizzle-orm";
import { isCardInScope } from "../cards/cardScope";
import { arg, preparedSql } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { clients } from "../db/tables/clients";
import { debtOf } from "../money/balances";
import type { StaffActor } from "../platform/actor";
import { sessionScope } from "../sessions/sessionScope";
import { cardFilters } from "./cardFilters";
import { pageOf } from "./pageOf";
import { readQuery, wordBreak, type QueryKind } from "./readQuery";

const hasAllWords = sql`(search_key like (${arg("namePatterns")}::text[])[1] and search_key like all (${arg("namePatterns")}::text[]))`;
const hasNumber = sql`(phone like (${arg("phonePatterns")}::text[])[1] or phone like (${arg("phonePatterns")}::text[])[2])`;
const studioCards = sql`select * from ${clients} where studio_id = ${arg("studioId")}`;

/** Short text walks the names in order until the page is full. An offset keeps the others on the trigram index. */
const matches: Record<QueryKind, SQL> = {
  short: sql`${studioCards} and search_key like all (${arg("namePatterns")}::text[])`,
  name: sql`${studioCards} and ${hasAllWords} offset 0`,
  phone: sql`${studioCards} and (${hasNumber} or ${hasAllWords}) offset 0`,
};

const nameWords = sql`regexp_split_to_array(search_key, ${wordBreak})`;
const isNamedInFull = sql`(phone = ${arg("wholePhone")}
  or (${nameWords} @> ${arg("words")}::text[] and ${nameWords} <@ ${arg("words")}::text[]))`;

const followsPreviousPage = sql`(search_key, id) > (
  select search_key, id from ${clients} where id = ${arg("after")} and studio_id = ${arg("studioId")}
)`;

function searchStatement(kind: QueryKind, filter: ClientFilter | "none", isFirstPage: boolean): SQL {
  const { condition, column = sql.empty() } = cardFilters[filter];
  // A filter would tell a trainer more about a stranger than the name.
  const isWalkIn = filter === "none" ? isNamedInFull : sql`false`;
  return sql`
    select id, name, archived, not is_open as "nameOnly",
      case when is_open then phone end as phone,
      case when is_open then email end as email,
      ${debtOf(clients.id)} as debt
      ${column}
    from (
      select *, ${isCardInScope} as is_open
      from (${matches[kind]}) as clients
      where ${isFirstPage ? sql`true` : followsPreviousPage} and ${condition} and (${isCardInScope} or ${isWalkIn})
      order by search_key, id
      limit ${arg("limit")}
    ) as clients
    order by search_key, id`;
}

/** Each shape of search has its own statement, and so its own plan. */
const searches = new Map<string, ReturnType<typeof preparedSql<FoundClient>>>();

export async function searchClients(
  context: StudioContext,
  actor: StaffActor,
  { query, filter, after, limit }: ClientSearch,
): Promise<List<FoundClient>> {
  const { kind, ...patterns } = readQuery(query, context.studio.country);
  const shape = [kind, filter ?? "none", !after] as const;
  const search = searches.get(shape.join()) ?? preparedSql<FoundClient>(searchStatement(...shape));
  searches.set(shape.join(), search);

  const rows = await search(context.db, {
    ...sessionScope(context, actor),
    ...patterns,
    today: context.today,
    now: context.now,
    after,
    limit: limit + 1,
  });
  return pageOf(rows, limit);
}
