import type { ClientFilter } from "@studiolo/contract/clients/search";
import { sql, type SQL } from "drizzle-orm";
import { isCardInScope } from "../cards/cardScope";
import { arg } from "../db/prepared";
import { clients } from "../db/tables/clients";
import { debtOf, wholeDebtOf } from "../money/balances";
import { cardFilters, lastOfFirstNames } from "./cardFilters";
import { wordBreak, type QueryKind } from "./readQuery";

interface SearchShape {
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

const inNameOrder = (condition: SQL): SQL => sql`(
  select id, search_key, archived from ${clients} where ${isInStudio} and ${condition}
  order by search_key, id ${readLazily})`;

/** Names that begin with the text come first. */
const position = sql`not (${beginsAsTyped}), search_key, id`;

const sorted = (condition: SQL): SQL => sql`
  select id, search_key, archived from ${clients} where ${condition} order by ${position}`;

const hasWordsFurtherIn = sql`${hasWords} and not (${beginsAsTyped})`;

// A pair of letters that the first names do not fill a page with is rare. With any letter before it, it is a trigram.
const lastWalked = lastOfFirstNames(400);
const holdsPair = sql`search_key ~ ('[ -~]' || ${arg("key")})`;

/**
 * The second half of a union is read only if the first leaves room on the page. Text too short for the trigram index
 * walks the names in order; without `coalesce` the planner would expect few matches, and read them all.
 */
const matches: Record<QueryKind, SQL> = {
  empty: inNameOrder(sql`true`),
  short: sql`${inNameOrder(beginsAsTyped)} union all ${inNameOrder(sql`coalesce(${hasWordsFurtherIn}, false)`)}`,
  pair: sql`${inNameOrder(beginsAsTyped)}
    union all ${inNameOrder(sql`search_key <= ${lastWalked} and coalesce(${hasWordsFurtherIn}, false)`)}
    union all (${sorted(sql`${byTrigramIndex} and ${holdsPair} and search_key > ${lastWalked} and not (${beginsAsTyped})`)})`,
  name: sql`${inNameOrder(beginsAsTyped)} union all (${sorted(sql`${byTrigramIndex} and ${hasWordsFurtherIn}`)})`,
  phone: sorted(
    sql`(${byTrigramIndex} and (${hasDigits} or ${hasWords})) or (${isInStudio} and ${beginsAsDialled})`,
  ),
};

const nameWords = sql`regexp_split_to_array(search_key, ${wordBreak})`;
const isNamedInFull = sql`(
  id in (select id from ${clients} where ${isInStudio} and phone = ${arg("wholePhone")})
  or (${nameWords} <@ ${arg("words")}::text[] and ${nameWords} @> ${arg("words")}::text[])
)`;

const followsPreviousPage = sql`(${position}) > (
  select ${position} from ${clients} where id = ${arg("after")} and ${isInStudio}
)`;

export function searchStatement({ kind, filter, isTrainer, isFirstPage }: SearchShape): SQL {
  const { condition, column = sql.empty() } = cardFilters[filter ?? "none"];
  const found = kind === "empty" && filter === "archived" ? inNameOrder(condition) : matches[kind];
  const conditions = [condition];
  if (!isFirstPage) conditions.unshift(followsPreviousPage);
  // A filter would tell a trainer more about a walk-in than the name.
  if (isTrainer) conditions.unshift(filter ? sql`is_open` : sql`(is_open or ${isNamedInFull})`);
  return sql`
    select id, name, archived, not is_open as "nameOnly",
      case when is_open then phone end as phone,
      case when is_open then email end as email,
      ${isTrainer ? debtOf(clients.id) : wholeDebtOf(clients.id)} as debt
      ${column}
    from (
      select * from (
        select *, ${isTrainer ? isCardInScope : sql`true`} as is_open from (${found}) as clients offset 0
      ) as clients
      where ${sql.join(conditions, sql` and `)}
      limit ${arg("limit")}
    ) as clients,
    lateral (select name, phone, email from ${clients} as card where card.id = ${clients.id} offset 0) as card
    order by ${position}`;
}
