import { totalOf } from "@studiolo/contract/money/shapes";
import { addDays, daysBetween } from "@studiolo/contract/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const reason = "A random step";
const march = (number) => addDays("2027-03-01", number % 10);
const pick = (list, number) => list[number % list.length];
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** One client with eight bookings, a part-paid pass and so a payment. */
async function openBooks() {
  const studio = await server.openStudio();
  const { manager } = studio;
  const { id: clientId } = await manager.createClient({ name: "Clara Brandt" });
  const sessions = await studio.addSessions({ date: march(1), repeat: { rule: "daily", until: march(8) } });
  for (const { id: sessionId } of sessions) await manager.bookSession({ sessionId, clientId });
  const { id: typeId } = await manager.createPassType({ name: "Two", visits: 2, validDays: 4, price: 1400 });
  await manager.sellPass({ clientId, typeId, payment: { method: "cash", amount: 900 } });
  return { manager, clientId, typeId };
}

async function readBooks({ manager, clientId }) {
  const [card, { items: payments }] = await Promise.all([
    manager.getClient({ clientId }),
    manager.listPayments({ limit: 200 }),
  ]);
  return { card, payments };
}

function stepsOn({ manager, clientId, typeId }, { card, payments }, { which, amount }) {
  const bookingId = pick(card.bookings, which).id;
  const passId = pick(card.passes, which).id;
  const paymentId = pick(payments, which).id;
  const method = pick(["cash", "card", "transfer"], which);
  return {
    sell: () => manager.sellPass({ clientId, typeId, payment: { method, amount } }),
    mark: () => manager.updateBooking({ bookingId, status: amount % 5 ? "attended" : "noshow" }),
    undo: () => manager.updateBooking({ bookingId, status: "confirmed" }),
    cancel: () => manager.updateBooking({ bookingId, status: "cancelled" }),
    usePass: () => manager.payByPass({ bookingId, passId }),
    freeze: () => manager.freezePass({ passId, from: march(amount), to: addDays(march(amount), which % 3) }),
    pay: () => manager.takePayment({ clientId, amount, method }),
    payAhead: () => manager.takePayment({ clientId, bookingId, amount, method }),
    void: () => manager.voidPayment({ paymentId, reason }),
    refund: () => manager.refundPayment({ paymentId, amount: Math.ceil(amount / 3), reason }),
    refundPass: () => manager.refundPass({ passId, amount: Math.floor(amount / 3), reason }),
    restorePass: () => manager.restorePass({ passId, reason }),
    changeDay: () => server.setNow(`${march(which)} 12:00`),
  };
}

async function expectVisitsToEqualLedger({ manager }, { card }) {
  for (const { id: passId } of card.passes) {
    const { visitsLeft, startsOn, expiresAt, ledger } = await manager.getPass({ passId });
    expect(visitsLeft).toBe(sum(ledger.map(({ visits }) => visits)));
    expect(daysBetween(startsOn, expiresAt) + 1).toBe(sum(ledger.map(({ days }) => days)));
    const deducted = sum(ledger.filter(({ visit }) => visit).map(({ visits }) => -visits));
    expect(card.bookings.filter((booking) => booking.passId === passId)).toHaveLength(deducted);
  }
}

async function expectDebtToEqualItsLines({ manager, clientId }, { card }) {
  // Worked out afresh from the payments, with none of the stored totals.
  const { rows } = await server.runtime.pool.query(
    `select id, price - (
       select coalesce(sum(share.amount + share.waived), 0)::int
       from payment_shares as share join payments on payments.id = payment_id
       where voided_at is null and charged.id in (share.booking_id, share.pass_id)
     ) as amount
     from (
       select id, price from bookings where client_id = $1 and status = 'attended' and pass_id is null
       union all select id, price from passes where client_id = $1 and not refunded
     ) as charged`,
    [clientId],
  );
  const byId = (lines) => Object.fromEntries(lines.map(({ id, amount }) => [id, amount]));
  expect(byId(card.debtLines)).toEqual(byId(rows.filter(({ amount }) => amount !== 0)));
  expect(card.debt).toBe(totalOf(card.debtLines));
  expect((await manager.listDebtors()).total).toBe(card.debt);
}

async function expectRevenueToEqualPayments({ manager }, { payments }) {
  const { month, days, byMethod, byStaff } = await manager.getRevenue({ period: "month" });
  const counted = payments.filter(({ voided }) => !voided);
  expect([month, totalOf(byMethod), totalOf(byStaff)]).toEqual(Array(3).fill(totalOf(counted)));
  for (const day of days) expect(day.amount).toBe(totalOf(counted.filter(({ date }) => date === day.date)));
  for (const { amount, refunded } of counted) expect(refunded).toBeLessThanOrEqual(Math.max(amount, 0));
}

test("after random steps, visits equal the ledger, debt its lines and revenue the payments", async () => {
  const everyday = ["mark", "undo", "pay", "payAhead", "void", "refund", "freeze"];
  const kinds = [...everyday, "sell", "cancel", "usePass", "refundPass", "restorePass", "changeDay"];
  const step = fc.record({
    kind: fc.constantFrom("mark", ...everyday, ...kinds),
    which: fc.nat(839),
    amount: fc.integer({ min: 1, max: 1000 }),
  });
  const succeeded = new Set();

  const booksAgree = fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), async (steps) => {
    const scene = await openBooks();
    let books = await readBooks(scene);
    for (const [index, { kind, ...numbers }] of steps.entries()) {
      const before = books;
      const act = stepsOn(scene, before, numbers)[kind];
      const [{ reason: refusal }] = await Promise.allSettled([act()]);
      books = await readBooks(scene);

      if (refusal) expect({ status: refusal.status, books }).toEqual({ status: 409, books: before });
      else succeeded.add(kind);
      if (kind === "pay" && !refusal) expect(books.card.debt).toBe(before.card.debt - numbers.amount);
      if (kind === "refund") expect(books.card.debt).toBe(before.card.debt);
      if (index % 10 < 9) continue;
      await expectVisitsToEqualLedger(scene, books);
      await expectDebtToEqualItsLines(scene, books);
      await expectRevenueToEqualPayments(scene, books);
    }
  });
  await fc.assert(booksAgree, { seed: 2027, numRuns: 6, unbiased: true, endOnFailure: true });
  expect(succeeded).toEqual(new Set(kinds));
}, 120_000);
