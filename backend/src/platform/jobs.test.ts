import { expect, onTestFinished, test } from "vitest";
import { testServer } from "../../../test/support/testServer";
import { createLog } from "./log";
import { removeExpiredRows } from "./removeExpiredRows";

const logged = [];
const server = testServer({ log: createLog({ write: (line) => logged.push(line) }) });

test("a job that has used up its attempts is removed, and one with attempts left stays", async () => {
  const { pool } = server.runtime;
  await pool.query(`
    select graphile_worker.reschedule_jobs(array[(graphile_worker.add_job(name, max_attempts => 2)).id], attempts => made)
    from (values ('sample spent', 2), ('sample waiting', 1)) as job (name, made)`);
  await removeExpiredRows.run(server.runtime);
  const left =
    "select task_identifier as name from graphile_worker.jobs where task_identifier like 'sample%'";
  expect((await pool.query(left)).rows).toEqual([{ name: "sample waiting" }]);
});

test("jobs go on after a database fault, even if the old workers never finish shutting down", async () => {
  const { db, pool } = server.runtime;
  const blocker = await pool.connect();
  onTestFinished(() => blocker.release(true));
  await blocker.query("begin; lock table bot_updates");
  await pool.query("select graphile_worker.add_job('forgetOldBotRows')");
  const blocked =
    "select from pg_stat_activity where datname = current_database() and wait_event = 'relation'";
  await expect.poll(async () => (await pool.query(blocked)).rowCount).toBeGreaterThan(0);

  await pool.query(`
    create function refuse() returns trigger language plpgsql as $$ begin raise 'No'; end $$;
    create trigger refuse before delete on graphile_worker._private_jobs for each row execute function refuse()`);
  await removeExpiredRows.enqueue(db, [{}]);
  await expect.poll(() => logged.join()).toContain("jobs have stopped");
  await pool.query("drop function refuse cascade");

  await pool.query("insert into rate_limits (key, expire) values ('expired', 1)");
  await removeExpiredRows.enqueue(db, [{}]);
  await expect.poll(async () => (await pool.query("select from rate_limits")).rowCount).toBe(0);
});
