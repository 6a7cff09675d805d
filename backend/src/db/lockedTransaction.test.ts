import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";
import { lockedTransaction, takeLock } from "./lockedTransaction";
import { rateLimits } from "./tables/platform";
import { together } from "./together";

const server = testServer();

test.each(["last", "before a query"])(
  "a sent statement that fails %s takes the whole write back",
  async (place) => {
    const { pool, db } = server.runtime;
    const write = lockedTransaction(pool, "one", async (locked, send) => {
      await locked.insert(rateLimits).values({ key: "written" });
      send({ text: "select 1 / 0" });
      if (place !== "last") await locked.$count(rateLimits);
    });
    await expect(write).rejects.toThrow("division by zero");
    expect(await db.$count(rateLimits)).toBe(0);
  },
);

test("a write fails with its first fault, and not with a statement that was skipped for it", async () => {
  const write = lockedTransaction(server.runtime.pool, "one", (locked, send) => {
    const failing = locked.$client.query("select 1 / 0");
    send({ text: "select 1" });
    return failing;
  });
  await expect(write).rejects.toThrow("division by zero");
});

test("a step that goes on after another has failed is taken back too", async () => {
  const { pool, db } = server.runtime;
  let slowStep;
  const write = lockedTransaction(pool, "one", (locked) => {
    slowStep = locked.$count(rateLimits).then(() => locked.insert(rateLimits).values({ key: "late" }));
    return together(Promise.reject(new Error("refused")), slowStep);
  });
  await expect(write).rejects.toThrow("refused");
  await slowStep;
  expect(await db.$count(rateLimits)).toBe(0);
});

test("a write that stands still loses its lock, and fails when it goes on", async () => {
  const { pool, db } = server.runtime;
  let patience;
  const write = lockedTransaction(pool, "one", async (locked) => {
    await locked.insert(rateLimits).values({ key: "frozen" });
    [patience] = (await locked.$client.query("show idle_in_transaction_session_timeout")).rows;
    await locked.$client.query("set local idle_in_transaction_session_timeout = 1");
    await pool.query(takeLock({ lockName: "one" }));
  });
  await expect(write).rejects.toThrow();
  expect(patience).toEqual({ idle_in_transaction_session_timeout: "20s" });
  expect(await db.$count(rateLimits)).toBe(0);
});
