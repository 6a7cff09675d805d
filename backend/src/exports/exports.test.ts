import { strFromU8, unzipSync } from "fflate";
import { expect, test, vi } from "vitest";
import { testServer } from "../../../test/support/testServer";
import { createLog } from "../platform/log";
import { exportedTables } from "./studioFiles";

const server = testServer({ log: createLog({ write: () => undefined }) });

async function busyStudio() {
  const studio = await server.openStudio();
  const { manager } = studio;
  const { id: clientId } = await manager.createClient({
    name: "=1+1",
    phone: "030 901820",
    note: '\'tis; "odd"\n@home',
  });
  for (const name of ["Anna", "Anna", "-", "Total"]) await manager.createClient({ name });
  const { id: typeId } = await manager.createPassType({
    name: "8 visits",
    visits: 8,
    validDays: 30,
    price: 4800,
  });
  await manager.sellPass({ clientId, typeId, payment: { method: "cash", amount: 4000 } });
  await manager.sellPass({ clientId, typeId, payment: { method: "card", amount: 4800 } });
  await manager.addRate({ staffId: manager.staffId, rateType: "session", rate: 1500, from: "2027-03-01" });
  const booking = await manager.bookSession({ sessionId: (await studio.addSession()).id, clientId });
  await manager.updateBooking({ bookingId: booking.id, status: "attended", passId: null });
  return studio;
}

test("our own export imports back unchanged, into a new studio and into the same one", async () => {
  const [{ manager }, { manager: newOwner }] = [await busyStudio(), await server.openStudio()];
  const exported = await manager.exportClients();
  expect(exported).toContain(`'=1+1,'+4930901820,,"''tis; ""odd""\n@home",8 visits,8,2027-03-30,16.00,1`);

  for (const [importer, separator] of [
    [newOwner, "semicolon"],
    [manager, "comma"],
  ]) {
    const preview = await importer.uploadImport({
      file: new File([await manager.exportClients({ separator })], "clients.csv"),
    });
    expect(preview.problems).toEqual([]);
    await importer.commitImport({ importId: preview.id });
    expect(await importer.exportClients()).toBe(exported);
  }
});

test("the whole studio comes as one archive, with sheets that Excel reads as UTF-8", async () => {
  const { manager } = await busyStudio();
  const files = unzipSync(new Uint8Array(await (await manager.send("exportStudio")).arrayBuffer()));
  expect([...files["clients.csv"].slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(strFromU8(files["passes.csv"])).toContain(
    "'=1+1,8 visits,Active,8,8,2027-03-01,2027-03-30,48.00,8.00",
  );
  expect(strFromU8(files["bookings.csv"])).toContain(
    "2027-03-03,19:00,Yoga,Mara Lindqvist,'=1+1,Attended,,8.00,0.00",
  );
  expect(strFromU8(files["payments.csv"])).toMatch(/2027-03-01,09:00,'=1\+1,.*,Cash,40.00,,Mara Lindqvist/);
  expect(strFromU8(files["payroll.csv"])).toContain(
    "2027-03,Mara Lindqvist,1,1,1.00,15.00,0.00,15.00,0.00,0.00,15.00",
  );
  expect(strFromU8(files["records/clients.jsonl"]).trim().split("\n")).toHaveLength(5);
});

test("every table of a studio is exported or knowingly left behind", async () => {
  const { rows } = await server.runtime.pool.query(
    "select table_name from information_schema.columns where table_schema = 'public' and column_name = 'studio_id' order by 1",
  );
  expect(rows.map((row) => row.table_name).filter((table) => !exportedTables.includes(table))).toEqual([
    "bots",
    "card_debts",
    "card_invitations",
    "counted_card_debts",
    "deliveries",
    "imported_items",
    "imports",
    "known_earnings",
    "notices",
    "sign_ins",
    "takings_by_method",
    "takings_by_staff",
  ]);
});

test("a studio's slow or abandoned exports hold up no other studio, and not its own next one", async ({
  onTestFinished,
}) => {
  const [{ manager }, other] = [await server.openStudio(), await busyStudio()];
  const { pool, exportPool } = server.runtime;
  const blocker = await pool.connect();
  onTestFinished(() => blocker.release(true));
  await blocker.query("begin; lock table photos");
  const hangUp = new AbortController();
  const archives = Array.from({ length: 5 }, () =>
    fetch(manager.requestFor("exportStudio"), { signal: hangUp.signal }),
  );
  await Promise.race(archives);

  expect(await other.manager.exportClients()).toContain("Anna");
  hangUp.abort();
  await Promise.allSettled(archives);
  await blocker.query("rollback");
  expect(await manager.exportClients()).toContain("Name");
  await expect.poll(() => exportPool.totalCount - exportPool.idleCount).toBe(0);
});

test("an export that gets no connection is answered in words", async () => {
  const { manager } = await server.openStudio();
  vi.spyOn(server.runtime.exportPool, "connect").mockRejectedValueOnce(new Error("timeout"));
  const answer = await manager.send("exportClients");
  expect([answer.status, (await answer.json()).code]).toEqual([500, "broken"]);
});
