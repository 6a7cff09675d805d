import { fileURLToPath } from "node:url";
import { openPool } from "../../backend/src/db/connection";
import { migrateDatabase } from "../../backend/src/db/migrateDatabase";
import { createLog } from "../../backend/src/platform/log";
import { exitOnStartupError } from "../../backend/src/platform/StartupError";
import { scratchDatabase } from "../../dev/databases";

/** Migrates one database for the whole run. Each test server starts from a copy of it. */
export default async function setUp() {
  const template = await scratchDatabase("template").catch(exitOnStartupError);
  const pool = openPool(template.url, createLog());
  await migrateDatabase(pool, fileURLToPath(new URL("../../backend/migrations", import.meta.url)));
  await pool.end();
  process.env.TEMPLATE_DATABASE = template.name;
  return template.drop;
}
