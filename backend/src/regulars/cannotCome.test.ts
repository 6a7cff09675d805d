import { expect, test } from "vitest";
import { annaHoldsTheOnlyPlace, noticesOf, upcomingOf } from "../../../test/support/bookingScene";
import { sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

async function annaCannotCome() {
  const scene = await annaHoldsTheOnlyPlace(server);
  await scene.ben.joinWaitlist({ sessionId: scene.sessionId });
  await server.setNow("2027-03-03 12:00");
  await scene.anna.sayCannotCome({ bookingId: scene.bookingId });
  return scene;
}

test("the flag holds the place, tells staff once, and shows who would take it", async () => {
  const { studio, manager, anna, ben, bookingId } = await annaCannotCome();
  await anna.sayCannotCome({ bookingId });
  expect(await noticesOf(manager, "cannot_come")).toHaveLength(1);
  expect(await upcomingOf(anna)).toMatchObject([{ status: "pending", cannotCome: true }]);
  expect(await upcomingOf(ben)).toEqual([]);
  expect((await manager.listCannotCome()).items).toMatchObject([
    { clientName: "Anna Adler", nextInLine: "Ben Brandt" },
  ]);
  expect((await (await studio.addStaff("Tomas Novak")).listCannotCome()).items).toEqual([]);

  await server.setNow("2027-03-03 17:30");
  expect((await manager.listCannotCome()).items).toMatchObject([{ nextInLine: null }]);
});

test.each([
  { keepVisit: false, visitsLeft: 8 },
  { keepVisit: true, visitsLeft: 7 },
])(
  "keepVisit $keepVisit leaves $visitsLeft of 8 visits and promotes the waitlist",
  async ({ keepVisit, visitsLeft }) => {
    const { studio, manager, anna, ben, bookingId } = await annaCannotCome();
    const { id: passId } = await sellPass(studio, anna.clientId, 8);

    await manager.releasePlace({ bookingId, keepVisit });
    await expect(manager.releasePlace({ bookingId, keepVisit: true })).rejects.toMatchObject({
      code: "booking_cancelled",
    });
    expect((await manager.getPass({ passId })).visitsLeft).toBe(visitsLeft);
    expect(await upcomingOf(ben)).toMatchObject([{ status: "confirmed" }]);
    expect((await manager.listCannotCome()).items).toEqual([]);
  },
);

test("keeping a part-paid visit keeps the payment and adds no debt", async () => {
  const { manager, anna, bookingId } = await annaCannotCome();
  await manager.takePayment({ clientId: anna.clientId, bookingId, amount: 500, method: "cash" });
  await manager.releasePlace({ bookingId, keepVisit: true });
  expect(await anna.getMyBooking({ bookingId })).toMatchObject({
    visitKept: true,
    bill: { paid: 500, due: 0, toRefund: 0 },
  });
});

test("a kept visit comes back when the studio then cancels the session", async () => {
  const { studio, manager, anna, sessionId, bookingId } = await annaCannotCome();
  const { id: passId } = await sellPass(studio, anna.clientId, 8);
  await manager.releasePlace({ bookingId, keepVisit: true });
  await manager.updateSessions({ sessionId, scope: "one", status: "cancelled" });
  expect((await manager.getPass({ passId })).visitsLeft).toBe(8);
});

test("a new start clears the flag, and another change does not", async () => {
  const { manager, anna, sessionId, bookingId } = await annaCannotCome();
  await manager.updateSessions({ sessionId, durationMin: 90 });
  expect((await manager.listCannotCome()).items).toHaveLength(1);

  await manager.updateSessions({ sessionId, date: "2027-03-10" });
  expect((await manager.listCannotCome()).items).toEqual([]);
  expect(await upcomingOf(anna)).toMatchObject([{ cannotCome: false }]);
  await expect(manager.releasePlace({ bookingId, keepVisit: true })).rejects.toMatchObject({
    code: "coming_after_all",
  });
});

test("undoing a mark after a move does not bring the flag back", async () => {
  const { manager, sessionId, bookingId } = await annaCannotCome();
  await manager.updateBooking({ bookingId, status: "noshow" });
  await manager.updateSessions({ sessionId, date: "2027-03-10" });
  await manager.updateBooking({ bookingId, status: "confirmed" });
  expect((await manager.listCannotCome()).items).toEqual([]);
});

test("it is refused before the deadline, and once withdrawn the place cannot be released", async () => {
  const { manager, anna, bookingId } = await annaCannotCome();
  await anna.withdrawCannotCome({ bookingId });
  await expect(manager.releasePlace({ bookingId })).rejects.toMatchObject({ code: "coming_after_all" });
  await server.setNow("2027-03-03 06:59");
  await expect(anna.sayCannotCome({ bookingId })).rejects.toMatchObject({ code: "can_still_cancel" });
});
