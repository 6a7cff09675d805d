import type { Page, Route } from "@playwright/test";
import { expect, test } from "../support/browserTest";
import { bookNewCard, sellPass } from "../support/frontDesk";
import { agree, choose, field, see, sheet, shown, tap } from "../support/screen";

/** Holds the writes to an address. The function gives the next one that has been sent. */
async function holdWrites(page: Page, address: string) {
  const held: Route[] = [];
  await page.route(address, (route) =>
    route.request().method() === "GET" ? route.continue() : held.push(route),
  );
  return async () => {
    await expect.poll(() => held.length).toBeGreaterThan(0);
    return held.shift();
  };
}

async function openRegister(server, open) {
  const studio = await server.openStudio();
  const { id: sessionId } = await studio.addSession({ date: "2027-03-01" });
  const clara = await bookNewCard(studio, sessionId, "Clara Brandt");
  await bookNewCard(studio, sessionId, "Ben Roth");
  await sellPass(studio, clara.clientId);
  return { studio, sessionId, clara, page: await open(studio.manager, `/app/sessions/${sessionId}`) };
}

test("a payment that hangs holds up no refresh, and its failure shows after its sheet has closed @extra", async ({
  server,
  open,
}) => {
  const { studio, sessionId, page } = await openRegister(server, open);
  const nextWrite = await holdWrites(page, "**/payments");
  await tap(page, "Take €8.00 from Ben Roth");
  await choose(sheet(page), "Card");
  await tap(sheet(page), "Take €8.00");
  const payment = await nextWrite();
  await tap(sheet(page), "Close");

  await bookNewCard(studio, sessionId, "Ida Weber");
  await see(page, "Ida Weber");
  await payment.abort();
  await see(page, "That may not have been saved.");
});

test("closing a sheet after a lost answer says that it may have been saved @extra", async ({
  server,
  open,
}) => {
  const { page } = await openRegister(server, open);
  const nextWrite = await holdWrites(page, "**/payments");
  await tap(page, "Take €8.00 from Ben Roth");
  await choose(sheet(page), "Card");
  await tap(sheet(page), "Take €8.00");
  await (await nextWrite()).abort();
  await see(sheet(page), "Retry");
  await tap(sheet(page), "Close");
  await see(page, "It may have been saved");
  await agree(page, "Leave and check");

  await tap(page, "Take €8.00 from Ben Roth");
  await field(sheet(page), "Amount").fill("5");
  await tap(sheet(page), "Close");
  await see(page, "What you entered has not been saved.");
});

test("a failed mark stays in view after the next one is saved @extra", async ({ server, open }) => {
  const { page } = await openRegister(server, open);
  const nextWrite = await holdWrites(page, "**/attendance");
  await choose(page, "Attended: Clara Brandt");
  await choose(page, "Attended: Ben Roth");
  await (await nextWrite()).abort();
  await (await nextWrite()).continue();
  await see(page, "Ben Roth attended");
  await see(page, "Not saved: Clara Brandt");

  await tap(page, "Retry");
  await (await nextWrite()).continue();
  await see(page, "8-visit pass · 7 left");
  await expect(shown(page, "Not saved")).toHaveCount(0);
});

test("quick corrections end at the last tap, and undoing one keeps the pass @extra", async ({
  server,
  open,
}) => {
  const { studio, clara, page } = await openRegister(server, open);
  const nextWrite = await holdWrites(page, "**/attendance");
  const taps = ["Attended", "No-show", "Attended", "No-show"];
  for (const label of taps) await choose(page, `${label}: Clara Brandt`);
  for (const label of taps) {
    await (await nextWrite()).continue();
    await see(page, label === "Attended" ? "Clara Brandt attended" : "Clara Brandt marked no-show");
  }

  await tap(page, "Undo");
  await (await nextWrite()).continue();
  await expect
    .poll(() => studio.manager.getClient({ clientId: clara.clientId }))
    .toMatchObject({ visits: 1, debt: 0, passes: [{ visitsLeft: 7 }] });
});
