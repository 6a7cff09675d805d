import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type pg from "pg";
import { silentWorkerLogger } from "../platform/jobs";
import { dbOn } from "./connection";

/** Safe when several processes start together: they take turns under one lock. */
export async function migrateDatabase(pool: pg.Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await migrate(dbOn(client), { migrationsFolder });
    await runMigrations({ pgPool: pool, logger: silentWorkerLogger });
  } finally {
    // Closing the connection releases the lock, also after a failure.
    client.release(true);
  }
}
