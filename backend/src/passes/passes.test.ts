import { beforeAll, expect, test } from "vitest";
import { attend, sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const reason = "Agreed at the desk";
let studio, manager;

beforeAll(async () => {
  studio = await server.openStudio();
  manager = studio.manager;
});

/** Valid from 12 May to 10 June. */
async function mayPass(visits = 8, sale = {}) {
  const card = await manager.createClient({ name: "Clara Brandt" });
  const pass = await sellPass(studio, card.id, visits, { startsOn: "2027-05-12", ...sale });
  return { ...pass, passId: pass.id };
}

test("a sale copies the type's terms, and a sold type is archived, not deleted", async () => {
  const { passId, typeId, clientId } = await mayPass();
  await manager.updatePassType({ typeId, visits: 4, price: 9900 });
  expect(await manager.removePassType({ typeId })).toEqual({ archived: true });

  const copied = { visitsLeft: 8, price: 4800, expiresAt: "2027-06-10", status: "active", due: 0 };
  expect(await manager.getPass({ passId })).toMatchObject(copied);
  await expect(manager.sellPass({ clientId, typeId })).rejects.toMatchObject({ code: "pass_type_archived" });
  const onSale = await manager.with({ as: "client" }).listPassTypes();
  expect(onSale.items.map(({ id }) => id)).not.toContain(typeId);

  const unsold = await manager.createPassType({ name: "Trial", visits: 1, validDays: 7, price: 0 });
  expect(await manager.removePassType({ typeId: unsold.id })).toEqual({ archived: false });
});

test("what is still due on a part-paid pass is a line of its own, and overpaying sells nothing", async () => {
  const { passId, clientId, due } = await mayPass(8, { payment: { method: "card", amount: 2000 } });
  expect(due).toBe(2800);
  const tooMuch = sellPass(studio, clientId, 8, { payment: { method: "cash", amount: 4801 } });
  await expect(tooMuch).rejects.toMatchObject({
    fields: { "payment.amount": "The pass costs only €48.00." },
  });
  expect(await manager.getClient({ clientId })).toMatchObject({
    debtLines: [{ kind: "pass", id: passId, price: 4800, amount: 2800 }],
    passes: [{ id: passId }],
  });

  await manager.takePayment({ clientId, passId, amount: 2800, method: "transfer" });
  expect(await manager.getPass({ passId })).toMatchObject({ paid: 4800, due: 0 });
});

test.each([
  [8, { payment: { method: "card", amount: 2000 }, shared: true }],
  [null, { startsOn: "2026-01-05" }],
])("a sale of %s visits answers with the pass as it is stored", async (visits, sale) => {
  const { passId: _passId, ...sold } = await mayPass(visits, sale);
  expect((await manager.getClient({ clientId: sold.clientId })).passes).toEqual([sold]);
});

test("frozen 1 to 5 June, 10 June becomes 15 June, and the pass returns by itself", async () => {
  const { passId } = await mayPass();
  await manager.freezePass({ passId, from: "2027-06-01", to: "2027-06-05" });
  const statuses = [];
  for (const time of [
    "05-31 23:59",
    "06-01 00:00",
    "06-05 23:59",
    "06-06 00:00",
    "06-15 23:59",
    "06-16 00:00",
  ]) {
    await server.setNow(`2027-${time}`);
    statuses.push((await manager.getPass({ passId })).status);
  }
  expect(statuses).toEqual(["active", "frozen", "frozen", "active", "active", "expired"]);
});

test("coming back on 3 June leaves 2 frozen days and 12 June", async () => {
  const { passId } = await mayPass();
  await manager.freezePass({ passId, from: "2027-06-01", to: "2027-06-05" });
  const [{ id: freezeId }] = (await manager.getPass({ passId })).freezes;
  await server.setNow("2027-06-03 10:00");

  expect(await manager.endFreeze({ passId, freezeId })).toMatchObject({
    status: "active",
    expiresAt: "2027-06-12",
  });
  await expect(manager.endFreeze({ passId, freezeId })).rejects.toMatchObject({ code: "freeze_is_over" });
  await manager.endFreeze({ passId, freezeId, backOn: "2027-06-01" });
  expect(await manager.getPass({ passId })).toMatchObject({ freezes: [], expiresAt: "2027-06-10" });
});

test("a freeze starts within the validity, overlaps no other, and cannot be left stranded", async () => {
  const { passId } = await mayPass();
  const freeze = (from, to) => manager.freezePass({ passId, from: `2027-${from}`, to: `2027-${to}` });
  await freeze("06-01", "06-05");
  await expect(freeze("05-11", "05-13")).rejects.toMatchObject({ code: "freeze_outside_validity" });
  await expect(freeze("06-16", "06-20")).rejects.toMatchObject({ code: "freeze_outside_validity" });
  await expect(freeze("06-05", "06-07")).rejects.toMatchObject({ code: "freeze_overlaps" });
  await expect(freeze("06-09", "06-08")).rejects.toMatchObject({ status: 400 });
  expect((await freeze("06-15", "06-16")).expiresAt).toBe("2027-06-17");

  const [first] = (await manager.getPass({ passId })).freezes;
  const ending = manager.endFreeze({ passId, freezeId: first.id, backOn: "2027-06-05" });
  await expect(ending).rejects.toMatchObject({ code: "later_freeze_depends" });
});

test("an extension revives an expired pass but not a used one, which needs visits", async () => {
  const { passId } = await mayPass(2);
  await server.setNow("2027-06-12 10:00");
  expect(await manager.extendPass({ passId, days: 5 })).toMatchObject({
    status: "active",
    expiresAt: "2027-06-15",
  });

  await expect(manager.adjustPass({ passId, visits: -3, reason })).rejects.toMatchObject({
    code: "too_few_visits",
  });
  await expect(manager.adjustPass({ passId, visits: 1, reason: " " })).rejects.toMatchObject({ status: 400 });
  expect((await manager.adjustPass({ passId, visits: -2, reason })).status).toBe("used");
  await expect(manager.extendPass({ passId, days: 5 })).rejects.toMatchObject({ code: "pass_used_up" });
  expect((await manager.adjustPass({ passId, visits: 1, reason })).status).toBe("active");
});

test("a refund ends the pass, goes back against each payment, and can be undone", async () => {
  const { passId, clientId } = await mayPass(8, { payment: { method: "cash", amount: 2000 } });
  await manager.takePayment({ clientId, amount: 1800, method: "card" });
  await expect(manager.refundPass({ passId, amount: 3801, reason })).rejects.toMatchObject({
    fields: { amount: "At most €38.00 can be refunded." },
  });

  const refunded = await manager.refundPass({ passId, amount: 3000, reason });
  expect(refunded).toMatchObject({ status: "used", refunded: true, visitsLeft: 0, due: 0 });
  const stored = await server.runtime.pool.query("select paid, waived from passes where id = $1", [passId]);
  expect(stored.rows).toEqual([{ paid: 800, waived: 3000 }]);
  const { items } = await manager.listPayments({ clientId });
  expect(items.map(({ amount, method }) => `${amount} ${method}`)).toEqual([
    "-1200 cash",
    "-1800 card",
    "1800 card",
    "2000 cash",
  ]);
  await expect(manager.refundPass({ passId, amount: 1, reason })).rejects.toMatchObject({
    code: "pass_refunded",
  });

  expect(await manager.restorePass({ passId, reason })).toMatchObject({
    status: "active",
    visitsLeft: 8,
    due: 1000,
  });
});

test("the refund that ended a pass cannot be voided by itself, but a refund of its payment can", async () => {
  const { passId, clientId } = await mayPass();
  const newestEntry = async () => (await manager.listPayments({ clientId })).items[0].id;
  const discount = await manager.refundPayment({ paymentId: await newestEntry(), amount: 800, reason });
  await manager.voidPayment({ paymentId: discount.id, reason });

  await manager.refundPass({ passId, amount: 4800, reason });
  await expect(manager.voidPayment({ paymentId: await newestEntry(), reason })).rejects.toMatchObject({
    code: "refund_ended_pass",
  });
  await manager.restorePass({ passId, reason });
  expect(await manager.getPass({ passId })).toMatchObject({ visitsLeft: 8, paid: 4800 });
});

test("the holder sees the same ledger as the studio, and each pass on its own studio's day", async () => {
  const clara = await studio.addClient("Clara Brandt");
  const { id: passId } = await sellPass(studio, clara.clientId);
  await attend(studio, clara.clientId);
  await manager.adjustPass({ passId, visits: 2, reason });

  const seen = await clara.getPass({ passId });
  expect(seen).toEqual(await manager.getPass({ passId }));
  expect(seen.ledger).toMatchObject([
    { kind: "adjusted", visits: 2, note: reason },
    { kind: "visit", visits: -1, visit: { serviceName: "Yoga", usedBy: null } },
    { kind: "sold", visits: 8, days: 30 },
  ]);

  const tokyo = await server.openStudio({ timeZone: "Asia/Tokyo" });
  await sellPass(tokyo, (await tokyo.manager.createClient({ name: clara.name, email: clara.email })).id);
  await server.setNow("2027-03-30 20:00");
  expect((await clara.listMyPasses()).items).toMatchObject([
    { studio: { id: studio.id }, expiresAt: "2027-03-30", visitsLeft: 9, status: "active" },
    { studio: { id: tokyo.id }, expiresAt: "2027-03-30", visitsLeft: 8, status: "expired" },
  ]);
});
