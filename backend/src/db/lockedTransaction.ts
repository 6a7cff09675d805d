import AsyncLock from "async-lock";
import pg from "pg";
import { dbOn, type Db } from "./connection";

const queue = new AsyncLock({ maxPending: Infinity });

/** Takes a statement whose answer nobody needs. It travels with the commit, and its failure fails the commit. */
export type AtCommit = (statement: pg.QueryConfig) => void;

type Work<Result> = (db: Db, atCommit: AtCommit) => Promise<Result>;

async function transact<Result>(
  client: pg.PoolClient,
  lockName: string,
  work: Work<Result>,
): Promise<Result> {
  // The lock is a statement of its own: what follows must see everything committed while it waited.
  const begun = client.query(
    `begin isolation level read committed;
     select pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(lockName)}, 0))`,
  );
  // A connection runs its statements in order, so the work's first one can be sent right behind the lock.
  const closing: pg.QueryConfig[] = [];
  const working = work(dbOn(client), (statement) => closing.push(statement));
  await Promise.allSettled([begun, working]);
  const [, result] = await Promise.all([begun, working]);
  await Promise.all([...closing, { text: "commit" }].map((statement) => client.query(statement)));
  return result;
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
