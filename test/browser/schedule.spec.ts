import { expect, test } from "../support/browserTest";
import { button, choose, expectAccessible, field, see, sheet, tap } from "../support/screen";

const wide = { viewport: { width: 1280, height: 800 } };
const tiles = (page) => page.getByTestId("session-tile").and(page.getByRole("button"));
const drawnAhead = (page, day) => page.locator(`[inert] [data-testid="session-tile"][aria-label*="${day}"]`);

for (const [studioField, one, many, options] of [
  ["sport", "class", "classes", {}],
  ["beauty", "appointment", "appointments", wide],
]) {
  test(`acceptance check 1: a daily series for 7 days fills the week of a new ${studioField} studio`, async ({
    server,
    open,
  }) => {
    const { manager, service } = await server.openStudio({ field: studioField });
    // Leaves only the starter service that registration makes.
    await manager.removeService({ serviceId: service.id });
    const page = await open(manager, "/app/schedule", options);
    await tap(page, `New ${one}`);
    await field(page, "Date").fill("2027-03-03");
    await choose(page, "Daily");
    await field(page, "Until").fill("2027-12-31");
    await see(page, "A series holds at most 200, so this one stops on 18 Sep 2027.");
    await field(page, "Until").fill("2027-03-09");
    await tap(page, `Create 7 ${many}`);

    await see(page, `7 ${many} created`);
    await expect(tiles(page)).toHaveCount(7);
    for (const tile of await tiles(page).all()) await expect(tile).toBeInViewport({ ratio: 0.99 });
    await expectAccessible(page);
  });
}

test("a series from a free slot skips its clash, then moves and is cancelled from a date on", async ({
  server,
  open,
}) => {
  const { manager, addSession } = await server.openStudio();
  await addSession({ date: "2027-03-16", time: "08:30" });
  const page = await open(manager, "/app/schedule", { timezoneId: "America/Los_Angeles" });
  await see(page, "All times are Berlin time");
  await tap(page, /^Free, Tue 2 Mar, 08:00/);
  await tap(page, /^Service/);
  await choose(page, "Yoga");
  await choose(page, "Weekly");
  await field(page, "Until").fill("2027-03-30");
  await tap(page, "Create 5 classes");
  await see(sheet(page), "Tue 16 Mar");
  await tap(page, "Skip it and create 4 classes");

  await tap(page, "Next week");
  await tap(page, /^Yoga, Tue 9 Mar, 08:00/);
  await tap(page, "Edit class");
  await field(page, "Start").fill("10:00");
  await choose(page, "This and following");
  await tap(page, "Save changes");
  await see(page, "3 classes changed");

  await tap(page, "Cancel class");
  await choose(page, "This and following");
  await tap(page, "3 classes to cancel, show them");
  await see(page, "Tue 30 Mar, 10:00 · Yoga");
  await tap(page, "Cancel 3 classes");
  await see(page, "3 classes cancelled");
  await tap(page, "Back");
  await expect(button(page, "Free, Tue 9 Mar, 08:00 to 22:00")).toBeVisible();
  await tap(page, "1 cancelled class");
  await tap(sheet(page), /^Yoga, Tue 9 Mar, 10:00/);
  await see(page, "This class was cancelled.");
});

test("next week is there before it is asked for, by trainer and by day, even without its free slots @extra", async ({
  server,
  open,
}) => {
  const { manager, addSession, addStaff } = await server.openStudio();
  await addSession({ date: "2027-03-09" });
  await addSession({ date: "2027-03-10", trainerId: (await addStaff("Tomas Novak")).staffId });
  const page = await open(manager, "/app/menu");
  await page.route("**/free-time?*", (route) => route.fulfill({ status: 500 }));
  const prefetched = page.waitForResponse("**/sessions?from=2027-03-08&to=2027-03-14");
  await tap(page, "Schedule");
  await (await prefetched).finished();
  await page.route("**/sessions?*", () => {});

  await tap(page, "Next week");
  await expect(tiles(page)).toHaveCount(2);
  await choose(page, "Tomas Novak");
  await expect(tiles(page)).toHaveCount(1);
  await expect(tiles(page)).toHaveAccessibleName(/Wed 10 Mar/);
  await choose(page, "Everyone");
  await expect(tiles(page)).toHaveCount(2);
  await tap(page, "Tuesday 9 March");
  await expect(tiles(page)).toHaveCount(1);
  await expect(tiles(page)).toHaveAccessibleName(/Tue 9 Mar/);
  await expect(tiles(page)).toBeInViewport();
});

for (const [layout, options] of [
  ["phone", {}],
  ["desk", wide],
]) {
  test(`turning the week on a ${layout} stays at the same hour @extra`, async ({ server, open }) => {
    const { manager, addSession } = await server.openStudio();
    for (const date of ["2027-03-02", "2027-03-09", "2027-03-16"]) {
      for (let hour = 10; hour < 22; hour++) await addSession({ date, time: `${hour}:00` });
    }
    // The timeline of that week begins earlier.
    if (layout === "desk") await addSession({ date: "2027-03-10", time: "05:00" });
    const page = await open(manager, "/app/schedule", options);
    const tile = (day, time) => button(page, new RegExp(`^Yoga, Tue ${day} Mar, ${time}`));
    const topOf = async (day, time) => Math.round((await tile(day, time).boundingBox()).y);
    await expect(drawnAhead(page, "Tue 9 Mar").first()).toBeAttached();
    await expect(drawnAhead(page, "Tue 9 Mar").first()).not.toBeInViewport();

    for (const [from, turn, to, time] of [
      [2, "Next week", 9, "10:00"],
      [9, "Next week", 16, "20:00"],
      [16, "Previous week", 9, "20:00"],
      [9, "Previous week", 2, "20:00"],
      [2, "Next week", 9, "10:00"],
    ]) {
      await tile(from, time).click({ trial: true });
      const top = await topOf(from, time);
      await tap(page, turn);
      await expect(tile(to, time)).toBeInViewport();
      await expect.poll(() => topOf(to, time)).toBe(top);
    }
    await expect(drawnAhead(page, "Tue 2 Mar").first()).toBeAttached();
    await expectAccessible(page);
  });
}

test("the late hours of a full week come as it is scrolled, or at once by a link @extra", async ({
  server,
  open,
}) => {
  const { manager, addSession, addStaff } = await server.openStudio();
  const { staffId } = await addStaff("Tomas Novak");
  for (let hour = 10; hour < 23; hour++) {
    await addSession({ time: `${hour}:00` });
    await addSession({ time: `${hour}:00`, trainerId: staffId });
  }
  const lastTile = (page) => button(page, /^Yoga, Wed 3 Mar, 22:00, Tomas/);
  const page = await open(manager, "/app/schedule");
  await tiles(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(lastTile(page)).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await expect(lastTile(await open(manager, "/app/schedule?time=22:00"))).toBeInViewport();
});

test("the day view moves to a new session, and Today's link opens the whole week @extra", async ({
  server,
  open,
}) => {
  const page = await open(
    (await server.openStudio()).manager,
    "/app/schedule?from=2027-03-01&day=2027-03-03",
  );
  await tap(page, "New class");
  await field(page, "Date").fill("2027-03-01");
  await field(page, "Start").fill("20:00");
  await tap(page, /^Create .*class$/);
  await expect(page).toHaveURL(/day=2027-03-01/);

  await tap(page.getByRole("navigation"), "Today");
  await tap(page, "Whole week");
  await expect(button(page, "Next week")).toBeVisible();
});
