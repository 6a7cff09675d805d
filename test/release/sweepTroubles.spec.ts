import { expect } from "../support/browserTest";
import { button, see } from "../support/screen";
import { declaredScreens, screensOf } from "./sweep/declaredScreens";
import { Inspector } from "./sweep/Inspector";
import { test, tourTimeout } from "./sweep/sweepTest";
import { roles } from "@studiolo/contract/route";

/** These are whole without the server. */
const readsNothing = [
  "Menu",
  "Studios",
  "FindStudio",
  "RegisterStudio",
  "StudioReady",
  "StudioSettings",
  "RequestTimeOff",
  "CloseStudio",
  "Website",
];
const looksLikeNothing = /€0\b|^0$|^(No|Nothing|Nobody) [^,\n]*$/gm;

/** Each screen is tried with the first role that has it. */
const ownScreensOf = (role, records) =>
  screensOf(role, records)
    .filter(({ name }) => !readsNothing.includes(name))
    .filter(({ name }) => declaredScreens.some((screen) => screen.name === name && screen.roles[0] === role));

/** Keeps every request but the account's waiting, until `fail` answers them all with an error. */
async function holdRequests(page) {
  const held = [];
  let isHolding = true;
  const answer = (route) => route.fulfill({ status: 500, body: "Internal Server Error" });
  await page.route(/\/(studios|me|bots|invitations)\//, (route) => {
    if (route.request().resourceType() !== "xhr") return route.continue();
    return isHolding ? held.push(route) : answer(route);
  });
  return {
    hold: () => (isHolding = true),
    fail() {
      isHolding = false;
      return Promise.all(held.splice(0).map(answer));
    },
  };
}

async function inspectTrouble(inspector: Inspector, name: string, state: string, sign) {
  await expect.soft(sign.first(), `the sign that ${name} is ${state}`).toBeVisible();
  await inspector.inspect(`${name}, ${state}`);
  const text = await inspector.page.locator("[role=main]:visible").innerText();
  expect.soft(text.match(looksLikeNothing), `what ${name} claims while ${state}`).toBeNull();
}

test.describe.configure({ timeout: tourTimeout });

for (const role of roles) {
  const checks = { label: role, field: "sport", widths: [320] };

  test(`a ${role}'s screens show that they are loading, and that they failed`, async ({ studio, open }) => {
    const page = await open(studio.people[role], "/health");
    const inspector = new Inspector(page, checks);
    const requests = await holdRequests(page);
    await page.goto("/app/menu");
    for (const { name, address } of ownScreensOf(role, studio.records[role])) {
      requests.hold();
      await inspector.goTo(address);
      await inspectTrouble(inspector, name, "loading", inspector.spinners);
      await requests.fail();
      await inspector.waitForData();
      await inspectTrouble(inspector, name, "failed", button(page, "Retry"));
    }
  });

  test(`a ${role}'s screens say so when they are offline with nothing saved`, async ({ studio, open }) => {
    const page = await open(studio.people[role], "/health");
    const inspector = new Inspector(page, checks);
    await (await holdRequests(page)).fail();
    await page.goto("/app/menu");
    await see(page, "Settings");
    await page.context().setOffline(true);
    await page.unrouteAll({ behavior: "wait" });
    for (const { name, address } of ownScreensOf(role, studio.records[role])) {
      await inspector.goTo(address);
      await see(page, "You are offline");
      await inspectTrouble(inspector, name, "offline", button(page, "Retry"));
    }
  });
}
