import type { ClientFilter } from "@studiolo/contract/clients/search";
import { sql, type SQL } from "drizzle-orm";
import { isCardInScope } from "../cards/cardScope";
import { arg } from "../db/prepared";
import { wordBreak } from "../db/searchKey";
import { clients } from "../db/tables/clients";
import { debtOf, wholeDebtOf } from "../money/balances";
import { cardFilters, lastOfFirstNames } from "./cardFilters";
import type { QueryKind } from "./readQuery";

export interface SearchShape {
  kind: QueryKind;
  filter?: ClientFilter;
  isTrainer: boolean;
  isFirstPage: boolean;
}

const isInStudio = sql`studio_id = ${arg("studioId")}`;
const byTrigramIndex = sql`studio_id::text = ${arg("studioId")}`;

const beginsAsTyped = sql`search_key between ${arg("key")} and ${arg("key")}::text || chr(127)`;
const hasWords = sql`search_key like ${arg("longestWordPattern")} and search_key like all (${arg("wordPatterns")}::text[])`;
const hasDigits = sql`phone like ${arg("digitsPattern")}`;
const beginsAsDialled = sql`phone between ${arg("numberStart")} and ${arg("numberStart")}::text || repeat('9', 15)`;

/** No limit, but the planner cannot tell, and so it favours the plan that gives its first rows soonest. */
const readLazily = sql`limit (select null::int)`;

/** Names that begin with the text come first. */
const position = sql`not (${beginsAsTyped}), search_key, id`;

const hasWordsFurtherIn = sql`${hasWords} and not (${beginsAsTyped})`;

// A pair of letters that the first names do not fill a page with is rare. With any letter before it, it is a trigram.
const lastWalked = lastOfFirstNames(250);
const holdsPair = sql`search_key ~ ('[ -~]' || ${arg("key")})`;

/**
 * The second half of a union is read only if the first leaves room on the page. Text too short for the trigram index
 * walks the names in order; without `coalesce` the planner would expect few matches, and read them all.
 */
function matches(columns: SQL): Record<QueryKind | "archived", SQL> {
  const inNameOrder = (condition: SQL): SQL => sql`(
    select ${columns} from ${clients} where ${isInStudio} and ${condition} order by search_key, id ${readLazily})`;
  const sorted = (condition: SQL): SQL =>
    sql`(select ${columns} from ${clients} where ${condition} order by ${position})`;
  const beginnings = inNameOrder(beginsAsTyped);
  return {
    empty: inNameOrder(sql`true`),
    archived: inNameOrder(sql`archived`),
    short: sql`${beginnings} union all ${inNameOrder(sql`coalesce(${hasWordsFurtherIn}, false)`)}`,
    pair: sql`${beginnings}
      union all ${inNameOrder(sql`search_key <= ${lastWalked} and coalesce(${hasWordsFurtherIn}, false)`)}
      union all ${sorted(sql`${byTrigramIndex} and ${holdsPair} and search_key > ${lastWalked} and not (${beginsAsTyped})`)}`,
    name: sql`${beginnings} union all ${sorted(sql`${byTrigramIndex} and ${hasWordsFurtherIn}`)}`,
    phone: sorted(
      sql`(${byTrigramIndex} and (${hasDigits} or ${hasWords})) or (${isInStudio} and ${beginsAsDialled})`,
    ),
  };
}

const indexedColumns = sql`id, search_key, archived`;

const nameWords = sql`regexp_split_to_array(search_key, ${wordBreak})`;
const isNamedInFull = sql`(
  id in (select id from ${clients} where ${isInStudio} and phone = ${arg("wholePhone")})
  or (${nameWords} <@ ${arg("words")}::text[] and ${nameWords} @> ${arg("words")}::text[])
)`;

const followsPreviousPage = sql`(${position}) > (
  select ${position} from ${clients} where id = ${arg("after")} and ${isInStudio}
)`;

/** Where hardly a match is passed over, reading each card at once makes for a smaller plan. */
function plainSearch(kind: QueryKind): SQL {
  return sql`
    select id, name, archived, false as "nameOnly", phone, email, ${wholeDebtOf(clients.id)} as debt
    from (${matches(sql`${indexedColumns}, name, phone, email`)[kind]}) as ${clients}
    where not archived limit ${arg("limit")}`;
}

export function searchStatement({ kind, filter, isTrainer, isFirstPage }: SearchShape): SQL {
  const walksTheNames = kind === "short" || kind === "pair";
  if (isFirstPage && !filter && !isTrainer && !walksTheNames) return plainSearch(kind);

  const { condition, fact, column = sql.empty() } = cardFilters[filter ?? "none"];
  const found = matches(indexedColumns)[kind === "empty" && filter === "archived" ? filter : kind];
  const conditions = [sql`true`];
  if (!isFirstPage) conditions.unshift(followsPreviousPage);
  // A filter would tell a trainer more about a walk-in than the name.
  if (isTrainer) conditions.unshift(filter ? sql`is_open` : sql`(is_open or ${isNamedInFull})`);
  const candidates = sql`
    (select *, ${isTrainer ? isCardInScope : sql`true`} as is_open from (${found}) as clients offset 0) as clients
    where ${sql.join(conditions, sql` and `)}`;
  const lookedAt = fact
    ? sql`select *, ${fact} as fact from ${candidates} offset 0`
    : sql`select * from ${candidates}`;
  return sql`
    select id, name, archived, not is_open as "nameOnly",
      case when is_open then phone end as phone,
      case when is_open then email end as email,
      ${isTrainer ? debtOf(clients.id) : wholeDebtOf(clients.id)} as debt
      ${column}
    from (select * from (${lookedAt}) as clients where ${condition} limit ${arg("limit")}) as clients,
    lateral (select name, phone, email from ${clients} as card where card.id = ${clients.id} offset 0) as card
    order by ${position}`;
}
