import { beforeAll, describe, expect, test } from "vitest";
import { attend, sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const namesFound = async (person, search) =>
  (await person.searchClients(search)).items.map(({ name }) => name);

describe("search", () => {
  let manager;
  beforeAll(async () => {
    ({ manager } = await server.openStudio());
    await (await server.openStudio()).manager.createClient({ name: "Other Černá", phone: "030 901820" });
    await manager.createClient({ name: "Žofie Černá", phone: "030 901820" });
    await manager.createClient({ name: "Алёна Королёва", phone: "+7 916 123-45-67" });
    for (const name of ["Łukasz Weiß", "İpek O’Neill", "100% Fit_Club", "Anna-Lena Berg", "Room 4567"]) {
      await manager.createClient({ name });
    }
  });

  test.each([
    ["cerna", "Žofie Černá"],
    ["  ČERNÁ,  žofie ", "Žofie Černá"],
    ["Černá".normalize("NFD"), "Žofie Černá"],
    ["rn", "Žofie Černá"],
    ["алена", "Алёна Королёва"],
    ["королева алёна", "Алёна Королёва"],
    ["lukasz weiss", "Łukasz Weiß"],
    ["ipek o'neill", "İpek O’Neill"],
    ["berg anna lena", "Anna-Lena Berg"],
    ["%", "100% Fit_Club"],
    ["_", "100% Fit_Club"],
    ["030 901820", "Žofie Černá"],
    ["0049 30 901820", "Žofie Černá"],
    ["+49 (0)30 90 18 20", "Žofie Černá"],
    ["4930901820", "Žofie Černá"],
    ["030/9018", "Žofie Černá"],
    ["030", "Žofie Černá"],
    ["1820", "Žofie Černá"],
    ["\u202a+49 30 901820\u202c", "Žofie Černá"],
    ["(916) 123", "Алёна Королёва"],
  ])("%s finds %s", async (query, name) => {
    expect(await namesFound(manager, { query })).toEqual([name]);
  });

  test.each(["c_rna", "z%e", "\\", "18", "cerna berg", "'; --"])("%s finds nobody", async (query) => {
    expect(await namesFound(manager, { query })).toEqual([]);
  });

  test("digits are looked for in names too", async () => {
    expect(await namesFound(manager, { query: "4567" })).toEqual(["Алёна Королёва", "Room 4567"]);
  });
});

test("a phone is read by the studio's country", async () => {
  const { manager } = await server.openStudio({ country: "RU" });
  expect((await manager.createClient({ name: "Алёна", phone: "8 916 123-45-67" })).phone).toBe(
    "+79161234567",
  );
  expect(await namesFound(manager, { query: "8 916 12" })).toEqual(["Алёна"]);
});

test.each(["ma", "martin"])("names that begin with %j come first, across pages", async (query) => {
  const { manager } = await server.openStudio();
  const names = ["Martin Adler", "Martina Zorn", "Anna Martin", "Zoe Martini"];
  await Promise.all(names.map((name) => manager.createClient({ name })));
  const { items, next } = await manager.searchClients({ query, limit: 3 });
  expect(items.map(({ name }) => name)).toEqual(names.slice(0, 3));
  expect(await namesFound(manager, { query, after: next })).toEqual(names.slice(3));
  expect(await namesFound(manager, { query, after: items[0].id })).toEqual(names.slice(1));
});

test.each(["", "m", "meyer"])("the pages of %j hold each card once, namesakes too", async (query) => {
  const { manager } = await server.openStudio();
  const cards = await Promise.all(
    [..."AABBBCD"].map((letter) => manager.createClient({ name: `${letter} Meyer` })),
  );
  const found = [];
  let after;
  do {
    const page = await manager.searchClients({ query, limit: 3, after });
    found.push(...page.items);
    after = page.next;
  } while (after);
  expect(found.map(({ name }) => name)).toEqual(cards.map(({ name }) => name));
  expect(new Set(found.map(({ id }) => id)).size).toBe(7);
});

test("a trainer searches their own people, and gets only the name of a walk-in who is named in full", async () => {
  const studio = await server.openStudio();
  const trainer = await studio.addStaff("Tomas Novak");
  const own = await studio.manager.createClient({ name: "Anna Roth", phone: "030 555123" });
  const stranger = await studio.manager.createClient({
    name: "Anna Berg",
    phone: "030 901820",
    email: "berg@example.com",
  });
  await attend(studio, own.id, { trainerId: trainer.staffId });
  await attend(studio, stranger.id);

  expect((await trainer.searchClients({ query: "anna" })).items).toMatchObject([
    { ...own, debt: 800, nameOnly: false },
  ]);
  for (const query of ["berg", "anna ber", "berg berg", "901820 1", "1820", "030 90182"]) {
    expect(await namesFound(trainer, { query }), query).toEqual([]);
  }
  for (const query of ["BERG anna", "030 901820", "+4930901820"]) {
    expect((await trainer.searchClients({ query })).items).toEqual([
      {
        id: stranger.id,
        name: "Anna Berg",
        phone: null,
        email: null,
        debt: 0,
        archived: false,
        nameOnly: true,
      },
    ]);
  }
  await sellPass(studio, stranger.id, 1);
  expect(await namesFound(trainer, { query: "Anna Berg", filter: "ending" })).toEqual([]);
  await expect(trainer.getClient({ clientId: stranger.id })).rejects.toMatchObject({ status: 404 });
  await expect(trainer.listClientBookings({ clientId: stranger.id })).rejects.toMatchObject({ status: 404 });
});

test("the filters list who is in debt, whose pass is ending, who was not seen for 30 days, and the archive", async () => {
  await server.setNow("2027-01-01 09:00");
  const studio = await server.openStudio();
  const { manager } = studio;
  const [debtor, regular, gone, archived] = await Promise.all(
    ["Debtor", "Regular", "Gone", "Archived", "Never came"].map((name) => manager.createClient({ name })),
  );
  await server.setNow("2027-03-01 09:00");
  await manager.createClient({ name: "Newcomer" });
  await attend(studio, debtor.id, { date: "2027-01-31" });
  await attend(studio, gone.id, { date: "2027-01-30" });
  await manager.takePayment({ clientId: gone.id, amount: 800, method: "cash" });
  await sellPass(studio, regular.id, 2);
  await attend(studio, regular.id, { date: "2027-03-01", time: "08:00" });
  await manager.updateClient({ clientId: archived.id, archived: true });

  const listed = async (filter) => (await manager.searchClients({ filter })).items;
  expect(await listed("debt")).toMatchObject([{ name: "Debtor", debt: 800 }]);
  expect(await listed("ending")).toMatchObject([
    { name: "Regular", endingPass: { visitsLeft: 1, expiresAt: "2027-03-30" } },
  ]);
  expect(await listed("absent")).toMatchObject([
    { name: "Gone", lastVisit: "2027-01-30" },
    { name: "Never came", lastVisit: null },
  ]);
  expect(await listed("archived")).toMatchObject([{ name: "Archived" }]);
  expect(await namesFound(manager, { query: "archived" })).toEqual([]);
  expect(await namesFound(manager, { query: "gone", filter: "absent" })).toEqual(["Gone"]);
});

test("two letters and the pass filter find the same cards among the first names and far behind them", async () => {
  const { id, manager } = await server.openStudio();
  await server.runtime.pool.query(
    `insert into clients (studio_id, name, search_key, made_by_staff, created_at)
     select $1, 'Mia Lang', 'mia lang', true, now() from generate_series(1, 900)`,
    [id],
  );
  const names = ["Quinn Adler", "Ben Aquino", "Tara D'Quay", "Tom Quast", "Zoe Berg-Quist", "Zoe Jacques"];
  const type = await manager.createPassType({ name: "One visit", visits: 1, validDays: 30, price: 0 });
  for (const name of names)
    await manager.sellPass({ clientId: (await manager.createClient({ name })).id, typeId: type.id });

  const first = await manager.searchClients({ query: "qu", limit: 3 });
  const rest = await manager.searchClients({ query: "qu", after: first.next });
  expect([...first.items, ...rest.items].map(({ name }) => name)).toEqual(names);
  const ending = await manager.searchClients({ filter: "ending" });
  expect(ending.items.map(({ name }) => name)).toEqual(names.toSorted());
});
