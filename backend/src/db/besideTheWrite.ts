import type { StudioContext } from "./studioContext";
import type { StudioTx } from "./studioTransaction";

/**
 * For one long query that is to run while the write goes on. Call it once `tx.db` has answered, so that the lock is
 * held, and before changing what the query reads. It never waits for a connection, which could exhaust the pool.
 */
export function besideTheWrite(tx: StudioTx): StudioContext {
  const { pool, db } = tx.runtime;
  return pool.idleCount > pool.waitingCount ? { ...tx, db } : tx;
}
