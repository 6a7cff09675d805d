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

test("no table that points at cards or passes has an index of the studio alone", async () => {
  const { rows } = await server.runtime.pool.query(`
    select distinct indexrelid::regclass as name, indnatts = 1 and indkey[0] = conkey[2] as "isStudioAlone"
    from pg_constraint join pg_index on indrelid = conrelid and indpred is null
    where confrelid in ('clients'::regclass, 'passes'::regclass)`);
  expect(rows).toContainEqual({ name: "pass_ledger_by_studio", isStudioAlone: false });
  expect(rows.filter(({ isStudioAlone }) => isStudioAlone)).toEqual([]);
});
