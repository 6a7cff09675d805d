import { randomUUID } from "node:crypto";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { openPool } from "../../backend/src/db/connection";
import { migrateDatabase } from "../../backend/src/db/migrateDatabase";
import { createLog } from "../../backend/src/platform/log";
import { statements as addStudios } from "../../bench/data/10-studios";
import { statements as addBookings } from "../../bench/data/20-bookings";
import { apiClient } from "../../dev/apiClient";
import { scratchDatabase } from "../../dev/databases";
import { signInByMailbox } from "../../dev/signInByMailbox";
import { migrationsFolder, startWithStandIns } from "../../dev/startWithStandIns";

async function migrateUpTo(pool, lastTag) {
  const folder = await mkdtemp(join(tmpdir(), "studiolo-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(migrationsFolder, folder, { recursive: true });
  const journalPath = join(folder, "meta/_journal.json");
  const journal = JSON.parse(await readFile(journalPath, "utf8"));
  const entries = journal.entries.filter(({ tag }) => tag <= lastTag);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrateDatabase(pool, folder);
}

test("a studio stored in the first schema opens with its bookings and debts, and can be worked on", async () => {
  const database = await scratchDatabase("upgrade");
  onTestFinished(database.drop);
  const studioId = randomUUID();
  const pool = openPool(database.url, createLog());
  await migrateUpTo(pool, "0005_file_new_cards");
  await pool.query(`
    create temporary table planned as select '${studioId}'::uuid as id, 2 as staff, 25 as clients, 10 as sessions;
    ${addStudios} ${addBookings}`);
  const { rows } = await pool.query(
    "select client_id as id, sum(price)::int as debt from bookings where status = 'attended' group by 1 order by 2 desc, 1",
  );
  await pool.end();

  const server = await startWithStandIns({ settings: { databaseUrl: database.url } });
  onTestFinished(server.stop);
  const { token } = await signInByMailbox(server.url, `${studioId}@example.com`);
  const manager = apiClient({ url: server.url, token, studioId });
  expect((await manager.listDebtors()).items).toMatchObject(rows);

  const [{ id: clientId, debt }, ...others] = rows;
  await manager.takePayment({ clientId, amount: debt, method: "cash" });
  expect((await manager.listDebtors()).items).toMatchObject(others);

  const visit = (await manager.getClient({ clientId })).bookings.find(({ status }) => status === "attended");
  const { freePlaces } = await manager.getSession({ sessionId: visit.sessionId });
  await manager.updateBooking({ bookingId: visit.id, status: "cancelled" });
  expect(await manager.getSession({ sessionId: visit.sessionId })).toMatchObject({
    freePlaces: freePlaces + 1,
  });
});
