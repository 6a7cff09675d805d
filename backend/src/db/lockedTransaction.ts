import AsyncLock from "async-lock";
import pg from "pg";
import { dbOn, type Db } from "./connection";

const queue = new AsyncLock({ maxPending: Infinity });

/**
 * Runs `work` alone among all work under `lockName`, across processes.
 * Callers wait their turn in this process first, so that waiting holds no connection.
 */
export function lockedTransaction<Result>(
  pool: pg.Pool,
  lockName: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return queue.acquire(lockName, async () => {
    const client = await pool.connect();
    let isBroken = false;
    try {
      // The lock is a statement of its own: what follows must see everything committed while it waited.
      await client.query(
        `begin isolation level read committed;
         select pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(lockName)}, 0))`,
      );
      const result = await work(dbOn(client));
      await client.query("commit");
      return result;
    } catch (error) {
      await client.query("rollback").catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  });
}
