import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { attend, sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";
import { billsOf, coverFacts } from "./bills";

const server = testServer();

async function studioWithCard() {
  const studio = await server.openStudio();
  const { manager } = studio;
  const { id: clientId } = await manager.createClient({ name: "Clara Brandt" });
  const book = async (date) =>
    manager.bookSession({ clientId, sessionId: (await studio.addSession({ date })).id });
  return { studio, manager, clientId, book };
}

test("a pass is judged on the session's date, whenever it is marked", async () => {
  const { studio, manager, clientId } = await studioWithCard();
  const pass = await sellPass(studio, clientId, 8, { startsOn: "2027-05-12" });
  await server.setNow("2027-06-11 08:00");
  expect((await attend(studio, clientId, { date: "2027-06-10", time: "20:00" })).passId).toBe(pass.id);

  const late = await attend(studio, clientId, { date: "2027-06-11", time: "00:30" });
  const early = await attend(studio, clientId, { date: "2027-05-11" });
  expect([late.passId, early.passId]).toEqual([null, null]);
  await expect(manager.payByPass({ bookingId: late.id, passId: pass.id })).rejects.toMatchObject({
    details: { obstacle: "expired" },
  });
  const bill = await manager.payByPass({ bookingId: early.id, passId: pass.id });
  expect(bill).toMatchObject({ due: 0, cover: { visitsLeft: 6, used: true } });
  expect((await manager.listPayments()).items, "paying by pass makes no payment").toHaveLength(1);
});

test("the visit comes from the usable pass that expires first", async () => {
  const { studio, manager, clientId } = await studioWithCard();
  const pilates = await manager.createService({ name: "Pilates", durationMin: 50, capacity: 8, price: 900 });
  const sell = async (terms) => {
    const type = await manager.createPassType({ name: "Pass", visits: 1, price: 0, ...terms });
    return (await manager.sellPass({ clientId, typeId: type.id })).id;
  };
  const unlimited = await sell({ visits: null, validDays: 90 });
  const single = await sell({ validDays: 60 });
  const onlyPilates = await sell({ validDays: 20, serviceIds: [pilates.id] });
  await manager.freezePass({ passId: await sell({ validDays: 5 }), from: "2027-03-02", to: "2027-03-06" });

  const used = [];
  for (const session of [
    { time: "09:00" },
    { time: "10:00" },
    { time: "11:00" },
    { serviceId: pilates.id },
  ]) {
    used.push((await attend(studio, clientId, session)).passId);
  }
  expect(used).toEqual([single, unlimited, unlimited, onlyPilates]);
  expect(await manager.getPass({ passId: unlimited })).toMatchObject({ visitsLeft: null, status: "active" });
});

test("with 2 visits, 9 March shows its price until 4 March is cancelled", async () => {
  const { studio, manager, clientId, book } = await studioWithCard();
  await sellPass(studio, clientId, 2);
  const [ninth, second, fourth] = [
    await book("2027-03-09"),
    await book("2027-03-02"),
    await book("2027-03-04"),
  ];
  const standing = async (ids) => {
    const bills = await billsOf(server.runtime.db, ids);
    return ids.map((id) => (bills.get(id).cover ? "covered" : bills.get(id).due));
  };
  expect(await standing([second.id, fourth.id, ninth.id])).toEqual(["covered", "covered", 800]);
  expect(await standing([ninth.id])).toEqual([800]);
  await manager.updateBooking({ bookingId: fourth.id, status: "cancelled" });
  expect(await standing([second.id, ninth.id])).toEqual(["covered", "covered"]);
});

test("the forecast loads only the bookings within the dates of a pass that their card may use", async () => {
  const { studio, manager, clientId, book } = await studioWithCard();
  await sellPass(studio, clientId, 8, { startsOn: "2026-12-01" });
  await sellPass(studio, clientId);
  for (const date of ["2026-12-30", "2026-12-31", "2027-02-28", "2027-03-30", "2027-03-31"]) await book(date);
  const { sessionId } = await book("2027-03-01");
  const other = await manager.bookSession({ sessionId, newClient: { name: "Otto Berg" } });

  const cardIds = sql`array[${clientId}, ${other.clientId}]`;
  const { rows } = await server.runtime.db.execute(sql`select ${coverFacts(cardIds)} as facts`);
  expect(rows[0].facts.waiting.map(({ date }) => date)).toEqual(["2026-12-30", "2027-03-01", "2027-03-30"]);
});

test("a booking that has a payment never uses a pass by itself, and is to refund if staff choose one", async () => {
  const { studio, manager, clientId, book } = await studioWithCard();
  const pass = await sellPass(studio, clientId);
  const { id: bookingId } = await book("2027-03-03");
  await manager.takePayment({ clientId, bookingId, amount: 300, method: "cash" });
  expect((await manager.updateBooking({ bookingId, status: "attended" })).passId).toBeNull();
  expect((await manager.getClient({ clientId })).debt).toBe(500);
  expect(await manager.payByPass({ bookingId, passId: pass.id })).toMatchObject({ due: 0, toRefund: 300 });
});

test("a relative uses a pass only while it is shared, and its last visit covers one of them", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const parent = await studio.addClient("Clara Brandt");
  const child = await parent.addChild({ name: "Ida Brandt" });
  const { id: passId } = await sellPass(studio, parent.clientId, 1);
  expect((await attend(studio, child.id, { time: "09:00" })).passId).toBeNull();

  await manager.sharePass({ passId, shared: true });
  const { id: sessionId } = await studio.addSession();
  const both = [
    await parent.bookSession({ sessionId, clientId: child.id }),
    await parent.bookSession({ sessionId }),
  ];
  await manager.markBookings({ marks: both.map(({ id }) => ({ bookingId: id, status: "attended" })) });
  expect(await parent.getPass({ passId })).toMatchObject({
    visitsLeft: 0,
    ledger: [{ visit: { usedBy: "Ida Brandt" } }, { kind: "shared" }, { kind: "sold" }],
  });
  expect((await manager.getClient({ clientId: parent.clientId })).debt).toBe(800);
});

test("a closure gives back each closed day within the validity once, frozen days aside", async () => {
  const { studio, manager, clientId } = await studioWithCard();
  const sell = async (startsOn) => (await sellPass(studio, clientId, 8, { startsOn })).id;
  const [plain, frozen] = [await sell("2027-04-11"), await sell("2027-04-11")];
  await sell("2027-05-03");
  await sell("2027-04-01");
  await manager.freezePass({ passId: frozen, from: "2027-05-02", to: "2027-05-06" });
  async function close(range) {
    const { passes } = await manager.previewClosure(range);
    expect((await manager.closeStudio({ ...range, extendPasses: true })).passes).toEqual(passes);
    return passes.map(({ days, expiresAt }) => `+${days} to ${expiresAt}`);
  }

  expect(await close({ from: "2027-05-01", to: "2027-05-03" })).toEqual([
    "+3 to 2027-05-13",
    "+1 to 2027-05-16",
    "+1 to 2027-06-02",
  ]);
  expect(await close({ from: "2027-05-02", to: "2027-05-03" })).toEqual([]);

  const overClosedDays = await manager.freezePass({ passId: plain, from: "2027-05-02", to: "2027-05-06" });
  expect(overClosedDays.expiresAt).toBe("2027-05-16");
  const [freeze] = (await manager.getPass({ passId: frozen })).freezes;
  expect((await manager.endFreeze({ passId: frozen, freezeId: freeze.id })).expiresAt).toBe("2027-05-13");
});
