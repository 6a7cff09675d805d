import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { Router } from "express";
import type pg from "pg";
import { dbOn, openPool } from "./db/connection";
import { migrateDatabase } from "./db/migrateDatabase";
import { features } from "./features";
import { createHttpApp } from "./platform/http/createHttpApp";
import { startJobs } from "./platform/jobs";
import { startRealtime } from "./platform/realtime/startRealtime";
import { removeExpiredRows } from "./platform/removeExpiredRows";
import type { Providers, Runtime } from "./platform/runtime";
import { StartupError } from "./platform/StartupError";

const shutdownGraceMs = 10_000;
const simultaneousExports = 4;
const jobConnections = 5;

interface EntryOptions {
  /** Routes of the entry point's own, mounted before all others. */
  routes?: (runtime: Runtime) => Router;
  /** A server that already listens, for an entry that must know its port before it has settings. */
  httpServer?: Server;
}

export interface RunningServer {
  runtime: Runtime;
  /** Finishes the requests and jobs under way, then lets go of everything. */
  stop(): Promise<void>;
}

export async function listenOn(port: number, host?: string): Promise<Server> {
  // Longer than proxies keep an idle connection, so that they never reuse one as we close it.
  const server = createServer({ keepAliveTimeout: 95_000 }).listen(port, host);
  try {
    await once(server, "listening");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "EADDRNOTAVAIL") {
      throw new StartupError(`${host} is not an address of this machine: correct LISTEN_ADDRESS.`);
    }
    throw new StartupError(
      `Port ${port} is taken or not allowed: stop what uses it, or set PORT to another.`,
    );
  }
  return server;
}

async function checkDatabase(pool: pg.Pool): Promise<void> {
  try {
    await pool.query("select 1");
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `PostgreSQL cannot be reached (${message || code}): start it, or correct DATABASE_URL.`,
    );
  }
}

async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => server.closeAllConnections(), shutdownGraceMs);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(cutOff);
}

export async function startServer(providers: Providers, entry: EntryOptions = {}): Promise<RunningServer> {
  const { settings } = providers;
  const pool = openPool(settings.databaseUrl, providers.log);
  await checkDatabase(pool);
  await migrateDatabase(pool, providers.folders.migrations);

  const exportPool = openPool(settings.databaseUrl, providers.log, simultaneousExports);
  const runtime: Runtime = { ...providers, pool, exportPool, db: dbOn(pool) };
  const app = createHttpApp(runtime, features, entry.routes?.(runtime));
  const httpServer = entry.httpServer ?? (await listenOn(settings.port, settings.host));
  httpServer.on("request", app);
  const stopRealtime = await startRealtime(runtime, httpServer);
  // Requests keep to the same few connections, whose plans and caches are warm, if jobs do not shuffle them.
  const jobPool = openPool(settings.databaseUrl, providers.log, jobConnections);
  const stopJobs = await startJobs({ ...runtime, pool: jobPool, db: dbOn(jobPool) }, [
    removeExpiredRows,
    ...features.flatMap((feature) => feature.jobs ?? []),
  ]);

  return {
    runtime,
    async stop() {
      await Promise.all([stopRealtime(), drain(httpServer), stopJobs()]);
      await Promise.all([pool.end(), exportPool.end(), jobPool.end()]);
    },
  };
}
