import { expect, test, vi } from "vitest";
import { sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";
import { studioTransaction } from "../db/studioTransaction";
import { closeStudio } from "./closeStudio";

const server = testServer();
const mayDays = { from: "2027-05-01", to: "2027-05-03", extendPasses: true };
const everyDay = { date: "2027-04-30", repeat: { rule: "daily", until: "2027-05-04" } };
const statusesOf = async (manager, range = { from: "2027-04-30", to: "2027-05-04" }) =>
  (await manager.listSessions(range)).items.map(({ status }) => status);

async function studioWithPasses() {
  const studio = await server.openStudio();
  const { manager } = studio;
  const type = await manager.createPassType({ name: "Eight visits", visits: 8, validDays: 30, price: 4800 });
  const sellUntil10May = ({ clientId }) =>
    manager.sellPass({ clientId, typeId: type.id, startsOn: "2027-04-11" });
  const expiryOf = async (pass) => (await manager.getPass({ passId: pass.id })).expiresAt;
  return { ...studio, sellUntil10May, expiryOf };
}

test("closing extends passes by each closed day once, frozen days aside", async () => {
  const { manager, addClient, sellUntil10May, expiryOf } = await studioWithPasses();
  const client = await addClient("Clara Brandt");
  const [plain, frozen] = [await sellUntil10May(client), await sellUntil10May(client)];
  await manager.freezePass({ passId: frozen.id, from: "2027-05-02", to: "2027-05-06" });

  await manager.closeStudio(mayDays);
  await manager.closeStudio(mayDays);
  expect([await expiryOf(plain), await expiryOf(frozen)]).toEqual(["2027-05-13", "2027-05-16"]);
  expect((await manager.listClosures()).items).toHaveLength(1);

  await manager.closeStudio({ ...mayDays, from: "2027-05-03", to: "2027-05-04" });
  await manager.closeStudio({ from: "2027-05-08", to: "2027-05-08", extendPasses: false });
  expect([await expiryOf(plain), await expiryOf(frozen)]).toEqual(["2027-05-14", "2027-05-16"]);
});

test("a closure does what its preview said, with one message a person", async () => {
  const { manager, addSessions, addClient, sellUntil10May } = await studioWithPasses();
  const sessions = await addSessions(everyDay);
  const [parent, holder] = [await addClient("Clara Brandt"), await addClient("Ben Adler")];
  const child = await parent.addChild({ name: "Mia Brandt" });
  await Promise.all([parent, holder].map(sellUntil10May));
  await parent.bookSession({ sessionId: sessions[1].id });
  await parent.bookSession({ sessionId: sessions[2].id, clientId: child.id });
  await manager.bookSession({ sessionId: sessions[3].id, newClient: { name: "Otto Berg" } });

  const preview = await manager.previewClosure(mayDays);
  expect(preview).toMatchObject({
    bookings: 3,
    callList: [{ name: "Otto Berg" }],
    passes: [{ days: 3 }, { days: 3 }],
  });
  const earlier = await Promise.all([parent, holder].map((person) => person.listNotices()));
  expect(await manager.closeStudio({ ...mayDays, note: "New floor" })).toMatchObject(preview);
  expect(await statusesOf(manager)).toEqual([
    "scheduled",
    "cancelled",
    "cancelled",
    "cancelled",
    "scheduled",
  ]);

  const newsOf = async (person, before) =>
    (await person.listNotices()).items
      .filter(({ id }) => !before.items.some((old) => old.id === id))
      .map(({ body }) => body.split("\n"));
  const extended = "Your pass “Eight visits” now runs until 13 May 2027.";
  expect(await newsOf(parent, earlier[0])).toEqual([
    [
      "New floor",
      "Cancelled at no charge:",
      "Clara Brandt: Yoga, Sat 1 May, 19:00",
      "Mia Brandt: Yoga, Sun 2 May, 19:00",
      extended,
    ],
  ]);
  expect(await newsOf(holder, earlier[1])).toEqual([["New floor", extended]]);
});

test("a closure that fails at its last step leaves nothing behind", async () => {
  const { id, manager, addSessions, sellUntil10May, expiryOf } = await studioWithPasses();
  const sessions = await addSessions(everyDay);
  const pass = await sellUntil10May(
    await manager.bookSession({ sessionId: sessions[1].id, newClient: { name: "Otto Berg" } }),
  );
  await server.runtime.pool.query(`alter table calls add check (studio_id <> '${id}')`);

  await expect(manager.closeStudio(mayDays)).rejects.toMatchObject({ status: 500 });
  expect(await statusesOf(manager)).not.toContain("cancelled");
  expect(await expiryOf(pass)).toBe("2027-05-10");
  expect((await manager.listClosures()).items).toEqual([]);
});

test("the queries of a closure do not grow with the bookings", async () => {
  async function queriesWith(people) {
    const { manager, addSessions, sellUntil10May } = await studioWithPasses();
    const sessions = await addSessions(everyDay);
    for (let person = 0; person < people; person++) {
      const sessionId = sessions[1 + (person % 3)].id;
      await sellUntil10May(await manager.bookSession({ sessionId, newClient: { name: `Person ${person}` } }));
    }
    return studioTransaction(
      server.runtime,
      { studioId: manager.options.studioId, topics: [] },
      async (tx) => {
        const query = vi.spyOn(tx.db.$client, "query");
        await closeStudio(tx, { ...manager, role: "manager" }, mayDays);
        const count = query.mock.calls.length;
        query.mockRestore();
        return count;
      },
    );
  }
  const few = await queriesWith(1);
  expect(few).toBeGreaterThan(0);
  expect(await queriesWith(9)).toBe(few);
});

test("closing at noon leaves the morning as it was", async () => {
  const { manager, addSession } = await server.openStudio();
  await addSession({ time: "09:00" });
  await addSession({ time: "19:00" });
  await server.setNow("2027-03-03 12:00");
  const today = { from: "2027-03-03", to: "2027-03-03" };
  await manager.closeStudio({ ...today, extendPasses: false });
  expect(await statusesOf(manager, today)).toEqual(["scheduled", "cancelled"]);
});

test("reopening brings back what the closure cancelled, but not on days that have passed or are still closed", async () => {
  const { manager, addSessions } = await server.openStudio();
  const sessions = await addSessions(everyDay);
  await manager.bookSession({ sessionId: sessions[2].id, newClient: { name: "Otto Berg" } });
  await manager.updateSessions({ sessionId: sessions[3].id, status: "cancelled" });
  const closure = await manager.closeStudio({ from: "2027-04-30", to: "2027-05-04", extendPasses: false });
  await manager.closeStudio({ from: "2027-05-04", to: "2027-05-05", extendPasses: false });

  await server.setNow("2027-05-01 09:00");
  expect(await manager.reopenStudio({ closureId: closure.id })).toEqual({ restored: 2 });
  expect(await statusesOf(manager)).toEqual([
    "cancelled",
    "scheduled",
    "scheduled",
    "cancelled",
    "cancelled",
  ]);
  expect((await manager.getSession({ sessionId: sessions[2].id })).freePlaces).toBe(10);
  expect((await manager.listClosures()).items).toMatchObject([{ to: "2027-04-30" }, { to: "2027-05-05" }]);
  await expect(manager.reopenStudio({ closureId: closure.id })).rejects.toMatchObject({
    code: "closure_is_over",
  });
});

test("a closure is a few lines in the studio's log, and stays in each card's log through a merge", async () => {
  const { manager, addSessions, sellUntil10May } = await studioWithPasses();
  const sessionId = (await addSessions(everyDay))[1].id;
  const bookings = [];
  for (const name of ["Otto Berg", "Ida Falk", "Nora Weiss"]) {
    bookings.push(await manager.bookSession({ sessionId, newClient: { name } }));
  }
  await Promise.all([...bookings, bookings[0]].map(sellUntil10May));
  const [kept, stranger] = [
    await manager.createClient({ name: "N. Weiss" }),
    await manager.createClient({ name: "Ben" }),
  ];
  await manager.closeStudio(mayDays);
  await manager.mergeClients({ clientId: kept.id, duplicateId: bookings[2].clientId });

  const sharedLines = async (filter) =>
    (await manager.listChanges(filter)).items
      .filter(({ otherCards }) => otherCards === 2)
      .map(({ summary }) => summary)
      .sort();
  const lines = [
    "Cancelled with the class: Yoga, Sat 1 May, 19:00",
    "Pass extended by 3 closed days: Eight visits",
  ];
  expect(await sharedLines({})).toEqual(lines);
  expect(await sharedLines({ clientId: kept.id })).toEqual(lines);
  expect(await sharedLines({ clientId: kept.id, about: "pass" })).toEqual([lines[1]]);
  expect(await sharedLines({ clientId: stranger.id })).toEqual([]);
});

test("the call list comes in pages, which hold while people are being told", async () => {
  const { manager, addSessions } = await server.openStudio();
  const sessionId = (await addSessions(everyDay))[1].id;
  for (const name of ["Otto Berg", "Ida Falk", "Nora Weiss"])
    await manager.bookSession({ sessionId, newClient: { name } });
  await manager.closeStudio(mayDays);

  const first = await manager.listCalls({ limit: 2 });
  await manager.finishCall({ clientId: first.items[1].id });
  const rest = await manager.listCalls({ after: first.next });
  expect([...first.items, ...rest.items].map(({ name }) => name)).toEqual([
    "Ida Falk",
    "Nora Weiss",
    "Otto Berg",
  ]);
  expect(rest.next).toBeUndefined();
});

test("reopening tells whoever lost a place that can be booked again, and nobody who had cancelled", async () => {
  const { manager, addSessions, addClient } = await server.openStudio();
  const [, first, , last] = await addSessions(everyDay);
  const [clara, ben] = [await addClient("Clara Brandt"), await addClient("Ben Adler")];
  for (const { id } of [first, last]) await clara.bookSession({ sessionId: id });
  await manager.bookSession({ sessionId: first.id, newClient: { name: "Otto Berg" } });
  await ben.updateBooking({
    bookingId: (await ben.bookSession({ sessionId: first.id })).id,
    status: "cancelled",
  });

  await server.setNow("2027-03-02 09:00");
  const closure = await manager.closeStudio(mayDays);
  await manager.closeStudio({ from: last.date, to: last.date, extendPasses: false });
  await manager.reopenStudio({ closureId: closure.id });

  const body = "The closure is called off. To come, please book again:\nYoga, Sat 1 May, 19:00";
  expect((await clara.listNotices()).items[0]).toMatchObject({ title: "Open after all", body });
  expect((await ben.listNotices()).items).toEqual([]);
  expect((await manager.listCalls()).items[0].news.at(-1)).toBe(`Open after all\n${body}`);
});

test("a closure gives back the payment or visit that was kept for an appointment on its days", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const anna = await studio.addClient("Anna Adler");
  const { clientId } = anna;
  const cut = { name: "Cut", kind: "appointment", durationMin: 60, capacity: 1, price: 4000 };
  const { id: serviceId } = await manager.createService(cut);
  const date = "2027-03-04";
  const prepaid = await anna.bookAppointment({ serviceId, date, time: "11:00" });
  const covered = await anna.bookAppointment({ serviceId, date, time: "14:00" });
  await manager.takePayment({ clientId, bookingId: prepaid.id, amount: 4000, method: "cash" });
  await sellPass(studio, clientId, 1);
  await server.setNow("2027-03-04 08:00");
  for (const { id: bookingId } of [prepaid, covered]) {
    await anna.sayCannotCome({ bookingId });
    await manager.releasePlace({ bookingId, keepVisit: true });
  }

  await manager.closeStudio({ from: date, to: date, extendPasses: true });
  expect(await manager.getClient({ clientId })).toMatchObject({
    refundLines: [{ id: prepaid.id, amount: 4000 }],
    passes: [{ visitsLeft: 1, expiresAt: "2027-03-31" }],
  });
});
