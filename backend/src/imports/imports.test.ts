import { expect, onTestFinished, test } from "vitest";
import { testServer } from "../../../test/support/testServer";
import { createLog } from "../platform/log";

const server = testServer({ log: createLog({ write() {} }) });

// Sample people. The two Weiß share a phone.
const list = `Name,Phone,Email,Pass,Visits left,Expires,Debt
Björn Käfer,0176 12345001,bjoern@example.com,10 visits,4,2027-05-31,
Léa Weiß,0176 12345002,,,,,7.50
Nils Weiß,0176 12345002,,Month,Unlimited,2027-03-31,
,0176 12345003,,,,,`;

const upload = (manager, text = list) => manager.uploadImport({ file: new File([text], "members.csv") });
const importList = async (manager, text) =>
  manager.commitImport({ importId: (await upload(manager, text)).id });
const cardOf = async (manager, query) =>
  manager.getClient({ clientId: (await manager.searchClients({ query })).items[0].id });
const cardCount = async (manager) => (await manager.searchClients({ query: "" })).items.length;

test("cards, passes and debt come across with no payment and no message", async () => {
  const { manager } = await server.openStudio();
  const preview = await upload(manager);
  expect(preview.totals).toEqual({
    newCards: 3,
    knownCards: 0,
    passes: 2,
    balances: 1,
    debt: 750,
    problems: 1,
  });
  expect((await manager.commitImport({ importId: preview.id })).totals).toEqual(preview.totals);

  expect((await cardOf(manager, "kafer")).passes).toMatchObject([
    { visitsLeft: 4, expiresAt: "2027-05-31", due: 0 },
  ]);
  expect(await manager.getRevenue()).toMatchObject({ month: 0, recent: [] });
  expect(await server.mailTo("bjoern@example.com")).toEqual([]);
  expect(await manager.downloadImportProblems({ importId: preview.id })).toContain(
    "5,This row has no name.,,0176 12345003",
  );

  const lea = await cardOf(manager, "lea");
  await manager.takePayment({ clientId: lea.id, amount: 750, method: "cash" });
  expect([lea.debt, (await cardOf(manager, "lea")).debt]).toEqual([750, 0]);
});

test("a second run adds nothing, even after the pass was extended and the debt paid", async () => {
  const { manager } = await server.openStudio();
  await importList(manager);
  await manager.extendPass({ passId: (await cardOf(manager, "kafer")).passes[0].id, days: 7 });
  await manager.takePayment({ clientId: (await cardOf(manager, "lea")).id, amount: 750, method: "cash" });
  expect((await importList(manager)).totals).toMatchObject({
    newCards: 0,
    knownCards: 3,
    passes: 0,
    balances: 0,
    problems: 1,
  });
});

test("a pass that differs only in its visits is left out and listed, also once it has been extended", async () => {
  const { manager } = await server.openStudio();
  await importList(manager);
  const fresher = list.replace("10 visits,4", "10 visits,2");
  const leftOut = {
    totals: { passes: 0 },
    problems: [{ row: 2, message: expect.stringContaining("10 visits") }, { row: 5 }],
  };
  expect(await upload(manager, fresher)).toMatchObject(leftOut);
  await manager.extendPass({ passId: (await cardOf(manager, "kafer")).passes[0].id, days: 7 });
  expect(await upload(manager, fresher)).toMatchObject(leftOut);

  const withBoth = `${fresher}\n${list.split("\n")[1]}`;
  expect((await importList(manager, withBoth)).totals).toMatchObject({ passes: 1, problems: 1 });
});

test("two uploads of one list, committed together, add it once", async () => {
  const { manager } = await server.openStudio();
  const previews = [await upload(manager), await upload(manager)];
  await Promise.all(previews.map(({ id }) => manager.commitImport({ importId: id })));
  expect(await cardCount(manager)).toBe(3);
});

test("a card that is already there gains the pass and keeps its details", async () => {
  const { manager } = await server.openStudio();
  await manager.createClient({ name: "Kafer Bjorn", phone: "+4917612345001", email: "other@example.com" });
  await importList(manager);
  expect(await cardOf(manager, "kafer")).toMatchObject({
    name: "Kafer Bjorn",
    email: "other@example.com",
    passes: [{ visitsLeft: 4 }],
  });
});

test("an import can be undone until one of its cards is used", async () => {
  const { manager, addSession } = await server.openStudio();
  await manager.undoImport({ importId: (await importList(manager)).id });
  expect(await cardCount(manager)).toBe(0);

  const { id: importId } = await importList(manager);
  await manager.bookSession({
    sessionId: (await addSession()).id,
    clientId: (await cardOf(manager, "lea")).id,
  });
  await expect(manager.undoImport({ importId })).rejects.toThrow("Léa Weiß");
  expect(await cardCount(manager)).toBe(3);
});

test.each(["kafer", "lea"])(
  "an import cannot be undone once %s is merged into another card",
  async (query) => {
    const { manager, addSession } = await server.openStudio();
    const { id: clientId } = await manager.createClient({ name: "Older Card" });
    const { id: importId } = await importList(manager);
    const { id: duplicateId } = await cardOf(manager, query);
    await manager.bookSession({ sessionId: (await addSession()).id, clientId: duplicateId });
    await manager.mergeClients({ clientId, duplicateId });
    await expect(manager.undoImport({ importId })).rejects.toMatchObject({ code: "import_in_use" });
  },
);

test("a card that gained a pass stops an undo only by what has happened since", async () => {
  const { manager, addSession } = await server.openStudio();
  const { id: clientId } = await manager.createClient({ name: "Björn Käfer" });
  const book = async (time) => manager.bookSession({ sessionId: (await addSession({ time })).id, clientId });
  await book("10:00");
  await server.setNow("2027-03-01 12:00");
  await manager.undoImport({ importId: (await importList(manager)).id });

  const { id: importId } = await importList(manager);
  await book("12:00");
  await expect(manager.undoImport({ importId })).rejects.toThrow("Björn Käfer");
});

test("a card that changed while the preview was open does not stop an undo", async () => {
  const { manager, addSession } = await server.openStudio();
  const cards = [
    await manager.createClient({ name: "Björn Käfer" }),
    await manager.createClient({ name: "Léa Weiß" }),
  ];
  const { id: importId } = await upload(manager);
  const { id: sessionId } = await addSession();
  for (const { id: clientId } of cards) await manager.bookSession({ sessionId, clientId });
  await server.setNow("2027-03-01 13:00");
  await manager.commitImport({ importId });
  await manager.undoImport({ importId });
  expect(await cardCount(manager)).toBe(2);
});

test.each([
  ["+4917612345001", "+4917612345002"],
  [undefined, undefined],
])("a row that fits two cards, with phones %s and %s, is left out and listed", async (one, other) => {
  const { manager } = await server.openStudio();
  for (const phone of [one, other]) await manager.createClient({ name: "Anna Müller", phone });
  expect(await upload(manager, "Name,Debt\nAnna Müller,20")).toMatchObject({
    totals: { newCards: 0, knownCards: 0, debt: 0 },
    problems: [{ row: 2, message: expect.stringContaining("Several cards") }],
  });
});

test("a failure midway leaves nothing behind", async () => {
  const { manager } = await server.openStudio();
  const { pool } = server.runtime;
  await pool.query("alter table opening_balances add constraint fault check (price <> 750) not valid");
  onTestFinished(() => pool.query("alter table opening_balances drop constraint fault"));
  await expect(importList(manager)).rejects.toMatchObject({ status: 500 });
  expect([await cardCount(manager), (await manager.listImports()).items]).toEqual([0, []]);
});
