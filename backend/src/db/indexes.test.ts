import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

test("deleting a studio finds its rows in each table by an index", async () => {
  const { rows } = await server.runtime.pool.query(`
    select conrelid::regclass as name, exists (
      select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]
        and coalesce(pg_get_expr(indpred, indrelid) = '(studio_id IS NOT NULL)', true)
    ) as "isIndexed"
    from pg_constraint where confrelid = 'studios'::regclass`);
  expect(rows).toContainEqual({ name: "pass_ledger", isIndexed: true });
  expect(rows.filter(({ isIndexed }) => !isIndexed)).toEqual([]);
});
