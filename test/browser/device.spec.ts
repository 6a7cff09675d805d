import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { expect, test } from "../support/browserTest";
import { agree, button, expectAccessible, field, see, sheet, shown, tap } from "../support/screen";

async function stayAway(page: Page, minutes: number) {
  const setVisibility = (value: string) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  };
  await page.evaluate(setVisibility, "hidden");
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
  await page.evaluate(setVisibility, "visible");
}

test("acceptance check 11: with the lock on, the biometric prompt appears after 6 minutes away", async ({
  server,
  open,
}) => {
  const clara = await server.signIn("Clara Brandt");
  const page = await open(clara, "/app/settings");
  const prompt = page.getByTestId("biometric-prompt");
  const lockSwitch = page.getByRole("switch", { name: "Biometric lock" });
  await lockSwitch.click();
  await tap(prompt, "Match");
  await expect(lockSwitch).toBeChecked();
  await expectAccessible(page);
  await tap(page, "Edit profile");
  await field(page, "Your name").fill("Clara Berg");

  await stayAway(page, 6);
  await expect(prompt).toContainText("Unlock Studiolo");
  await expect(sheet(page)).toBeHidden();
  await expect(shown(page, /Clara|Settings/)).toHaveCount(0);
  await tap(prompt, "Match");
  await expect(field(page, "Your name")).toHaveValue("Clara Berg");

  await page.reload();
  await tap(prompt, "No match");
  await tap(page, "E-mail me a code");
  await see(page, "We sent a code");
  expect(await page.content()).not.toContain("Clara");
  await field(page, "6-digit code").fill(await server.codeFor(clara.email));
  await tap(page, "Unlock");
  await see(page, clara.email);
});

test("a name typed deep in a sheet outlasts the lock, and closing asks first @extra", async ({
  server,
  open,
}) => {
  const { addSession, addClient } = await server.openStudio();
  await addSession();
  const clara = await addClient("Clara Brandt");
  await clara.updateMe({ lockEnabled: true });
  const page = await open(clara, "/app/book");
  const prompt = page.getByTestId("biometric-prompt");
  await tap(prompt, "Match");
  await tap(page, /^Yoga, \d/);
  await tap(page, "Add a child");
  await stayAway(page, 6);
  await tap(prompt, "Match");
  await field(page, "Child's name").fill("Mia");

  await stayAway(page, 6);
  await tap(prompt, "No match");
  await page.keyboard.press("Escape");
  await expect(sheet(page)).toBeHidden();
  await tap(page.getByRole("dialog", { name: "Locked" }), "Unlock");
  await tap(prompt, "Match");
  await expect(field(page, "Child's name")).toHaveValue("Mia");
  await expect(field(page, "Child's name")).toBeInViewport();
  await tap(sheet(page), "Close");
  await agree(page, "Discard");
  await expect(sheet(page)).toHaveCount(0);
});

test("acceptance check 12: booking makes a calendar event with a 60-minute alert", async ({
  server,
  open,
}) => {
  const { manager, addSession, addClient } = await server.openStudio();
  const [session, clara] = await Promise.all([addSession(), addClient("Clara Brandt")]);
  const page = await open(clara, "/app/book");
  const events = page.getByTestId("calendar-event");
  await tap(page, /^Yoga, 19:00/);
  await tap(page, "Book my place");
  await tap(page.getByTestId("calendar-prompt"), "Allow");
  await expect(events).toHaveText(["Yoga at Lotus Yoga, Wed 3 Mar, 19:00, alert 60 minutes before"]);

  await manager.updateSessions({ sessionId: session.id, scope: "one", time: "20:00" });
  await expect(events).toHaveText([/Wed 3 Mar, 20:00/]);
  await tap(page, "Cancel booking");
  await agree(page, "Cancel booking");
  await expect(events).toHaveCount(0);
});

test("an owner exports their data, deletes the studio and then the account @extra", async ({
  server,
  open,
}) => {
  const { manager } = await server.openStudio();
  const page = await open(manager, "/app/settings");
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Export my data")]);
  expect(download.suggestedFilename()).toBe("studiolo-my-data.json");
  expect(JSON.parse(await readFile(await download.path(), "utf8")).profile.email).toBe(manager.email);

  await tap(page, "Delete account");
  await see(sheet(page), "You own Lotus Yoga");
  await tap(page, "Close");
  await tap(page, "Delete studio");
  await field(page, "Type the studio’s name to confirm").fill("Lotus Yoga");
  await tap(page, "Delete the studio for good");
  await see(page, "Lotus Yoga is deleted");

  await tap(page, "Menu");
  await tap(page, "Settings");
  await tap(page, "Delete account");
  await tap(page, "Delete my account");
  await expect(button(page, "Send me a code")).toBeVisible();
  await expect(manager.getMe()).rejects.toMatchObject({ status: 401 });
});

test("signing out everywhere signs the other phone out as well @extra", async ({ server, open }) => {
  const { manager } = await server.openStudio();
  const lostPhone = await open(await server.signIn(manager.name, { email: manager.email }), "/app/menu");
  await see(lostPhone, "Studio settings");
  const page = await open(manager, "/app/settings");
  await tap(page, "Sign out everywhere");
  await agree(page, "Sign out everywhere");
  for (const device of [page, lostPhone]) await expect(button(device, "Send me a code")).toBeVisible();
});
