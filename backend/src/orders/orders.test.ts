import { expect, test, vi } from "vitest";
import { makeTestCharge } from "../../../dev/standIns/paymentsClient";
import { startWithStandIns } from "../../../dev/startWithStandIns";
import { siteVisitor } from "../../../test/support/siteVisitor";
import { testServer } from "../../../test/support/testServer";
import { checkPendingOrders } from "./checkOrder";
import { findOlderReceipts, findRecentReceipts } from "./findLostReceipts";

const server = testServer();

async function shop() {
  const studio = await server.openStudio();
  const { manager } = studio;
  await manager.updateStudio({ onlinePayment: true });
  const { id: typeId } = await manager.createPassType({
    name: "8 visits",
    visits: 8,
    validDays: 30,
    price: 4800,
  });
  const buyer = await server.signIn("Clara Brandt", { studioId: studio.id });
  const { id: orderId } = await buyer.placeOrder({ typeId, price: 1 });

  const honest = { studioId: studio.id, orderId, amount: 4800, currency: "EUR", outcome: "success" };
  const charge = (changes = {}) => makeTestCharge(server.url, { ...honest, ...changes });
  async function submit(receipt, id = orderId) {
    await buyer.submitReceipt({ orderId: id, receipt });
    await checkPendingOrders.run(server.runtime);
    return (await buyer.listOrders()).items.find((order) => order.id === id).status;
  }
  const issued = async () => ({
    passes: (await buyer.listMyPasses()).items,
    payments: (await manager.listPayments()).items,
  });
  return { manager, buyer, typeId, orderId, charge, submit, issued };
}

const nothing = { passes: [], payments: [] };
const onePass = { passes: [{ visitsLeft: 8, due: 0 }], payments: [{ amount: 4800, method: "online" }] };

test("a verified receipt issues the pass on the order's terms, and tells the manager", async () => {
  const { manager, buyer, typeId, orderId, charge, issued } = await shop();
  await manager.updatePassType({ typeId, visits: 4, price: 9900 });
  expect((await buyer.submitReceipt({ orderId, receipt: await charge() })).status).toBe("pending");

  await expect.poll(issued, { timeout: 20_000 }).toMatchObject(onePass);
  expect((await manager.listNotices()).items).toMatchObject([{ body: "Clara Brandt: 8 visits, €48.00" }]);
  const [{ id: paymentId }] = (await issued()).payments;
  await expect(manager.voidPayment({ paymentId, reason: "No" })).rejects.toMatchObject({
    code: "payment_was_online",
  });
});

test("a declined, forged or cheaper receipt issues nothing, and an honest one still can", async () => {
  const { charge, submit, issued, typeId } = await shop();
  const [honestBody] = (await charge()).split(".");
  const [, cheapSignature] = (await charge({ amount: 1 })).split(".");
  expect(await submit(await charge({ outcome: "declined" }))).toBe("declined");
  expect(await submit("paid")).toBe("declined");
  expect(await submit(`${honestBody}.${cheapSignature}`)).toBe("declined");
  expect(await submit(await charge({ studioId: typeId }))).toBe("declined");
  expect(await submit(await charge({ amount: 4799 }))).toBe("mismatch");
  expect(await submit(await charge({ currency: "JPY" }))).toBe("mismatch");
  expect(await issued()).toEqual(nothing);
  expect(await submit(await charge())).toBe("paid");
});

test("a replayed receipt issues no second pass", async () => {
  const { buyer, typeId, charge, submit, issued } = await shop();
  const receipt = await charge();
  expect([await submit(receipt), await submit(receipt)]).toEqual(["paid", "paid"]);
  expect(await submit(receipt, (await buyer.placeOrder({ typeId })).id)).toBe("mismatch");
  expect(await issued()).toMatchObject(onePass);
});

test("a slow payment confirmed twice, by a server started since, gives one pass and one payment", async () => {
  const { charge, submit, issued } = await shop();
  const receipt = await charge({ outcome: "slow" });
  expect(await submit(receipt)).toBe("pending");
  await expect(submit("another")).rejects.toMatchObject({ code: "order_being_checked" });
  expect(await issued()).toEqual(nothing);

  const later = await server.setNow("2027-03-01 09:05");
  const restarted = await startWithStandIns({
    settings: { databaseUrl: server.databaseUrl },
    providers: { clock: { now: () => later } },
  });
  await Promise.all([1, 2].map(() => checkPendingOrders.run(restarted.runtime)));
  await restarted.stop();
  expect(await issued()).toMatchObject(onePass);
  expect(await submit(receipt)).toBe("paid");
  expect(await issued()).toMatchObject(onePass);
});

test("an order waits while the provider is down", async () => {
  const { charge, submit, issued } = await shop();
  const provider = vi
    .spyOn(server.runtime.payments, "checkReceipt")
    .mockRejectedValue(new Error("Timed out"));
  expect(await submit(await charge())).toBe("pending");
  provider.mockRestore();
  await checkPendingOrders.run(server.runtime);
  expect(await issued()).toMatchObject(onePass);
});

test("a buyer whose app closed before it handed in the receipt still gets the pass, once", async () => {
  const { charge, submit, issued } = await shop();
  await charge({ outcome: "declined" });
  await findRecentReceipts.run(server.runtime);
  expect(await issued()).toEqual(nothing);

  const receipt = await charge();
  await findRecentReceipts.run(server.runtime);
  await expect.poll(issued).toMatchObject(onePass);
  expect(await submit(receipt)).toBe("paid");
  expect(await issued()).toMatchObject(onePass);
});

test("a charge is still found after an outage of two days", async () => {
  await server.setNow("2027-03-01 09:00");
  const { charge, issued } = await shop();
  await server.setNow("2027-03-03 09:00");
  await charge();
  await findOlderReceipts.run(server.runtime);
  await expect.poll(issued).toMatchObject(onePass);
});

test("nothing can be ordered that is free or archived, or with online payment off", async () => {
  const { manager, buyer, typeId } = await shop();
  const refusal = () => buyer.placeOrder({ typeId }).catch(({ code }) => code);
  await manager.updatePassType({ typeId, price: 0 });
  expect(await refusal()).toBe("pass_not_sold_online");
  await manager.updateStudio({ onlinePayment: false });
  expect(await refusal()).toBe("online_payment_off");
  await manager.removePassType({ typeId });
  expect(await refusal()).toBe("pass_type_archived");
});

test("a pass whose services are all archived is neither offered to clients nor sold online", async () => {
  const { manager, buyer, typeId } = await shop();
  const aerial = await manager.createService({ name: "Aerial", durationMin: 60, capacity: 5, price: 900 });
  const [starter] = (await manager.listServices()).items;
  await manager.updatePassType({ typeId, serviceIds: [aerial.id, starter.id] });
  const visitor = siteVisitor(server, await manager.getStudio());
  const offerWithout = async ({ id: serviceId }) => {
    await manager.removeService({ serviceId });
    return {
      onWebsite: (await visitor.get()).html.includes("8 visits"),
      inApp: (await buyer.listPassTypes()).items.length,
      order: await buyer.placeOrder({ typeId }).then(
        ({ status }) => status,
        ({ code }) => code,
      ),
    };
  };
  expect(await offerWithout(aerial)).toEqual({ onWebsite: true, inApp: 1, order: "open" });
  expect(await offerWithout(starter)).toEqual({ onWebsite: false, inApp: 0, order: "pass_type_archived" });
  expect((await manager.listPassTypes()).items).toMatchObject([{ id: typeId, archived: false }]);
});

test("a buyer who deletes the account during a slow payment stays on the card that gets the pass", async () => {
  const { manager, buyer, charge, submit } = await shop();
  expect(await submit(await charge({ outcome: "slow" }))).toBe("pending");
  const [{ clientId }] = (await buyer.listOrders()).items;
  await buyer.deleteAccount();
  expect(await manager.getClient({ clientId })).toMatchObject({ name: buyer.name, email: buyer.email });
});
