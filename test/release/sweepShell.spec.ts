import { expect, test } from "../support/browserTest";
import { agree, button, field, openFromMenu, see, tap } from "../support/screen";

const wide = { viewport: { width: 1280, height: 800 } };

test("the side menu replaces the open page, and marks the item that an inner page belongs to", async ({
  server,
  open,
}) => {
  const page = await open((await server.openStudio()).manager, "/app/", wide);
  const current = page.getByRole("navigation").locator("[aria-current=true]");
  await openFromMenu(page, "Money");
  await openFromMenu(page, "Services");
  await expect(button(page, "Add service")).toBeVisible();
  await expect(button(page, "Back")).toHaveCount(0);

  await tap(page, "Add service");
  await expect(button(page, "Back")).toBeVisible();
  await expect(current).toHaveAccessibleName("Services");
  await field(page, "Name").fill("Pilates");
  await openFromMenu(page, "Team");
  await agree(page, "Discard");
  await expect(current).toHaveAccessibleName("Team");
  await expect(page).toHaveURL(/\/app\/team$/);
});

test("the Menu tab counts what waits behind it", async ({ server, open }) => {
  const studio = await server.openStudio();
  const trainer = await studio.addStaff("Tomas Novak");
  await trainer.requestTimeOff({ from: "2027-03-10", to: "2027-03-11" });
  const page = await open(studio.manager);
  await expect(button(page, "Menu").getByTestId("waiting-count")).toHaveText("1");
});

test("a dropdown at the foot of a form opens into view", async ({ server, open }) => {
  const page = await open(await server.signIn("Ida Roth"), "/app/studios/new");
  await tap(page, /^Time zone/);
  await expect(page.getByRole("radio", { name: /^Africa/ }).nth(3)).toBeInViewport({ ratio: 0.9 });
});

test("reading a notice does not announce an older one", async ({ server, open }) => {
  const studio = await server.openStudio();
  const { id: sessionId } = await studio.addSession();
  for (const letter of "ABCDEFG")
    await (await studio.addClient(`${letter} Meyer`)).bookSession({ sessionId });
  const page = await open(studio.manager, "/app/notifications", wide);
  await expect(button(page, "Notifications, 7 unread")).toBeVisible();
  await tap(page, /G Meyer/);
  await expect(button(page, "Notifications, 6 unread")).toBeVisible();
  await see(page.getByTestId("register-row"), "G Meyer");
  expect(await page.getByTestId("toast").count()).toBe(0);
});

test("a toast stands clear of the chat's reply box", async ({ server, open }) => {
  const studio = await server.openStudio();
  const client = await studio.addClient("Clara Brandt");
  const { id: bookingId } = await client.bookSession({ sessionId: (await studio.addSession()).id });
  await studio.manager.updateBooking({ bookingId, status: "confirmed" });
  const page = await open(client, "/app/chat");
  await expect(button(page, /^Notifications, \d unread/)).toBeVisible();
  const replyBox = await field(page, "Message").boundingBox();

  await studio.manager.updateBooking({ bookingId, status: "cancelled" });
  const toast = await page.getByTestId("toast").boundingBox();
  expect(toast.y + toast.height).toBeLessThan(replyBox.y);
});

test("the keyboard does not reach a covered screen, and Back finds it scrolled as it was left", async ({
  server,
  open,
}) => {
  const page = await open((await server.openStudio()).manager, "/app/menu");
  await button(page, /^Studio settings/).scrollIntoViewIfNeeded();
  const place = await button(page, /^Studio settings/).boundingBox();
  await tap(page, /^Studio settings/);
  await expect(page).toHaveTitle("Studio settings · Studiolo");
  await expect(page.getByText("Change log")).toBeHidden();

  await button(page, "Back").focus();
  await page.keyboard.press("Shift+Tab");
  await expect(page.locator("[aria-hidden=true] :focus")).toHaveCount(0);

  await tap(page, "Back");
  await expect(page).toHaveTitle("Menu · Studiolo");
  expect(await button(page, /^Studio settings/).boundingBox()).toEqual(place);
});
