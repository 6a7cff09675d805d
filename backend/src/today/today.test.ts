import { todayRoutes } from "@studiolo/contract/today/routes";
import { expect, test } from "vitest";
import { attend, bookNewCard, sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const nothing = { count: 0, items: [] };

test("Today holds the day's sessions and what is waiting, and a trainer gets only their own", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const [trainer, colleague, clara] = await Promise.all([
    studio.addStaff("Tomas Novak"),
    studio.addStaff("Ida Berg"),
    studio.addClient("Clara Brandt"),
  ]);
  const trainerId = trainer.staffId;
  const early = await studio.addSession({ trainerId, date: "2027-03-01", time: "08:00" });
  const evening = await studio.addSession({ trainerId, date: "2027-03-01" });
  await clara.bookSession({ sessionId: evening.id });
  await sellPass(studio, clara.clientId, 1);
  const ben = await bookNewCard(studio, early.id, "Ben Roth");
  await attend(studio, ben.clientId, { trainerId, date: "2027-02-20" });
  await attend(studio, ben.clientId, { date: "2027-02-21" });
  const dora = await bookNewCard(studio, evening.id, "Dora Vogel");
  await manager.takePayment({ clientId: dora.clientId, bookingId: dora.id, amount: 800, method: "cash" });
  await manager.updateBooking({ bookingId: dora.id, status: "cancelled" });
  await trainer.updateSessions({ sessionId: evening.id, scope: "one", capacity: 12 });

  const day = await manager.getToday();
  expect(day).toEqual(todayRoutes.getToday.output.parse(day));
  expect(day).toMatchObject({
    date: "2027-03-01",
    sessions: [
      { id: early.id, unmarked: 1 },
      { id: evening.id, unmarked: 1 },
    ],
    unconfirmed: { count: 1, items: [{ name: "Clara Brandt", start: evening.start }] },
    unmarked: { count: 1, items: [{ sessionId: early.id, bookings: 1, trainerName: "Tomas Novak" }] },
    unpaid: { count: 1, total: 1600, items: [{ name: "Ben Roth", amount: 1600 }] },
    refunds: { count: 1, items: [{ bookingId: dora.id, amount: 800 }] },
    ending: { count: 1, items: [{ name: "Clara Brandt", pass: { name: "1-visit pass", visitsLeft: 1 } }] },
    pendingRequests: 1,
  });
  expect(await manager.listWaiting({ kind: "refunds" })).toEqual({ items: day.refunds.items });
  expect(await trainer.getToday()).toMatchObject({
    unconfirmed: day.unconfirmed,
    unpaid: { total: 800 },
    refunds: nothing,
    ending: day.ending,
    setup: null,
  });
  expect(await colleague.getToday()).toMatchObject({
    sessions: [],
    unconfirmed: nothing,
    unmarked: nothing,
    unpaid: nothing,
    ending: nothing,
    pendingRequests: 0,
  });
});

test("the day turns at the studio's midnight", async () => {
  const studio = await server.openStudio();
  const session = await studio.addSession({ date: "2027-03-02" });
  await server.setNow("2027-03-01T22:59:59Z");
  expect((await studio.manager.getToday()).sessions).toEqual([]);
  await server.setNow("2027-03-01T23:00:00Z");
  expect((await studio.manager.getToday()).sessions).toMatchObject([{ id: session.id }]);
});

test("Today shows the first lines of a kind and counts them all", async () => {
  const studio = await server.openStudio();
  const clara = await studio.addClient("Clara Brandt");
  const sessions = await Promise.all(
    [3, 4, 5, 6, 7].map((day) => studio.addSession({ date: `2027-03-0${day}` })),
  );
  for (const { id } of sessions.toReversed()) await clara.bookSession({ sessionId: id });
  const soonestFirst = sessions.map(({ id }) => ({ sessionId: id }));

  expect((await studio.manager.getToday()).unconfirmed).toMatchObject({
    count: 5,
    items: soonestFirst.slice(0, 3),
  });
  const first = await studio.manager.listWaiting({ kind: "unconfirmed", limit: 3 });
  const second = await studio.manager.listWaiting({ kind: "unconfirmed", limit: 3, after: first.next });
  expect([...first.items, ...second.items]).toMatchObject(soonestFirst);
  expect(second.next).toBeUndefined();
});

test("a trainer hears of the ending passes of those whom they teach within a week of today", async () => {
  const studio = await server.openStudio();
  const trainer = await studio.addStaff("Tomas Novak");
  for (const date of ["2027-02-21", "2027-02-22", "2027-03-08", "2027-03-09"]) {
    const session = await studio.addSession({ trainerId: trainer.staffId, date });
    await sellPass(studio, (await bookNewCard(studio, session.id, date)).clientId, 1);
  }
  const { items } = await trainer.listWaiting({ kind: "ending" });
  expect(items.map(({ name }) => name).sort()).toEqual(["2027-02-22", "2027-03-08"]);
  expect((await studio.manager.getToday()).ending.count).toBe(4);
});

test("a session waits for marks again after an undo or a late booking", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const session = await studio.addSession({ date: "2027-02-28" });
  const { id: bookingId } = await bookNewCard(studio, session.id, "Ben Roth");
  const toMark = async () =>
    (await manager.listWaiting({ kind: "unmarked" })).items.map((line) => line.bookings);
  for (const [status, expected] of [
    ["attended", []],
    ["confirmed", [1]],
    ["noshow", []],
  ]) {
    await manager.updateBooking({ bookingId, status });
    expect(await toMark()).toEqual(expected);
  }
  await bookNewCard(studio, session.id, "Dora Vogel");
  expect(await toMark()).toEqual([1]);
});

test("an enrolment waits as one line, which starts at its first date", async () => {
  const studio = await server.openStudio();
  const clara = await studio.addClient("Clara Brandt");
  const [first] = await studio.addSessions({ repeat: { rule: "daily", until: "2027-03-07" } });
  const { items: booked } = await clara.enrol({ sessionId: first.id });

  const { count, items } = (await studio.manager.getToday()).unconfirmed;
  expect({ count, items }).toMatchObject({ count: 1, items: [{ sessionId: first.id, start: first.start }] });
  expect(items[0].bookingIds.sort()).toEqual(booked.map(({ id }) => id).sort());
});

test("the set-up checklist follows a new studio's progress, and goes after two weeks", async () => {
  const studio = await server.openStudio();
  const setup = async () => (await studio.manager.getToday()).setup;
  expect(await setup()).toMatchObject({ hasSessions: false, hasBookings: false, hasClients: false });
  await bookNewCard(studio, (await studio.addSession()).id, "Ben Roth");
  expect(await setup()).toMatchObject({
    hasSessions: true,
    hasBookings: true,
    hasClients: true,
    hasPassTypes: false,
  });
  await server.setNow("2027-03-15 09:00");
  expect(await setup()).toBeNull();
});

test("the change log says who changed a booking, a pass or a payment, and when", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const [trainer, clara] = await Promise.all([
    studio.addStaff("Tomas Novak"),
    studio.addClient("Clara Brandt"),
  ]);
  const session = await studio.addSession({ trainerId: trainer.staffId });
  const { id: bookingId, clientId } = await clara.bookSession({ sessionId: session.id });
  await bookNewCard(studio, session.id, "Ben Roth");
  const at = await server.setNow("2027-03-03 19:05");
  await trainer.updateBooking({ bookingId, status: "attended" });
  await manager.changeBookingPrice({ bookingId, price: 500, reason: "Student" });
  await trainer.takePayment({ clientId, bookingId, amount: 500, method: "cash" });
  await sellPass(studio, clientId, 8, { payment: undefined });
  await manager.updateClient({ clientId, phone: "030 901820" });

  const first = await manager.listChanges({ clientId, limit: 4 });
  const second = await manager.listChanges({ clientId, after: first.next });
  expect([...first.items, ...second.items]).toMatchObject([
    { about: "client", summary: "Card edited: phone" },
    { about: "pass", staffName: "Mara Lindqvist" },
    { about: "payment", staffName: "Tomas Novak" },
    { summary: "Price changed from €8.00 to €5.00 (Student): Yoga, Wed 3 Mar, 19:00" },
    {
      summary: "Marked attended: Yoga, Wed 3 Mar, 19:00",
      staffName: "Tomas Novak",
      personName: "Clara Brandt",
      at,
    },
    { about: "booking", by: "client", staffName: null },
  ]);
  expect((await manager.listChanges({ about: "payment" })).items).toHaveLength(1);
});
