import AsyncLock from "async-lock";
import { sql } from "drizzle-orm";
import type pg from "pg";
import { awaitedLater } from "../platform/awaitedLater";
import { dbOn, type Db } from "./connection";
import { arg, namedStatement } from "./prepared";

const queue = new AsyncLock({ maxPending: Infinity });

/** Waits for the lock of the value `lockName`, and holds it until the transaction ends. */
export const takeLock = namedStatement(
  sql`select pg_advisory_xact_lock(hashtextextended(${arg("lockName")}, 0))`,
);

/**
 * Sends a statement that need not be waited for. Later statements see its effect, and its failure fails the write,
 * with the error that `explain` makes of it.
 */
export type Send = <Row extends pg.QueryResultRow>(
  statement: pg.QueryConfig,
  explain?: (error: pg.DatabaseError) => never,
) => Promise<pg.QueryResult<Row>>;

type Work<Result> = (db: Db, send: Send) => Promise<Result>;

function ignoreIfSkipped(error: pg.DatabaseError): void {
  const inFailedTransaction = "25P02";
  if (error.code !== inFailedTransaction) throw error;
}

async function transact<Result>(
  client: pg.PoolClient,
  lockName: string,
  work: Work<Result>,
): Promise<Result> {
  const sent: Promise<unknown>[] = [];
  const send: Send = (statement, explain) => {
    const outcome = awaitedLater(client.query(statement).catch(explain));
    sent.push(outcome);
    return outcome;
  };
  send({ text: "begin isolation level read committed" });
  // The lock is a statement of its own: what follows must see everything committed while it waited.
  send(takeLock({ lockName }));
  try {
    const result = await work(dbOn(client), send);
    send({ text: "commit" });
    await Promise.all(sent);
    return result;
  } catch (error) {
    // A sent statement that failed is the cause of whatever went wrong after it.
    for (const outcome of sent) await outcome.catch(ignoreIfSkipped);
    throw error;
  }
}

/**
 * Runs `work` alone among all work under `lockName`, across processes.
 * Callers wait their turn in this process first, so that waiting holds no connection.
 */
export function lockedTransaction<Result>(
  pool: pg.Pool,
  lockName: string,
  work: Work<Result>,
): Promise<Result> {
  return queue.acquire(lockName, async () => {
    const client = await pool.connect();
    let isBroken = false;
    try {
      return await transact(client, lockName, work);
    } catch (error) {
      await client.query("rollback").catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  });
}
