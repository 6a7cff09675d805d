import type { SQL } from "drizzle-orm";
import type pg from "pg";
import { dbOn, type Db } from "./connection";
import { apiTypes, compile } from "./prepared";

/** Streams what `read` yields from one unchanging view of the database, which blocks no writer. */
export async function* fromSnapshot<Chunk>(
  pool: pg.Pool,
  read: (db: Db) => AsyncIterable<Chunk>,
): AsyncIterable<Chunk> {
  const client = await pool.connect();
  try {
    await client.query("begin isolation level repeatable read read only");
    // It goes at the pace of whoever downloads.
    await client.query("set local idle_in_transaction_session_timeout = '10min'");
    yield* read(dbOn(client));
  } finally {
    client.release(
      await client.query("rollback").then(
        () => false,
        () => true,
      ),
    );
  }
}

/** A query's rows a page at a time, through a cursor. It needs the handle of a snapshot. */
export async function* pagesOf<Row extends object>(
  { $client }: Db,
  query: SQL,
  values: Record<string, unknown>,
  pageRows: number = 1000,
): AsyncIterable<Row[]> {
  const statement = compile(query)(values);
  await $client.query({ ...statement, text: `declare pages no scroll cursor for ${statement.text}` });
  for (;;) {
    const { rows } = await $client.query<Row>({ text: `fetch ${pageRows} from pages`, types: apiTypes });
    if (rows.length === 0) break;
    yield rows;
  }
  await $client.query("close pages");
}
