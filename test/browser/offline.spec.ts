import { expectSaved, storedIn } from "../support/browserStorage";
import { expect, test } from "../support/browserTest";
import { button, choose, field, openFromMenu, see, shown, tap } from "../support/screen";

test("acceptance check 9: offline, the schedule opens from the cache with the banner", async ({
  server,
  open,
}) => {
  const { manager, addSession, addClient } = await server.openStudio();
  const [today, clara] = await Promise.all([
    addSession({ date: "2027-03-01" }),
    addClient("Clara Brandt"),
    addSession({ date: "2027-03-24" }),
  ]);
  await clara.bookSession({ sessionId: today.id });
  const page = await open(manager, "/app/menu");
  await expectSaved(page, "2027-03-24T18:00");
  await expectSaved(page, '"waitlist"');

  await page.context().setOffline(true);
  await openFromMenu(page, "Schedule");
  await see(page, /You are offline\. Last updated today at 09:0\d/);
  await tap(page, /^Yoga, Mon 1 Mar, 19:00/);
  await choose(page, "Attended: Clara Brandt");
  await expect(page.getByTestId("toast")).toContainText("You are offline, so this cannot be done now");
  await expect(page.getByRole("radio", { name: "Attended: Clara Brandt" })).not.toBeChecked();
  await tap(page, "Back");

  for (let week = 0; week < 3; week++) await tap(page, "Next week");
  await expect(button(page, /^Yoga, Wed 24 Mar/)).toBeVisible();
  await tap(page, "Next week");
  await see(page, "Not loaded");

  await addSession({ date: "2027-03-31" });
  await page.context().setOffline(false);
  await expect(button(page, /^Yoga, Wed 31 Mar/)).toBeVisible();
  await expect(page.getByTestId("offline-banner")).toHaveCount(0);
});

test("with the network up and the server away, a cold start opens the copies and a form can retry", async ({
  server,
  open,
}) => {
  const { addSession, addClient } = await server.openStudio();
  const [session, clara] = await Promise.all([addSession(), addClient("Clara Brandt")]);
  await clara.bookSession({ sessionId: session.id });
  const page = await open(clara);
  await expectSaved(page, session.id);

  await page.route(
    ({ pathname }) => !pathname.startsWith("/app"),
    (route) => route.fulfill({ status: 502, body: "Bad gateway" }),
  );
  await page.reload();
  await see(page, "You are offline");
  await expect(button(page, /^Yoga, Wed 3 Mar/)).toBeVisible();

  await openFromMenu(page, "Menu");
  await tap(page, "Settings");
  await tap(page, "Edit profile");
  await field(page, "Your name").fill("Clara Berg");
  await tap(page, "Save profile");
  await expect(page.getByTestId("toast")).toContainText("You are offline");
  await page.unrouteAll({ behavior: "wait" });
  await tap(page.getByTestId("sheet"), "Retry");
  await see(page, "Profile saved");
  expect(await clara.getMe()).toMatchObject({ name: "Clara Berg" });
});

test("after signing out, and as another account, nothing of the first is left", async ({ server, open }) => {
  const [first, second] = await Promise.all([
    server.openStudio(),
    server.openStudio({ name: "Salon Aster" }),
  ]);
  const [session, clara] = await Promise.all([
    first.addSession({ date: "2027-03-01" }),
    first.addClient("Clara Brandt"),
  ]);
  await clara.bookSession({ sessionId: session.id });
  const { email, token, userId } = first.manager;
  const traces = new RegExp(["Clara", "Lotus", first.id, session.id, email, token, userId].join("|"));
  const page = await open(first.manager, "/app/settings");
  await expectSaved(page, "Clara Brandt");

  await tap(page, "Sign out");
  await expect.poll(() => storedIn(page)).not.toMatch(traces);
  await expect(first.manager.getMe()).rejects.toMatchObject({ status: 401 });

  await field(page, "E-mail").fill(second.manager.email);
  await tap(page, "Send me a code");
  await see(page, "Check your e-mail");
  await field(page, "6-digit code").fill(await server.codeFor(second.manager.email));
  await tap(page, "Sign in");
  await tap(page, "Back");
  await see(page, "Salon Aster");
  await expect(shown(page, traces)).toHaveCount(0);
  expect(await storedIn(page)).not.toMatch(traces);
});

test("a register that is older than the banner says gives its own time @extra", async ({ server, open }) => {
  const { manager, addSession } = await server.openStudio();
  const page = await open(manager, `/app/sessions/${(await addSession({ date: "2027-03-04" })).id}`);
  await expectSaved(page, '"waitlist"');
  await page.goto("/app/schedule");
  await page.clock.setSystemTime("2027-03-01T11:00:00+01:00");
  await addSession({ date: "2027-03-05" });
  await expectSaved(page, "2027-03-05T18:00");

  await page.context().setOffline(true);
  await tap(page, /^Yoga, Thu 4 Mar/);
  await see(page, /You are offline\. Last updated today at 11:0\d/);
  await see(page, /This page was last updated today at 09:0\d/);
});
