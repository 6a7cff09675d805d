import { beforeAll, expect, test } from "vitest";
import { attend } from "../../../test/support/frontDesk";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
let manager, trainer;

beforeAll(async () => {
  const studio = await server.openStudio();
  manager = studio.manager;
  trainer = await studio.addStaff("Tomas Novak");
  const { id: clientId } = await manager.createClient({ name: "Clara Brandt" });
  await attend(studio, clientId, { trainerId: trainer.staffId });
  const takings = [
    ["2027-03-28T21:59:00Z", manager, 1, "cash"],
    ["2027-03-28T22:00:00Z", trainer, 2, "cash"],
    ["2027-03-31T21:59:00Z", manager, 4, "card"],
    ["2027-03-31T22:30:00Z", manager, 8, "card"],
    ["2027-04-01T10:00:00Z", trainer, 16, "transfer"],
  ];
  for (const [time, by, amount, method] of takings) {
    await server.setNow(time);
    await by.takePayment({ clientId, amount, method });
  }
});

test("a payment at 22:30Z on 31 March belongs to 1 April, and the week starts on Monday", async () => {
  expect(await manager.getRevenue({ date: "2027-04-01" })).toMatchObject({
    day: 24,
    week: 30,
    month: 24,
    previous: { day: 4, week: 1, month: 7 },
  });
  expect(await manager.getRevenue({ date: "2027-03-31" })).toMatchObject({ day: 4, week: 30, month: 7 });
});

test("a period divides by method and by who took it", async () => {
  expect(await manager.getRevenue({ date: "2027-03-29", period: "week" })).toMatchObject({
    byMethod: [
      { method: "transfer", amount: 16 },
      { method: "card", amount: 12 },
      { method: "cash", amount: 2 },
    ],
    byStaff: [
      { name: trainer.name, amount: 18 },
      { name: manager.name, amount: 12 },
    ],
  });
});

test("every figure opens into its payments, each on one page", async () => {
  async function amounts(filter, after = undefined) {
    const { items, next } = await manager.listPayments({ ...filter, after, limit: 1 });
    return [...items.map(({ amount }) => amount), ...(next ? await amounts(filter, next) : [])];
  }
  expect(await amounts({})).toEqual([16, 8, 4, 2, 1]);
  expect(await amounts({ from: "2027-03-29", to: "2027-03-31" })).toEqual([4, 2]);
  expect(await amounts({ method: "card" })).toEqual([8, 4]);
  expect(await amounts({ takenById: trainer.staffId })).toEqual([16, 2]);
});
