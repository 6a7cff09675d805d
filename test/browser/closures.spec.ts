import { expect, test } from "../support/browserTest";
import { agree, button, choose, expectAccessible, field, see, sheet, tap } from "../support/screen";

const threeDays = { repeat: { rule: "daily", until: "2027-03-05" } };

test("from Today, closing for three days takes five taps; the closure shows, and can be reopened @extra", async ({
  server,
  open,
}) => {
  const { manager, addSessions } = await server.openStudio();
  const [session] = await addSessions(threeDays);
  const { clientId } = await manager.bookSession({
    sessionId: session.id,
    newClient: { name: "Otto Berg", phone: "030 901820" },
  });
  const type = await manager.createPassType({ name: "Eight visits", visits: 8, validDays: 30, price: 4800 });
  const pass = await manager.sellPass({ clientId, typeId: type.id });

  const page = await open(manager);
  await tap(page, /^Close the studio/);
  await tap(page, "Wednesday 3 March");
  await tap(page, "Friday 5 March");
  await expectAccessible(page);
  await tap(page, "See what changes");
  for (const effect of ["3 classes to cancel", "1 pass to extend", "1 person to call"])
    await see(sheet(page), effect);
  await tap(page, "Close for 3 days");

  await see(page, "+49 30 901820");
  await tap(page, "Mark as told: Otto Berg");
  await see(page, "Nobody left to call");
  expect((await manager.getPass({ passId: pass.id })).expiresAt).toBe("2027-04-02");

  await page.setViewportSize({ width: 1280, height: 800 });
  await tap(page, "Schedule");
  await expect(button(page, "Thursday 4 March, Closed")).toBeVisible();
  await tap(page, "Closed days");
  await tap(page, /^Reopen/);
  await agree(page, "Reopen");
  await see(page, "Open again, with 3 classes back");
});

test("someone is ill: a substitute takes what they are free for, and the rest is cancelled @extra", async ({
  server,
  open,
}) => {
  const { manager, addSession, addSessions, addStaff } = await server.openStudio();
  const [ill, colleague] = [await addStaff("Tomas Novak"), await addStaff("Ida Falk")];
  const sessions = await addSessions({ ...threeDays, trainerId: ill.staffId });
  await addSession({ date: "2027-03-04", trainerId: colleague.staffId });

  const page = await open(manager);
  await tap(page, /^Someone is ill/);
  await tap(page, /^Who is away/);
  await choose(page, "Tomas Novak");
  await field(page, "Last day").fill("2027-03-05");
  await tap(page, "Choose for all");
  await tap(page, "Ida Falk, Free for 2 of 3");
  await tap(page, /^Yoga, Thu 4 Mar/);
  await tap(page, "Nobody, cancel it");
  await tap(page, "See what changes");
  await see(page, "2 classes to hand over");
  await tap(page, "Confirm and tell everyone");
  await see(page, "Schedule changed");
  await expect(button(page, /^Someone is ill/)).toBeVisible();

  expect(await Promise.all(sessions.map(({ id }) => manager.getSession({ sessionId: id })))).toMatchObject([
    { trainerName: "Ida Falk" },
    { status: "cancelled" },
    { trainerName: "Ida Falk" },
  ]);
});

test("a double tap takes one person off the call list @extra", async ({ server, open }) => {
  const { manager, addSession } = await server.openStudio();
  const { id: sessionId } = await addSession();
  for (const name of ["Ida Falk", "Otto Berg"]) await manager.bookSession({ sessionId, newClient: { name } });
  await manager.updateSessions({ sessionId, status: "cancelled" });
  const page = await open(manager, "/app/calls");

  // The taps carry their own times, so that a slow machine cannot stretch the gap between them.
  const tapAt = (name, timeStamp) =>
    button(page, `Mark as told: ${name}`).evaluate((element, value) => {
      const click = new MouseEvent("click", { bubbles: true, clientX: 100, clientY: 300 });
      element.dispatchEvent(Object.defineProperty(click, "timeStamp", { value }));
    }, timeStamp);
  await tapAt("Ida Falk", 1000);
  await expect(button(page, "Mark as told: Ida Falk")).toBeHidden();
  await tapAt("Otto Berg", 1200);
  await expectAccessible(page);
  expect((await manager.listCalls()).items).toMatchObject([{ name: "Otto Berg" }]);

  await tapAt("Otto Berg", 3000);
  await see(page, "Nobody left to call");
});
