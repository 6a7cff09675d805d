import { expect, test } from "vitest";
import { attend, bookNewCard, sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

/** Clara's own booking, still pending, in the trainer's class on Wednesday. */
async function bookedClass() {
  const studio = await server.openStudio();
  const { manager } = studio;
  const [trainer, clara] = await Promise.all([
    studio.addStaff("Tomas Novak"),
    studio.addClient("Clara Brandt"),
  ]);
  const { id: sessionId } = await studio.addSession({ trainerId: trainer.staffId });
  const { id: bookingId, clientId } = await clara.bookSession({ sessionId });
  const mark = (status, more = {}) => manager.updateBooking({ bookingId, status, ...more });
  const card = () => manager.getClient({ clientId });
  return { studio, manager, trainer, clara, sessionId, bookingId, clientId, mark, card };
}

test("a booking uses at most one visit, and undoing gives it back", async () => {
  const { studio, clientId, mark, card } = await bookedClass();
  const pass = await sellPass(studio, clientId, 1);
  for (const status of ["attended", "attended", "noshow"]) {
    expect(await mark(status)).toMatchObject({ status, passId: pass.id });
    expect(await card()).toMatchObject({
      debt: 0,
      passes: [{ visitsLeft: 0, status: "used" }],
      bookings: [{ status }],
    });
  }
  expect(await mark("confirmed")).toMatchObject({ status: "confirmed", passId: null });
  expect((await card()).passes).toMatchObject([{ visitsLeft: 1, status: "active" }]);
});

test("two phones marking the same booking deduct one visit", async () => {
  const { studio, manager, trainer, bookingId, clientId, card } = await bookedClass();
  await sellPass(studio, clientId, 8);
  const phones = [manager, trainer, manager, trainer];
  await Promise.all(phones.map((phone) => phone.updateBooking({ bookingId, status: "attended" })));
  expect((await card()).passes).toMatchObject([{ visitsLeft: 7 }]);
});

test("staff may choose another pass or none, and a second tap keeps that choice", async () => {
  const { studio, clientId, mark, card } = await bookedClass();
  const expiringFirst = await sellPass(studio, clientId, 4, { startsOn: "2027-02-20" });
  const later = await sellPass(studio, clientId, 8);
  const visitsLeft = async () => (await card()).passes.map((pass) => pass.visitsLeft);

  expect((await mark("attended")).passId).toBe(expiringFirst.id);
  await mark("attended", { passId: later.id });
  expect(await visitsLeft()).toEqual([4, 7]);
  await mark("attended", { passId: null });
  expect((await mark("attended")).passId).toBeNull();
  expect([await visitsLeft(), (await card()).debt]).toEqual([[4, 8], 800]);
});

test("a pass applied before the start is not charged again at marking", async () => {
  const { studio, clientId, mark, card } = await bookedClass();
  const { id: passId } = await sellPass(studio, clientId, 8);
  expect(await mark("confirmed", { passId })).toMatchObject({ status: "confirmed", passId });
  await mark("attended");
  expect((await card()).passes).toMatchObject([{ visitsLeft: 7 }]);
});

test("cancelling a marked booking gives its visit back", async () => {
  const { studio, clientId, mark, card } = await bookedClass();
  await sellPass(studio, clientId, 8);
  await mark("attended");
  await mark("cancelled");
  expect((await card()).passes).toMatchObject([{ visitsLeft: 8 }]);
  await expect(mark("attended")).rejects.toMatchObject({ code: "booking_cancelled" });
});

test("a frozen pass and someone else's pass are refused, and the booking stays as it was", async () => {
  const { studio, manager, clientId, mark, card } = await bookedClass();
  const frozen = await sellPass(studio, clientId);
  await manager.freezePass({ passId: frozen.id, from: "2027-03-02", to: "2027-03-05" });
  const foreign = await sellPass(studio, (await manager.createClient({ name: "Ben Roth" })).id);
  await expect(mark("attended", { passId: frozen.id })).rejects.toMatchObject({
    status: 409,
    fields: { passId: expect.stringMatching(/frozen/) },
  });
  await expect(mark("attended", { passId: foreign.id })).rejects.toMatchObject({ status: 404 });
  expect((await card()).bookings).toMatchObject([{ status: "pending", passId: null }]);
});

test("without a pass, attended is a debt and a no-show is none", async () => {
  const { mark, card } = await bookedClass();
  await mark("attended");
  expect((await card()).debt).toBe(800);
  await mark("noshow");
  expect(await card()).toMatchObject({ debt: 0, visits: 0, noShows: 1 });
});

test("neither the client nor another trainer can mark, or read the register", async () => {
  const { studio, clara, sessionId, bookingId } = await bookedClass();
  const colleague = await studio.addStaff("Ida Berg");
  for (const status of ["pending", "confirmed", "attended", "noshow"]) {
    await expect(clara.updateBooking({ bookingId, status })).rejects.toMatchObject({ status: 403 });
    await expect(colleague.updateBooking({ bookingId, status })).rejects.toMatchObject({ status: 404 });
  }
  await expect(colleague.getSession({ sessionId })).rejects.toMatchObject({ status: 404 });
  expect((await colleague.listRegisters({ from: "2027-03-03", to: "2027-03-03" })).items).toEqual([]);
  const seenByClient = await clara.getSession({ sessionId });
  expect([seenByClient.freePlaces, seenByClient.bookings, seenByClient.waitlist]).toEqual([
    9,
    undefined,
    undefined,
  ]);
});

test("marking many is all or none, and can leave alone what a colleague has marked", async () => {
  const { studio, manager, sessionId, bookingId, mark } = await bookedClass();
  const ben = await bookNewCard(studio, sessionId, "Ben Roth");
  const dora = await bookNewCard(studio, sessionId, "Dora Vogel");
  await manager.updateBooking({ bookingId: dora.id, status: "cancelled" });
  const markAll = (...ids) =>
    manager.markBookings({
      marks: ids.map((id) => ({ bookingId: id, status: "attended", onlyFrom: ["pending", "confirmed"] })),
    });
  const statuses = async () => (await manager.getSession({ sessionId })).bookings.map(({ status }) => status);

  await expect(markAll(ben.id, dora.id)).rejects.toMatchObject({ code: "booking_cancelled" });
  await expect(markAll(ben.id, ben.id)).rejects.toMatchObject({ status: 400 });
  expect(await statuses()).toEqual(["confirmed", "pending", "cancelled"]);
  await mark("noshow");
  await markAll(ben.id, bookingId);
  expect(await statuses()).toEqual(["attended", "noshow", "cancelled"]);
});

test("the register shows who is new, what covers each visit and what is due", async () => {
  const { studio, manager, sessionId, clientId } = await bookedClass();
  await attend(studio, clientId, { date: "2027-02-22" });
  const pass = await sellPass(studio, clientId);
  const ben = await bookNewCard(studio, sessionId, "Ben Roth");
  await manager.updateBooking({ bookingId: ben.id, status: "attended" });

  const register = await manager.getSession({ sessionId });
  expect(register.bookings).toMatchObject([
    { name: "Ben Roth", isNew: true, otherDebt: 0, bill: { due: 800, cover: null } },
    {
      name: "Clara Brandt",
      isNew: false,
      otherDebt: 800,
      bill: { due: 0, cover: { passId: pass.id, used: false } },
    },
  ]);
  expect((await manager.listRegisters({ from: "2027-03-02", to: "2027-03-03" })).items).toEqual([register]);
});

test("an imported regular is not shown as new", async () => {
  const { manager, sessionId } = await bookedClass();
  const { id: importId } = await manager.uploadImport({
    file: new File(["Name,Phone\nAnna Berg,030 901820"], "clients.csv"),
  });
  await manager.commitImport({ importId });
  const [anna] = (await manager.searchClients({ query: "anna" })).items;
  await manager.bookSession({ sessionId, clientId: anna.id });
  expect((await manager.getSession({ sessionId })).bookings.map(({ isNew }) => isNew)).toEqual([false, true]);
});

test("a new price needs a reason, and changes what is due or to refund", async () => {
  const { manager, bookingId, clientId, mark, card } = await bookedClass();
  await mark("attended");
  await expect(manager.changeBookingPrice({ bookingId, price: 500, reason: " " })).rejects.toMatchObject({
    fields: { reason: "Give a reason" },
  });
  await manager.changeBookingPrice({ bookingId, price: 500, reason: "Student" });
  expect((await card()).debt).toBe(500);
  await manager.takePayment({ clientId, amount: 500, method: "cash" });
  await manager.changeBookingPrice({ bookingId, price: 0, reason: "Trial" });
  expect(await card()).toMatchObject({ debt: 0, refundLines: [{ amount: 500 }] });
});
