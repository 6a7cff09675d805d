import { expect, test } from "../support/browserTest";
import { uniqueEmail } from "../support/driver";
import { agree, button, choose, expectAccessible, field, see, tap } from "../support/screen";

test("a newcomer signs in by code and registers a studio", async ({ server, open }) => {
  const email = uniqueEmail();
  const page = await open(null, "/app/studios/new");
  await field(page, "E-mail").fill(email);
  await expectAccessible(page);
  await tap(page, "Send me a code");
  await see(page, "Check your e-mail");
  const code = await server.codeFor(email);
  await field(page, "6-digit code").fill(code === "000000" ? "111111" : "000000");
  await tap(page, "Sign in");
  await see(page, "This code is wrong");
  await field(page, "6-digit code").fill(code);
  await tap(page, "Sign in");
  await field(page, "Your name").fill("Алёна Королёва");
  await tap(page, "Continue");

  await field(page, "Studio name").fill("Лотос");
  await choose(page, "Beauty");
  await see(page, "/s/lotos is free");
  await field(page, "Studio name").fill("Лотос Спа");
  await see(page, "/s/lotos-spa is free");
  await expect(field(page, "Currency")).toHaveValue("EUR");
  await expectAccessible(page);
  await tap(page, "Register studio");
  await see(page, `${server.url}/s/lotos-spa`);
  await tap(page, "Set up the studio");
  await expect(button(page, "Switch studio: Лотос Спа, Owner")).toBeVisible();
});

test("a lost answer keeps the form, and its retry acts once", async ({ server, open }) => {
  const { manager } = await server.openStudio();
  const page = await open(manager, "/app/services");
  await tap(page, "Add service");
  await field(page, "Name").fill("Pilates");
  await field(page, "Price").fill("12,5,0");
  await tap(page, "Save service");
  await see(page, "Enter an amount like 12.50");
  await field(page, "Price").fill("12,50");

  await page.route("**/services", async (route) => {
    if (route.request().method() === "GET") return route.continue();
    await route.fetch();
    await route.fulfill({ status: 502, body: "Bad gateway" });
  });
  await tap(page, "Save service");
  await expect(button(page, "Retry")).toBeVisible();
  await page.unrouteAll({ behavior: "wait" });
  await tap(page, "Retry");

  await see(page, "€12.50");
  expect((await manager.listServices()).items.filter(({ name }) => name === "Pilates")).toHaveLength(1);
});

test("leaving an edited form asks first @extra", async ({ server, open }) => {
  const page = await open((await server.openStudio()).manager, "/app/services");
  await tap(page, /^Yoga/);
  await field(page, "Name").fill("Yin");
  await tap(page, "Back");
  await agree(page, "Keep editing");
  await expect(field(page, "Name")).toHaveValue("Yin");
  await tap(page, "Back");
  await agree(page, "Discard");
  await expect(page).toHaveURL(/\/app\/services$/);
});
