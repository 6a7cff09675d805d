import { readFile } from "node:fs/promises";
import { expect, test } from "../support/browserTest";
import { agree, choose, expectAccessible, see, tap } from "../support/screen";

const list =
  "Name;Kontakt;Pass;Visits left;Expires\nBjörn Käfer;0176 12345001;10 visits;4;03/04/2027\n;0176 12345002;;;";

test("an owner imports a list with one pick of the file, exports it, and undoes it", async ({
  server,
  open,
}) => {
  const page = await open((await server.openStudio()).manager, "/app/import");
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Choose a file")]);
  await chooser.setFiles({ name: "members.csv", mimeType: "text/csv", buffer: Buffer.from(list, "latin1") });
  await see(page, "not UTF-8");
  await choose(page, "Western");
  await choose(page, /^Day first/);
  await see(page, "4 visits until 3 Apr 2027");
  await tap(page, /^Kontakt/);
  await choose(page, "Phone");
  await see(page, "+49 176 12345001");
  await see(page, "This row has no name.");
  await expectAccessible(page);
  await tap(page, "Import 1 card, 1 pass");
  await tap(page, "See clients");
  await see(page, "Björn Käfer");

  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Export clients")]);
  expect(await readFile(await download.path(), "utf8")).toContain("Björn Käfer;'+4917612345001");

  await page.goto("/app/import");
  await tap(page, "Undo members.csv");
  await agree(page, "Undo import");
  await see(page, "Import undone");
});
