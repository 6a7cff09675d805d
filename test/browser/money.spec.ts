import { expect, test } from "../support/browserTest";
import { attend, sellPass } from "../support/frontDesk";
import { button, choose, expectAccessible, field, see, sheet, tap } from "../support/screen";

test("acceptance check 5: a pass expiring 10 June, frozen for 5 days, expires 15 June", async ({
  server,
  open,
}) => {
  await server.setNow("2027-06-01 09:00");
  const studio = await server.openStudio();
  const clara = await studio.addClient("Clara Brandt");
  const pass = await sellPass(studio, clara.clientId, 8, { startsOn: "2027-05-12" });
  const [desk, phone] = await Promise.all(
    [studio.manager, clara].map((person) => open(person, `/app/passes/${pass.id}`)),
  );
  await see(phone, "Valid until 10 Jun 2027");

  await tap(desk, "Freeze");
  await expect(field(desk, "First frozen day")).toHaveValue("2027-06-01");
  await field(desk, "Last frozen day").fill("2027-06-05");
  await see(desk, "The expiry moves from 10 Jun 2027 to 15 Jun 2027.");
  await tap(desk, "Freeze for 5 days");
  for (const page of [desk, phone]) {
    const face = page.getByTestId("pass-face").filter({ visible: true });
    await expect(face).toContainText(/Frozen.*Valid until 15 Jun 2027/);
    await expect(page.getByTestId("pass-ledger")).toContainText("+5 days");
  }
  await expect(button(phone, "Freeze")).toHaveCount(0);

  await tap(desk, /^End freeze early/);
  await field(desk, "First day back").fill("2027-06-03");
  await tap(desk, "End freeze");
  await see(desk, "Valid until 12 Jun 2027");
});

test("past midnight a freeze is over, and shortening it suggests no date @extra", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const clara = await studio.addClient("Clara Brandt");
  const { id: passId } = await sellPass(studio, clara.clientId);
  await studio.manager.freezePass({ passId, from: "2027-03-01", to: "2027-03-01" });
  const phone = await open(clara);
  await see(phone, "Frozen");
  await phone.waitForLoadState("networkidle");
  await phone.clock.setSystemTime(await server.setNow("2027-03-02 00:01"));
  await phone.clock.runFor(5000);
  await expect.soft(phone.getByTestId("pass-face")).not.toContainText("Frozen");

  const desk = await open(studio.manager, `/app/passes/${passId}`);
  await see(desk, "Manage");
  await expect(button(desk, /^End freeze early/)).toHaveCount(0);
  await tap(desk, /^Shorten a past freeze/);
  await expect(field(desk, "First day back")).toHaveValue("");
});

test("a new pass is sold with part payment, paid off, and refunded for its unused visits @extra", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const { id: clientId } = await studio.manager.createClient({ name: "Clara Brandt" });
  const page = await open(studio.manager, `/app/clients/${clientId}`);
  await tap(page, "Sell pass");
  await tap(page, "Set up passes");
  await tap(page, "Add pass");
  await field(page, "Name").fill("Eight");
  await field(page, "Price").fill("48");
  await tap(page, "Save pass");
  await tap(page, "Back");

  await tap(page, "Sell pass");
  await choose(page, /^Eight/);
  await field(page, "Paid now").fill("50");
  await choose(page, "Card");
  await tap(page, "Sell and take €50.00");
  await see(page, "The pass costs only €48.00.");
  await field(page, "Paid now").fill("20,00");
  await field(page, "Price").fill("45");
  await choose(page, /^Eight/);
  await see(page, "€25.00 will still be due.");
  await field(page, "Price").fill("48");
  await tap(page, "Sell and take €20.00");
  await see(page, "Owes €28.00");

  await tap(page.getByTestId("balance"), "Take payment");
  await choose(page, "Cash");
  await expectAccessible(page);
  await tap(page, "Take €28.00");
  await see(page, "Nothing owed");

  for (const time of ["09:00", "10:00", "11:00"]) await attend(studio, clientId, { time });
  await tap(page, /^Eight, Active, 5 visits left/);
  await tap(page, "Refund");
  await field(page, "Reason").fill("Moving away");
  await tap(page, "Refund €30.00");
  await expect(page.getByTestId("pass-face")).toContainText("Refunded");
  expect((await studio.manager.getRevenue()).day).toBe(1800);
});

test("Money opens a figure into its payments, where one is voided", async ({ server, open }) => {
  const studio = await server.openStudio();
  const { id: clientId } = await studio.manager.createClient({ name: "Ben Okafor" });
  await attend(studio, clientId, { date: "2027-02-20" });
  await sellPass(studio, clientId);
  await server.setNow("2027-03-09 10:00");
  await studio.manager.takePayment({ clientId, amount: 800, method: "card" });

  const page = await open(studio.manager, "/app/money");
  await expect(button(page, "This week, €8.00, Last week €48.00")).toBeVisible();
  await expectAccessible(page);
  await choose(page, "Month");
  await expect(button(page, "Mara Lindqvist, €56.00")).toBeVisible();
  await tap(page, "Card, €8.00");
  await expect(button(page, /Ben Okafor/)).toHaveCount(1);
  await tap(page, /^€8.00, Ben Okafor/);
  await tap(page, /^Void/);
  await field(page, "Reason").fill("The card was declined");
  await tap(sheet(page), "Void €8.00");
  await see(page, /Voided by Mara Lindqvist.*The card was declined/);

  await tap(page, "Back");
  await tap(page, "Back");
  await tap(page, "Owed to you, €8.00, 1 client");
  await expect(button(page, "Ben Okafor owes €8.00")).toBeVisible();
});

test("buying a pass online: declined, slow, and paid with the connection lost @extra", async ({
  server,
  open,
}) => {
  const { manager, addClient } = await server.openStudio();
  await manager.updateStudio({ onlinePayment: true });
  await manager.createPassType({ name: "Four", visits: 4, validDays: 30, price: 2800 });
  await manager.createPassType({ name: "Eight", visits: 8, validDays: 30, price: 4800 });
  const clara = await addClient("Clara Brandt");
  const page = await open(clara, "/app/buy-pass");

  await choose(page, /^Eight/);
  await tap(page, "Pay €48.00");
  await tap(page, "Decline");
  await see(page, "The payment was declined");
  await tap(page, "Try again");
  await tap(page, "Pay €48.00");
  await tap(page, "Succeed slowly");
  await see(page, "This payment is taking a while");
  expect((await clara.listMyPasses()).items).toEqual([]);
  await server.setNow("2027-03-01 09:01");
  await page.clock.fastForward(4000);
  await see(page, "Your pass is ready");

  await tap(page, "Back to Home");
  await tap(page, "Buy a pass");
  await page.route(/\/receipt/, (route) => route.abort());
  await choose(page, /^Eight/);
  await tap(page, "Pay €48.00");
  await tap(page, "Succeed");
  await see(page, "Waiting for a connection");
  await page.unrouteAll();
  await see(page, "Your pass is ready");
  expect((await manager.getRevenue()).day).toBe(9600);
  expect((await clara.listMyPasses()).items).toHaveLength(2);
});
