import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import pg from "pg";
import { StartupError } from "../backend/src/platform/StartupError";

/** A database on the server of DATABASE_URL or the PG* variables. The one that they name is never used. */
export function databaseUrlOf(name: string): string {
  const { DATABASE_URL, PGHOST, PGUSER } = process.env;
  if (DATABASE_URL) return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  // The driver reads PGPORT and PGPASSWORD by itself.
  const user = encodeURIComponent(PGUSER || userInfo().username);
  return `postgres://${user}@${encodeURIComponent(PGHOST || "localhost")}/${name}`;
}

async function administer(statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrlOf("postgres") });
  try {
    await client.connect();
    return await client.query(statement);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `PostgreSQL is not usable (${message || code}): start it, or set DATABASE_URL to a login that may create databases.`,
    );
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  return (
    (await administer(`select from pg_database where datname = ${pg.escapeLiteral(name)}`)).rowCount === 1
  );
}

/** For a large template `file_copy` is faster, and leaves the server no writing to catch up on. */
type CopyStrategy = "wal_log" | "file_copy";

export async function createDatabase(
  name: string,
  template: string = "template0",
  strategy: CopyStrategy = "wal_log",
): Promise<string> {
  await administer(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}
     encoding 'UTF8' strategy ${strategy}`,
  );
  return databaseUrlOf(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function scratchDatabase(
  purpose: string,
  template?: string,
  strategy?: CopyStrategy,
): Promise<ScratchDatabase> {
  const name = `studiolo_${purpose}_${randomBytes(6).toString("hex")}`;
  return { name, url: await createDatabase(name, template, strategy), drop: () => dropDatabase(name) };
}
