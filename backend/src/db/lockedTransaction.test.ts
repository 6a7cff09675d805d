import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";
import { lockedTransaction } from "./lockedTransaction";
import { rateLimits } from "./tables/platform";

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
