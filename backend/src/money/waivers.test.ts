import { expect, test } from "vitest";
import { bookNewCard, sellPass } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const reason = "As agreed";

async function prepaid() {
  const studio = await server.openStudio();
  const { manager } = studio;
  const { id: sessionId } = await studio.addSession();
  const { id: bookingId, clientId } = await bookNewCard(studio, sessionId, "Clara Brandt");
  const pay = (amount) => manager.takePayment({ clientId, bookingId, amount, method: "cash" });
  const { id: paymentId } = await pay(800);
  return {
    manager,
    sessionId,
    pay,
    buyPass: () => sellPass(studio, clientId),
    mark: (status) => manager.updateBooking({ bookingId, status }),
    refund: (amount) => manager.refundPayment({ paymentId, amount, reason }),
    card: () => manager.getClient({ clientId }),
  };
}

test("a visit refunded before its start is payable again once a mistaken mark is removed", async () => {
  const { manager, pay, mark, refund, card } = await prepaid();
  await mark("attended");
  const { id: paymentId } = await refund(800);
  await mark("confirmed");
  await pay(500);
  await mark("attended");
  expect((await card()).debt).toBe(300);

  await manager.voidPayment({ paymentId, reason });
  expect(await card()).toMatchObject({ debt: 0, refundLines: [{ amount: 500 }] });
});

test("a refund after the class makes no debt, whenever the mark is made", async () => {
  const { mark, refund, card } = await prepaid();
  await server.setNow("2027-03-03 20:30");
  await refund(300);
  await server.setNow("2027-03-04 09:00");
  for (const status of ["attended", "confirmed", "attended"]) {
    await mark(status);
    expect((await card()).debt).toBe(0);
  }
});

test("a pass pays for a visit whose whole payment went back after the start", async () => {
  const { buyPass, mark, refund, card } = await prepaid();
  await server.setNow("2027-03-03 19:05");
  await buyPass();
  await refund(800);
  await mark("attended");
  expect(await card()).toMatchObject({ debt: 0, passes: [{ visitsLeft: 7 }] });
});

test("a class that is refunded after its start and then put off is payable again", async () => {
  const { manager, sessionId, mark, refund, card } = await prepaid();
  await server.setNow("2027-03-03 19:10");
  await refund(800);
  await manager.updateSessions({ sessionId, date: "2027-03-10" });
  await mark("attended");
  expect((await card()).debt).toBe(800);
});

test("a refund on the payment of an ended pass makes no debt when the pass is restored", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const { id: clientId } = await manager.createClient({ name: "Clara Brandt" });
  const { id: passId } = await sellPass(studio, clientId);
  const [{ id: paymentId }] = (await manager.listPayments({ clientId })).items;
  await manager.refundPass({ passId, amount: 0, reason });
  await manager.refundPayment({ paymentId, amount: 1000, reason });
  expect((await manager.restorePass({ passId, reason })).due).toBe(0);
});
