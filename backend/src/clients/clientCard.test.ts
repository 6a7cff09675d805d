import { expect, test } from "vitest";
import { attend, sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

test("a card owes 8.00 to the first trainer's eyes and 17.00 to the manager's", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const [first, second] = await Promise.all([studio.addStaff("Tomas Novak"), studio.addStaff("Ida Berg")]);
  const { id: clientId } = await manager.createClient({ name: "Clara Brandt" });
  const own = await attend(studio, clientId, { trainerId: first.staffId, date: "2027-02-22" });
  await manager.updateService({ serviceId: studio.service.id, price: 900 });
  await attend(studio, clientId, { trainerId: second.staffId, date: "2027-02-24" });

  expect(await manager.getClient({ clientId })).toMatchObject({
    debt: 1700,
    debtLines: [{ amount: 800 }, { amount: 900 }],
    bookings: [{ trainerName: "Ida Berg" }, { trainerName: "Tomas Novak" }],
    visits: 2,
    lastVisit: "2027-02-24",
  });
  expect(await first.getClient({ clientId })).toMatchObject({
    debt: 800,
    bookings: [{ id: own.id }],
    bookingCount: 1,
    visits: 1,
    lastVisit: "2027-02-22",
  });
  expect((await first.listClientBookings({ clientId })).items).toMatchObject([{ id: own.id }]);
  expect((await first.getSession({ sessionId: own.sessionId })).bookings).toMatchObject([{ otherDebt: 0 }]);
});

test("the card holds the nearest bookings with their cover, and the pages hold them all", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const { id: clientId } = await manager.createClient({ name: "Clara Brandt" });
  const pass = await sellPass(studio, clientId, 2);
  const sessions = await studio.addSessions({
    date: "2027-02-17",
    repeat: { rule: "daily", until: "2027-03-07" },
  });
  for (const { id: sessionId } of sessions) await manager.bookSession({ sessionId, clientId });
  const daysOf = (bookings) => bookings.map(({ start }) => start.slice(0, 10));
  const latestFirst = daysOf(sessions).reverse();

  const card = await manager.getClient({ clientId });
  expect(card).toMatchObject({ bookingCount: 19, passes: [{ id: pass.id, visitsLeft: 2 }] });
  expect(daysOf(card.bookings)).toEqual(latestFirst.slice(2, 17));
  expect(daysOf(card.bookings.filter(({ bill }) => bill.cover))).toEqual(["2027-03-02", "2027-03-01"]);

  const first = await manager.listClientBookings({ clientId, limit: 10 });
  const second = await manager.listClientBookings({ clientId, limit: 10, after: first.next });
  expect(daysOf([...first.items, ...second.items])).toEqual(latestFirst);
  expect(second.next).toBeUndefined();
});

test("a relative's card shows a shared pass and whom its visit covers, but nothing else of theirs", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const parent = await studio.addClient("Petra Lang");
  const { id: clientId } = await parent.addChild({ name: "Mia Lang" });
  const { id: passId } = await sellPass(studio, parent.clientId, 3, { shared: true });
  await sellPass(studio, parent.clientId, 8);
  await attend(studio, clientId, { date: "2027-03-01", time: "08:00" });
  for (const [date, who] of [
    ["2027-03-04", clientId],
    ["2027-03-03", parent.clientId],
    ["2027-03-02", clientId],
  ]) {
    await parent.bookSession({ sessionId: (await studio.addSession({ date })).id, clientId: who });
  }
  const usedVisit = { bill: { cover: { passId, name: "3-visit pass", visitsLeft: 2, used: true } } };

  expect(await manager.getClient({ clientId })).toMatchObject({
    passes: [{ id: passId }],
    bookings: [
      { bill: { cover: null, due: 800 } },
      { bill: { cover: { passId, used: false }, due: 0 } },
      usedVisit,
    ],
    bookingCount: 3,
  });
  await manager.unlinkClient({ clientId });
  expect(await manager.getClient({ clientId })).toMatchObject({
    passes: [],
    bookings: [{ bill: { cover: null } }, { bill: { cover: null } }, usedVisit],
  });
});

test("an edit changes only what it names, and only in this studio", async () => {
  const [studio, other] = await Promise.all([server.openStudio(), server.openStudio()]);
  const clara = await studio.addClient("Clara Brandt");
  const elsewhere = await other.manager.createClient({ name: "Clara Brandt", email: clara.email });
  const { clientId } = clara;

  await studio.manager.updateClient({ clientId, phone: "030 901820" });
  await expect(studio.manager.updateClient({ clientId, name: "Lost", phone: "12" })).rejects.toMatchObject({
    fields: { phone: expect.stringContaining("whole phone number") },
  });
  expect(await studio.manager.updateClient({ clientId, name: "Clara Öztürk" })).toMatchObject({
    name: "Clara Öztürk",
    phone: "+4930901820",
    email: clara.email,
  });
  expect((await studio.manager.searchClients({ query: "ozturk" })).items).toHaveLength(1);
  expect(await other.manager.getClient({ clientId: elsewhere.id })).toMatchObject({
    name: "Clara Brandt",
    phone: null,
  });
  expect(await clara.getMe()).toMatchObject({ name: "Clara Brandt", phone: null });
});

test("an archived card cannot be booked until it is restored", async () => {
  const { manager, addSession } = await server.openStudio();
  const [{ id: clientId }, { id: sessionId }] = await Promise.all([
    manager.createClient({ name: "Clara Brandt" }),
    addSession(),
  ]);
  await manager.updateClient({ clientId, archived: true });
  await expect(manager.bookSession({ sessionId, clientId })).rejects.toMatchObject({ code: "card_archived" });
  await manager.updateClient({ clientId, archived: false });
  expect(await manager.bookSession({ sessionId, clientId })).toMatchObject({ status: "confirmed" });
});
