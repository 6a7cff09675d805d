import { afterAll, afterEach, beforeAll, beforeEach, expect } from "vitest";
import type { Providers, Runtime } from "../../backend/src/platform/runtime";
import { scratchDatabase } from "../../dev/databases";
import { startWithStandIns } from "../../dev/startWithStandIns";
import { Driver } from "./driver";
import { testClock, testStart } from "./testClock";

/** Gives a test file the real server on a database of its own. `providers` replace stand-ins. */
export function testServer(providers: Partial<Providers> | (() => Partial<Providers>) = {}) {
  const driver = new Driver() as Driver & { runtime: Runtime; databaseUrl: string };
  let database, server;

  beforeAll(async () => {
    const { clock, routes } = testClock();
    database = await scratchDatabase("test", process.env.TEMPLATE_DATABASE);
    server = await startWithStandIns({
      settings: { databaseUrl: database.url },
      providers: { clock, ...(typeof providers === "function" ? providers() : providers) },
      routes,
    });
    Object.assign(driver, { url: server.url, runtime: server.runtime, databaseUrl: database.url });
  });
  beforeEach(async () => {
    await driver.setNow(testStart);
  });
  afterEach(async () => {
    const { rows: miscountedDebts } = await server.runtime.pool.query(
      "(table card_debts except table counted_card_debts) union (table counted_card_debts except table card_debts)",
    );
    expect(miscountedDebts).toEqual([]);
  });
  afterAll(async () => {
    await server?.stop();
    await database?.drop();
  });
  return driver;
}
