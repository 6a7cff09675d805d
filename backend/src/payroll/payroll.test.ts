import { expect, onTestFinished, test } from "vitest";
import { payrollScene } from "../../../test/support/payrollScene";
import { startServerProcess } from "../../../test/support/serverProcess";
import { testServer } from "../../../test/support/testServer";
import { rateLines } from "./rateLines";

const server = testServer();

test("eleven counted sessions pay 165.00, a dated rise makes it 175.00, and payouts stop at the balance", async () => {
  const { teach, setRate, payOut, payFor } = await payrollScene(server);
  await setRate("session", 1500, "2027-01-01");
  await teach("2027-02-26");
  const days = ["01", "03", "05", "08", "10", "15", "16", "19", "22", "24", "31"];
  await Promise.all(days.map((day, number) => teach(`2027-03-${day}`, { visitors: number < 3 ? 6 : 7 })));
  expect(await payFor("2027-03")).toMatchObject({ shifts: 11, sessions: 11, total: 16500 });

  await setRate("session", 1700, "2027-03-16");
  expect(await payFor("2027-03")).toMatchObject({ total: 17500 });
  expect(await payFor("2027-02")).toMatchObject({ total: 1500 });

  await payOut("2027-03", 10000);
  await expect(payOut("2027-03", 7501)).rejects.toMatchObject({
    status: 409,
    fields: { amount: "A payout cannot be more than the balance of €75.00." },
  });
  await payOut("2027-03", 7500);
  expect(await payFor("2027-03")).toMatchObject({ total: 17500, paid: 17500, balance: 0 });
});

test("a session with nobody attending does not count, and an unmarked one is pointed out", async () => {
  const { teach, setRate, trainer, staffId } = await payrollScene(server);
  await setRate("session", 1500);
  await teach("2027-02-01", { status: "noshow" });
  await teach("2027-02-02", { visitors: 0 });
  const unmarked = await teach("2027-02-03", { status: "confirmed" });
  const counted = await teach("2027-02-04", { visitors: 2 });
  expect(await trainer.getPayStatement({ staffId, month: "2027-02" })).toMatchObject({
    total: 1500,
    worked: [
      { id: unmarked.sessionId, attended: 0 },
      { id: counted.sessionId, attended: 2 },
    ],
  });
});

test("hours are rounded once a month, desk hours add to them, and a shift is a day", async () => {
  const { teach, setRate, payFor, manager, staffId } = await payrollScene(server);
  await setRate("hour", 1000);
  await teach("2027-03-02", { time: "10:00", durationMin: 55 });
  await teach("2027-03-02", { durationMin: 55 });
  await teach("2027-03-31", { time: "23:30", durationMin: 90 });
  expect(await payFor("2027-03")).toMatchObject({ shifts: 2, minutes: 200, total: 3333 });

  await manager.addPayEntry({ staffId, kind: "desk", date: "2027-03-02", minutes: 40 });
  const desk = await manager.addPayEntry({ staffId, kind: "desk", date: "2027-03-03", minutes: 120 });
  expect(await payFor("2027-03")).toMatchObject({ shifts: 3, total: 6000 });
  await manager.removePayEntry({ entryId: desk.id });
  expect(await payFor("2027-03")).toMatchObject({ shifts: 2, total: 4000 });
});

test("a percentage is of the visits' value: a pass's share, or the booking's price", async () => {
  const { teach, setRate, payFor, manager, service, cards } = await payrollScene(server);
  const sell = async ({ id: clientId }, visits, price) => {
    const type = await manager.createPassType({ name: "Pass", visits, price, validDays: 90 });
    await manager.sellPass({ clientId, typeId: type.id });
  };
  await manager.updateService({ serviceId: service.id, price: 4000 });
  await sell(cards[0], 4, 10000);
  await setRate("percent", 40);
  await teach("2027-03-02", { visitors: 2 });
  expect(await payFor("2027-03")).toMatchObject({ total: 2600 });

  await sell(cards[1], null, 9900);
  await setRate("percent", 37.5, "2027-04-01");
  await teach("2027-04-02", { visitors: 2 });
  expect(await payFor("2027-04")).toMatchObject({ total: 2438 });
  await expect(setRate("percent", 101)).rejects.toMatchObject({
    fields: { rate: "Enter a percentage from 0 to 100" },
  });
});

test("the lines of several rates add up to the month rounded once", () => {
  const rates = ["01", "10", "20"].map((day) => ({ rateType: "hour", rate: 1000, from: `2027-03-${day}` }));
  const work = rates.map(({ from }) => ({ date: from, sessions: 1, minutes: 55, visitValue: 0 }));
  expect(rateLines(rates, work).map(({ amount }) => amount)).toEqual([917, 916, 917]);
});

test("bonuses and deductions need a reason, and an undone payout goes back on the balance", async () => {
  const { payOut, payFor, manager, staffId } = await payrollScene(server);
  const line = { staffId, date: "2027-03-05" };
  await expect(
    manager.addPayEntry({ ...line, kind: "bonus", amount: 5000, reason: " " }),
  ).rejects.toMatchObject({
    fields: { reason: "Give a reason" },
  });
  await manager.addPayEntry({ ...line, kind: "bonus", amount: 5000, reason: "Open day" });
  await manager.addPayEntry({ ...line, kind: "deduction", amount: 1200, reason: "Lost key" });
  const { id: payoutId } = await payOut("2027-03", 3800);
  await manager.undoPayout({ payoutId });
  await manager.undoPayout({ payoutId });
  expect(await payFor("2027-03")).toMatchObject({ shifts: 0, total: 3800, paid: 0, balance: 3800 });
});

test("someone removed keeps their unpaid pay, and leaves the months in which they have none", async () => {
  const { teach, setRate, payOut, payFor, manager, staffId } = await payrollScene(server);
  await teach("2027-02-10");
  await manager.removeTeamMember({ staffId });
  await setRate("session", 1500);
  expect(await payFor("2027-02")).toMatchObject({ isRemoved: true, balance: 1500 });
  await payOut("2027-02", 1500);
  expect(await payFor("2027-03")).toBeUndefined();
});

test("two payouts at once, over two processes, cannot pass the balance", async () => {
  const second = await startServerProcess(server.databaseUrl);
  onTestFinished(() => second.stop());
  const { payFor, manager, staffId } = await payrollScene(server);

  for (const month of ["2027-01", "2027-02", "2027-03", "2027-04", "2027-05", "2027-06"]) {
    await manager.addPayEntry({ staffId, kind: "bonus", date: `${month}-01`, amount: 10000, reason: "Camp" });
    const answers = await Promise.all(
      [server.url, second.url].map((url) =>
        manager.with({ url }).send("addPayout", { staffId, month, amount: 6000 }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await payFor(month)).toMatchObject({ paid: 6000, balance: 4000 });
  }
});

test("cancelling a session that was paid out carries its pay forward, as its trainer sees too", async () => {
  const { manager, trainer, staffId, teach, setRate, payOut } = await payrollScene(server);
  await setRate("session", 1500);
  const { sessionId } = await teach("2027-02-26");
  await payOut("2027-02", 1500);
  await teach("2027-03-02");
  await teach("2027-03-03");

  await manager.updateSessions({ sessionId, scope: "one", status: "cancelled" });
  expect((await trainer.listPayroll({ month: "2027-03" })).items).toMatchObject([
    { staffId, total: 3000, carried: 1500, balance: 1500 },
  ]);
});
