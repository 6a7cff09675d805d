import type { Instant } from "@studiolo/contract/time";
import { SQL, sql, type SQLWrapper } from "drizzle-orm";

/** `column = any(ids)`: one parameter however long the list, unlike `inArray`. */
export function isOneOf(column: SQLWrapper, ids: readonly string[] | SQL): SQL {
  return sql`${column} = any(${ids instanceof SQL ? ids : sql.param(ids)}::uuid[])`;
}

/** A timestamp in the API's spelling, for values built inside SQL such as `json_agg`. */
export function isoText(timestamp: SQLWrapper): SQL<Instant> {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The row of a statement that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("A statement that must return a row returned none");
  return row;
}

/** A select list for `preparedSql`, which hands over long lists several times faster than the query builder. */
export function selectList(columns: Record<string, SQLWrapper>): SQL {
  const named = Object.entries(columns).map(([name, column]) => sql`${column} as ${sql.identifier(name)}`);
  return sql.join(named, sql`, `);
}

/** The columns as one JSON object. */
export function jsonObject(columns: Record<string, SQLWrapper>): SQL {
  const pairs = Object.entries(columns).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
