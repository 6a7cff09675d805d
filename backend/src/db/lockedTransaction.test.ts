import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";
import { lockedTransaction } from "./lockedTransaction";
import { rateLimits } from "./tables/platform";

const server = testServer();

test("a statement that fails beside the commit takes the whole write back", async () => {
  const { pool, db } = server.runtime;
  const write = lockedTransaction(pool, "one", async (locked, atCommit) => {
    await locked.insert(rateLimits).values({ key: "written" });
    atCommit({ text: "select 1 / 0" });
  });
  await expect(write).rejects.toThrow("division by zero");
  expect(await db.$count(rateLimits)).toBe(0);
});
