import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { attend, sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";
import { studioTransaction } from "../db/studioTransaction";
import { addOpeningBalances } from "./openingBalances";

const server = testServer();
const reason = "Entered by mistake";

async function desk() {
  const studio = await server.openStudio();
  const { id: clientId } = await studio.manager.createClient({ name: "Clara Brandt" });
  return {
    studio,
    manager: studio.manager,
    clientId,
    card: () => studio.manager.getClient({ clientId }),
    pay: (amount, more = {}, by = studio.manager) =>
      by.takePayment({ clientId, amount, method: "cash", ...more }),
  };
}

test("8.00 and, after a rise, 9.00 make 17.00; paying 10.00 clears the oldest and leaves 7.00", async () => {
  const { studio, manager, clientId, card, pay } = await desk();
  await attend(studio, clientId, { date: "2027-02-20" });
  await manager.updateService({ serviceId: studio.service.id, price: 900 });
  const newer = await attend(studio, clientId, { date: "2027-02-27" });
  expect((await card()).debt).toBe(1700);

  await expect(pay(1701)).rejects.toMatchObject({ status: 409, fields: { amount: "Only €17.00 is due." } });
  for (const amount of [0, -5, 1.5]) await expect(pay(amount)).rejects.toMatchObject({ status: 400 });
  const payment = await pay(1000);
  expect((await manager.getPayment({ paymentId: payment.id })).lines).toMatchObject([
    { amount: 800 },
    { amount: 200 },
  ]);
  expect(await card()).toMatchObject({ debt: 700, debtLines: [{ id: newer.id, amount: 700 }] });
  expect(await manager.listDebtors()).toMatchObject({
    total: 700,
    count: 1,
    items: [{ id: clientId, debt: 700 }],
  });
});

test("a retried payment is recorded once, and two phones cannot both take what is due", async () => {
  const { studio, manager, clientId, card, pay } = await desk();
  await attend(studio, clientId);
  const retrying = manager.with({ idempotencyKey: randomUUID() });
  const [first, ...retries] = await Promise.all([1, 2, 3].map(() => pay(200, {}, retrying)));
  expect(retries).toEqual([first, first]);
  expect((await card()).debt).toBe(600);

  const outcomes = await Promise.allSettled([pay(600), pay(600)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  expect(await manager.getRevenue()).toMatchObject({ day: 800, recent: [{ amount: 600 }, { amount: 200 }] });
});

test("a booking is paid in advance up to its price, and is to refund once cancelled", async () => {
  const { studio, manager, clientId, card, pay } = await desk();
  const { id: bookingId } = await manager.bookSession({
    clientId,
    sessionId: (await studio.addSession()).id,
  });
  await expect(pay(100)).rejects.toMatchObject({ message: "Nothing is due." });
  await pay(500, { bookingId });
  await expect(pay(301, { bookingId })).rejects.toMatchObject({ code: "overpayment" });
  await pay(300, { bookingId, method: "card" });

  await manager.updateBooking({ bookingId, status: "cancelled" });
  expect(await card()).toMatchObject({ debt: 0, refundLines: [{ id: bookingId, amount: 800 }] });
  const { items } = await manager.refundVisit({ bookingId, amount: 800, reason });
  expect(items).toMatchObject([
    { amount: -300, method: "card" },
    { amount: -500, method: "cash" },
  ]);
  expect((await card()).refundLines).toEqual([]);
  await expect(pay(100, { bookingId })).rejects.toMatchObject({ code: "overpayment" });
});

test("a payment cannot name another client's booking or pass", async () => {
  const { studio, manager, pay } = await desk();
  const other = await manager.createClient({ name: "Ben Okafor" });
  const { id: bookingId } = await attend(studio, other.id);
  const { id: passId } = await sellPass(studio, other.id, 8, { payment: undefined });
  await expect(pay(100, { bookingId })).rejects.toMatchObject({ status: 404 });
  await expect(pay(100, { passId })).rejects.toMatchObject({ status: 404 });
});

test("a refund counts on its own day and makes no debt; a void leaves the payment's day and brings it back", async () => {
  const { studio, manager, clientId, card, pay } = await desk();
  await attend(studio, clientId);
  const { id: paymentId } = await pay(800);
  await server.setNow("2027-03-02 10:00");

  const refund = await manager.refundPayment({ paymentId, amount: 300, reason: "Cold room" });
  expect(refund).toMatchObject({
    amount: -300,
    refundOfId: paymentId,
    reason: "Cold room",
    takenByName: manager.name,
  });
  expect(await manager.getRevenue()).toMatchObject({ day: -300, week: 500, previous: { day: 800 } });
  expect((await card()).debt).toBe(0);
  for (const tooMuch of [
    { paymentId, amount: 501 },
    { paymentId: refund.id, amount: 1 },
  ]) {
    await expect(manager.refundPayment({ ...tooMuch, reason })).rejects.toMatchObject({
      code: "refund_too_large",
    });
  }

  await expect(manager.voidPayment({ paymentId, reason })).rejects.toMatchObject({
    code: "payment_has_refunds",
  });
  await manager.voidPayment({ paymentId: refund.id, reason });
  expect((await manager.voidPayment({ paymentId, reason })).voided).toMatchObject({
    byName: manager.name,
    reason,
  });
  await expect(manager.voidPayment({ paymentId, reason })).rejects.toMatchObject({ code: "payment_voided" });
  expect(await manager.getRevenue()).toMatchObject({ day: 0, week: 0, previous: { day: 0 } });
  expect((await card()).debt).toBe(800);
});

test("refunding a payment for two visits gives back the cancelled one first", async () => {
  const { studio, manager, clientId, card, pay } = await desk();
  const older = await attend(studio, clientId, { time: "09:00" });
  await attend(studio, clientId);
  const { id: paymentId } = await pay(1600);
  await manager.updateBooking({ bookingId: older.id, status: "cancelled" });
  await manager.refundPayment({ paymentId, amount: 800, reason });
  expect(await card()).toMatchObject({ debt: 0, refundLines: [] });
});

test("a trainer takes the dues of their own sessions, and voids only their own entries of today", async () => {
  const { studio, clientId, pay } = await desk();
  const trainer = await studio.addStaff("Tomas Novak");
  const others = await attend(studio, clientId, { date: "2027-02-20" });
  const own = await attend(studio, clientId, { date: "2027-02-27", trainerId: trainer.staffId });
  const pass = await sellPass(studio, clientId, 8, { payment: undefined });

  expect((await trainer.getDues({ clientId })).lines).toMatchObject([{ id: own.id }]);
  await expect(pay(801, {}, trainer)).rejects.toMatchObject({ message: "Only €8.00 is due." });
  await expect(pay(1, { bookingId: others.id }, trainer)).rejects.toMatchObject({ status: 404 });
  await expect(pay(1, { passId: pass.id }, trainer)).rejects.toMatchObject({ status: 404 });
  await expect(trainer.payByPass({ bookingId: others.id, passId: pass.id })).rejects.toMatchObject({
    status: 404,
  });

  const [managers, first, second] = [
    await pay(100),
    await pay(100, {}, trainer),
    await pay(100, {}, trainer),
  ];
  expect((await trainer.listPayments({ clientId })).items).toEqual([second, first]);
  expect((await trainer.listPayments({ takenById: managers.takenById })).items).toEqual([]);
  await expect(trainer.voidPayment({ paymentId: managers.id, reason })).rejects.toMatchObject({
    status: 404,
  });
  await trainer.voidPayment({ paymentId: first.id, reason });
  await server.setNow("2027-03-02 00:00");
  await expect(trainer.voidPayment({ paymentId: second.id, reason })).rejects.toMatchObject({
    code: "void_too_late",
  });
});

test("an opening balance is the oldest debt, and its rest can be written off", async () => {
  const { studio, manager, clientId, card, pay } = await desk();
  await attend(studio, clientId, { date: "2027-01-05" });
  const balanceId = randomUUID();
  await studioTransaction(server.runtime, { studioId: studio.id, topics: [] }, (tx) =>
    addOpeningBalances(tx, [{ id: balanceId, clientId, amount: 2000 }]),
  );
  expect((await pay(500)).purpose).toBe("Opening balance");
  expect((await card()).debtLines).toMatchObject([{ kind: "opening", amount: 1500 }, { kind: "visit" }]);
  await manager.writeOffBalance({ balanceId, reason });
  expect((await card()).debt).toBe(800);
  expect((await manager.getRevenue()).month).toBe(500);
});
