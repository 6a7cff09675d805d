import type { ClientFilter, ClientSearch, FoundClient } from "@studiolo/contract/clients/search";
import type { List } from "@studiolo/contract/values";
import { sql, type SQL } from "drizzle-orm";
import { isCardInScope } from "../cards/cardScope";
import { pageById } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { clients } from "../db/tables/clients";
import { debtOf } from "../money/balances";
import type { StaffActor } from "../platform/actor";
import { sessionScope } from "../sessions/sessionScope";
import { cardFilters } from "./cardFilters";
import { readQuery, wordBreak, type QueryKind } from "./readQuery";

interface SearchShape {
  kind: QueryKind;
  filter?: ClientFilter;
  isTrainer: boolean;
  isFirstPage: boolean;
}

const hasAllWords = sql`search_key like all (${arg("wordPatterns")}::text[])`;
const hasTrigrams = sql`search_key like ${arg("longestWordPattern")} and ${hasAllWords}`;
const hasNumber = sql`phone like ${arg("digitsPattern")}
  or phone between ${arg("numberStart")} and ${arg("numberStart")}::text || repeat('9', 15)`;

/**
 * Short text matches many cards, so it walks the names' index in order until the page is full.
 * The others match few, and the offset keeps them on the trigram index.
 */
const candidates: Record<QueryKind, SQL> = {
  short: sql`true`,
  name: sql`${hasTrigrams} offset 0`,
  phone: sql`(${hasNumber} or ${hasTrigrams}) offset 0`,
};

/** No limit, but the planner cannot tell, and so it favours the plan that gives its first rows soonest. */
const readLazily = sql`limit (select null::int)`;

const nameWords = sql`regexp_split_to_array(search_key, ${wordBreak})`;
const isNamedInFull = sql`(
  id in (select id from ${clients} where studio_id = ${arg("studioId")} and phone = ${arg("wholePhone")})
  or (${nameWords} <@ ${arg("words")}::text[] and ${nameWords} @> ${arg("words")}::text[])
)`;

const followsPreviousPage = sql`(search_key, id) > (
  select search_key, id from ${clients} where id = ${arg("after")} and studio_id = ${arg("studioId")}
)`;

function searchStatement({ kind, filter, isTrainer, isFirstPage }: SearchShape): SQL {
  const { condition, column = sql.empty() } = cardFilters[filter ?? "none"];
  const conditions = [condition];
  if (!isFirstPage) conditions.unshift(followsPreviousPage);
  // A filter would tell a trainer more about a walk-in than the name.
  if (isTrainer) conditions.unshift(filter ? sql`is_open` : sql`(is_open or ${isNamedInFull})`);
  if (kind === "short") conditions.unshift(hasAllWords);
  return sql`
    select id, name, archived, not is_open as "nameOnly",
      case when is_open then phone end as phone,
      case when is_open then email end as email,
      ${debtOf(clients.id)} as debt
      ${column}
    from (
      select * from (
        select *, ${isTrainer ? isCardInScope : sql`true`} as is_open
        from (
          select id, search_key, archived from ${clients} where studio_id = ${arg("studioId")} and ${candidates[kind]}
        ) as clients
        order by search_key, id ${readLazily}
      ) as clients
      where ${sql.join(conditions, sql` and `)}
      order by search_key, id limit ${arg("limit")}
    ) as clients,
    lateral (select name, phone, email from ${clients} as card where card.id = ${clients.id} offset 0) as card
    order by search_key, id`;
}

/** Each shape of search has its own statement, and so its own plan. */
const searches = new Map<string, ReturnType<typeof preparedSql<FoundClient>>>();

export function searchClients(
  context: StudioContext,
  actor: StaffActor,
  { query, filter, ...wish }: ClientSearch,
): Promise<List<FoundClient>> {
  const { db, studio, today, now } = context;
  const { kind, ...patterns } = readQuery(query, studio.country);
  const shape = { kind, filter, isTrainer: actor.role === "trainer", isFirstPage: !wish.after };
  const key = JSON.stringify(shape);
  const search = searches.get(key) ?? preparedSql<FoundClient>(searchStatement(shape));
  searches.set(key, search);

  const values = { ...sessionScope(context, actor), ...patterns, today, now };
  return pageById(wish, (bounds) => search(db, { ...values, ...bounds }));
}
