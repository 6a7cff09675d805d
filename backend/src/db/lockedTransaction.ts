import AsyncLock from "async-lock";
import pg from "pg";
import { awaitedLater } from "../platform/awaitedLater";
import { dbOn, type Db } from "./connection";

const queue = new AsyncLock({ maxPending: Infinity });

/** Sends a statement without waiting for it. Later statements see its effect, and its failure fails the write. */
export type Send = (statement: pg.QueryConfig) => void;

type Work<Result> = (db: Db, send: Send) => Promise<Result>;

async function transact<Result>(
  client: pg.PoolClient,
  lockName: string,
  work: Work<Result>,
): Promise<Result> {
  const sent: Promise<unknown>[] = [];
  const send: Send = (statement) => sent.push(awaitedLater(client.query(statement)));
  // The lock is a statement of its own: what follows must see everything committed while it waited.
  send({
    text: `begin isolation level read committed;
      select pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(lockName)}, 0))`,
  });
  try {
    const result = await work(dbOn(client), send);
    send({ text: "commit" });
    return result;
  } finally {
    // A sent statement that failed is the cause of whatever the work met after it.
    await Promise.all(sent);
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
