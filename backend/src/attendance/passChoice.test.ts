import { expect, test } from "vitest";
import { bookNewCard, sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

async function booked() {
  const studio = await server.openStudio();
  const { manager } = studio;
  const { id: sessionId } = await studio.addSession();
  const { id: bookingId, clientId } = await bookNewCard(studio, sessionId, "Clara Brandt");
  return {
    studio,
    manager,
    sessionId,
    bookingId,
    sell: () => sellPass(studio, clientId),
    mark: (status, more = {}) => manager.markBookings({ marks: [{ bookingId, status, ...more }] }),
    card: () => manager.getClient({ clientId }),
  };
}

const paidByPass = { debt: 0, passes: [{ visitsLeft: 7 }] };
const owed = { debt: 800, passes: [{ visitsLeft: 8 }] };

test("no pass, chosen before the mark, holds until staff choose a pass", async () => {
  const { manager, sessionId, bookingId, sell, mark, card } = await booked();
  const { id: passId } = await sell();
  await manager.payByPass({ bookingId, passId });
  await manager.payByPass({ bookingId, passId: null });
  const uncovered = { bookings: [{ bill: { cover: null, due: 800 } }] };
  expect(await manager.getSession({ sessionId })).toMatchObject(uncovered);
  await mark("attended");
  expect(await card()).toMatchObject(owed);
  await mark("confirmed", { passId: null });
  expect(await card()).toMatchObject(uncovered);

  await mark("attended", { passId });
  await mark("confirmed");
  await mark("attended");
  expect(await card()).toMatchObject(paidByPass);
});

test("the choice of no pass follows a move", async () => {
  const { studio, manager, bookingId, sell, card } = await booked();
  await sell();
  await manager.payByPass({ bookingId, passId: null });
  const { id: sessionId } = await studio.addSession({ date: "2027-03-10" });
  const moved = await manager.moveBooking({ bookingId, sessionId });
  await manager.updateBooking({ bookingId: moved.id, status: "attended" });
  expect(await card()).toMatchObject(owed);
});

test("no pass, chosen with the mark, outlasts a correction", async () => {
  const { sell, mark, card } = await booked();
  await sell();
  await mark("noshow", { passId: null });
  await mark("attended");
  expect(await card()).toMatchObject(owed);
});

test("a no-show who comes late and buys a pass uses it", async () => {
  const { sell, mark, card } = await booked();
  await mark("noshow");
  await sell();
  await mark("attended");
  expect(await card()).toMatchObject(paidByPass);

  await mark("noshow", { passId: null, isUndo: true });
  expect(await card()).toMatchObject({ debt: 0, passes: [{ visitsLeft: 8 }] });
  await mark("attended");
  expect(await card()).toMatchObject(paidByPass);
});

test("undoing a first mark or a payment by pass is no choice against the pass", async () => {
  const { manager, bookingId, sell, mark, card } = await booked();
  const { id: passId } = await sell();
  const before = await card();
  await mark("attended");
  await mark("confirmed", { passId: null });
  expect(await card()).toEqual(before);
  await manager.payByPass({ bookingId, passId });
  await manager.payByPass({ bookingId, passId: null, isUndo: true });
  expect(await card()).toEqual(before);
});
