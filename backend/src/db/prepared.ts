import { fillPlaceholders, sql, type SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Db } from "./connection";

const dialect = new PgDialect({ casing: "snake_case" });
let preparedCount = 0;

/** Days, instants and sums as the API writes them. */
export const apiTypes = new pg.TypeOverrides();
apiTypes.setTypeParser(pg.types.builtins.DATE, String);
apiTypes.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (value) => new Date(value).toISOString());
apiTypes.setTypeParser(pg.types.builtins.INT8, Number);
apiTypes.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** A named value of a prepared query. It reaches the driver as given. */
export function arg(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** Builds a hot query once for each handle, and has PostgreSQL keep its plan. Works in transactions too. */
export function prepared<Query>(build: (db: Db) => { prepare(name: string): Query }): (db: Db) => Query {
  const name = `query_${++preparedCount}`;
  const queries = new WeakMap<Db, Query>();
  return (db) => {
    const query = queries.get(db) ?? build(db).prepare(name);
    queries.set(db, query);
    return query;
  };
}

export function compile(
  statement: SQL,
): (values: Record<string, unknown>) => { text: string; values: unknown[] } {
  const { sql: text, params } = dialect.sqlToQuery(statement);
  return (values) => ({ text, values: fillPlaceholders(params, values) });
}

/** A prepared statement with its values, ready to be sent. */
export function namedStatement(statement: SQL): (values: Record<string, unknown>) => pg.QueryConfig {
  const name = `query_${++preparedCount}`;
  const withValues = compile(statement);
  return (values) => ({ name, ...withValues(values), types: apiTypes });
}

// The driver's own way of naming the cells takes several times as long.
function named(cells: unknown[], fields: pg.FieldDef[]): object {
  const row: Record<string, unknown> = {};
  fields.forEach(({ name }, index) => (row[name] = cells[index]));
  return row;
}

/** A prepared query written in SQL, for what the query builder cannot say. */
export function preparedSql<Row extends object>(
  statement: SQL,
): (db: Db, values: Record<string, unknown>) => Promise<Row[]> {
  const withValues = namedStatement(statement);
  return async (db, values) => {
    const { rows, fields } = await db.$client.query({ rowMode: "array", ...withValues(values) });
    return rows.map((cells) => named(cells, fields) as Row);
  };
}

/** Builds a statement that has a few shapes once for each, so that each gets its own plan. */
export function byShape<Shape, Statement>(build: (shape: Shape) => Statement): (shape: Shape) => Statement {
  const statements = new Map<string, Statement>();
  return (shape) => {
    const key = JSON.stringify(shape);
    const statement = statements.get(key) ?? build(shape);
    statements.set(key, statement);
    return statement;
  };
}

export function preparedByShape<Shape, Row extends object>(
  build: (shape: Shape) => SQL,
): (shape: Shape) => ReturnType<typeof preparedSql<Row>> {
  return byShape((shape: Shape) => preparedSql<Row>(build(shape)));
}
