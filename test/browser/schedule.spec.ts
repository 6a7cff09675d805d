import { expect, test } from "../support/browserTest";
import { button, choose, expectAccessible, field, see, sheet, tap } from "../support/screen";

const wide = { viewport: { width: 1280, height: 800 } };
const tiles = (page) => page.getByTestId("session-tile").filter({ visible: true });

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
  await expect(tiles(page)).toHaveAccessibleName(/Wed 10 Mar/);
  await choose(page, "Everyone");
  await tap(page, "Tuesday 9 March");
  await expect(tiles(page)).toHaveAccessibleName(/Tue 9 Mar/);
  await expect(tiles(page)).toBeInViewport();
});
