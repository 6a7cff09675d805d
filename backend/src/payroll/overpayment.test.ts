import pg from "pg";
import { expect, test, vi } from "vitest";
import { payrollScene } from "../../../test/support/payrollScene";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

/** January holds an hour at the desk and one class with one visit at 8.00, and is paid in full. */
async function paidJanuary(rateType, rate) {
  const scene = await payrollScene(server);
  const { manager, staffId } = scene;
  const { id: rateId } = await scene.setRate(rateType, rate);
  const desk = await manager.addPayEntry({ staffId, kind: "desk", date: "2027-01-11", minutes: 60 });
  const { sessionId, bookingIds } = await scene.teach("2027-01-12");
  await scene.payOut("2027-01", (await scene.payFor("2027-01")).balance);
  return { ...scene, rateId, entryId: desk.id, sessionId, bookingId: bookingIds[0] };
}

async function payByCheapPass({ manager, cards, bookingId }) {
  const type = await manager.createPassType({ name: "Ten visits", visits: 10, price: 5000, validDays: 90 });
  const pass = await manager.sellPass({ clientId: cards[0].id, typeId: type.id, startsOn: "2027-01-01" });
  await manager.updateBooking({ bookingId, status: "attended", passId: pass.id });
}

const editSession = ({ manager, sessionId }, changes) =>
  manager.updateSessions({ sessionId, scope: "one", ...changes });

const corrections = {
  "a no-show": ({ manager, bookingId }) => manager.updateBooking({ bookingId, status: "noshow" }),
  "a shorter session": (scene) => editSession(scene, { durationMin: 30 }),
  "a substitute": (scene) => editSession(scene, { trainerId: scene.manager.staffId }),
  "a lower rate": ({ setRate }) => setRate("hour", 900, "2027-01-12"),
  "a removed rate": ({ manager, rateId }) => manager.removeRate({ rateId }),
  "removed desk hours": ({ manager, entryId }) => manager.removePayEntry({ entryId }),
  "a lower price": ({ manager, bookingId }) =>
    manager.changeBookingPrice({ bookingId, price: 600, reason: "Late start" }),
  "a pass used instead": payByCheapPass,
};

test.each([
  ["a no-show", "hour", 1000],
  ["a shorter session", "hour", 500],
  ["a substitute", "hour", 1000],
  ["a lower rate", "hour", 100],
  ["a removed rate", "hour", 2000],
  ["removed desk hours", "hour", 1000],
  ["a lower price", "percent", 100],
  ["a pass used instead", "percent", 150],
])("%s in a paid month is carried on as an overpayment", async (correction, rateType, overpaid) => {
  const scene = await paidJanuary(rateType, rateType === "hour" ? 1000 : 50);
  await corrections[correction](scene);
  expect(await scene.payFor("2027-01")).toMatchObject({ balance: -overpaid });
  expect(await scene.payFor("2027-03")).toMatchObject({ carried: overpaid, balance: -overpaid });
});

test("later months' work uses an overpayment up, and it is taken only once", async () => {
  const { teach, payFor, payOut, setRate } = await paidJanuary("hour", 1000);
  await setRate("session", 500);
  await setRate("session", 1000, "2027-02-01");
  await Promise.all(["2027-02-02", "2027-03-02", "2027-04-02"].map((date) => teach(date)));

  expect(await payFor("2027-02")).toMatchObject({ total: 1000, carried: 1500, balance: -500 });
  await expect(payOut("2027-02", 1)).rejects.toMatchObject({
    message: "Nothing is left to pay for this month.",
  });
  await expect(payOut("2027-03", 501)).rejects.toMatchObject({ code: "payout_over_balance" });
  await payOut("2027-03", 500);
  expect(await payFor("2027-04")).toMatchObject({ carried: 0, balance: 1000 });

  await teach("2027-02-03");
  expect(await payFor("2027-02")).toMatchObject({ balance: 500 });
  expect(await payFor("2027-03")).toMatchObject({ carried: 0, balance: 500 });
});

test("the export carries an overpayment on, and reads each month's work once", async ({ onTestFinished }) => {
  const { manager, staffId, teach, setRate } = await paidJanuary("hour", 1000);
  await setRate("session", 500);
  await teach("2027-02-02");
  const query = vi.spyOn(pg.Client.prototype, "query");
  onTestFinished(() => query.mockRestore());

  const sheet = await (await manager.send("exportPayroll", {})).text();
  expect(sheet).toMatch(/2027-02,.*,5\.00,15\.00,0\.00,-10\.00/);
  const january = `"staffId":"${staffId}","month":"2027-01"`;
  expect(query.mock.calls.filter(([{ values }]) => String(values).includes(january))).toHaveLength(1);
});
