import { sql } from "drizzle-orm";
import { expect, test, vi } from "vitest";
import { annaHoldsTheOnlyPlace } from "../../../test/support/bookingScene";
import { inStudio } from "../../../test/support/outbox";
import { testServer } from "../../../test/support/testServer";
import { compile } from "../db/prepared";
import { promoteWaitlist } from "./promoteWaitlist";
import { removeEntries } from "./removeEntries";
import { waitlistOfSession } from "./waitlistSql";

const server = testServer();

async function lineOf(length) {
  const { studio, manager, sessionId } = await annaHoldsTheOnlyPlace(server);
  const entryIds = [];
  while (entryIds.length < length) {
    const newClient = { name: `Waiter ${entryIds.length}` };
    entryIds.push((await manager.joinWaitlist({ sessionId, newClient })).id);
  }
  return { studio, sessionId, entryIds };
}

/** The rows that the busiest step of the statement handles. */
async function mostRows({ text, values }) {
  const { rows } = await server.runtime.pool.query(`explain (analyze, format json) ${text}`, values);
  const mostBelow = (step) =>
    Math.max(step["Actual Rows"] * step["Actual Loops"], ...(step.Plans ?? []).map(mostBelow));
  return mostBelow(rows[0]["QUERY PLAN"][0].Plan);
}

async function queriesToPromote(length) {
  const { studio, sessionId } = await lineOf(length);
  await server.runtime.pool.query("update sessions set capacity = 100 where id = $1", [sessionId]);
  const count = await inStudio(server, studio, async (tx) => {
    const query = vi.spyOn(tx.db.$client, "query");
    await promoteWaitlist(tx, [sessionId]);
    const sent = query.mock.calls.length;
    query.mockRestore();
    return sent;
  });
  expect((await studio.manager.getSession({ sessionId })).bookings).toHaveLength(length + 1);
  return count;
}

test("a further promotion costs no query beyond its booking", async () => {
  expect((await queriesToPromote(11)) - (await queriesToPromote(1))).toBe(10);
});

test("removing a whole line tells each waiter once", async () => {
  const { studio, entryIds } = await lineOf(40);
  const send = vi.fn();
  removeEntries({ studio, send }, entryIds);
  expect(await mostRows(send.mock.calls[0][0])).toBeLessThan(4 * 40);
});

test("the register numbers a line in one pass", async () => {
  const { sessionId } = await lineOf(40);
  const withValues = compile(sql`select ${waitlistOfSession} from sessions where id = ${sessionId}`);
  expect(await mostRows(withValues({ now: server.runtime.clock.now() }))).toBeLessThan(4 * 40);
});
