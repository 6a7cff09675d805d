import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { expect, test } from "../support/browserTest";
import { field, see, tap } from "../support/screen";

test("a crash and a failed request reach Sentry with the studio id and nothing personal", async ({
  server,
  open,
}) => {
  const envelopes: string[] = [];
  const receiver = createServer(async (request, response) => {
    envelopes.push(await text(request));
    response.writeHead(200, { "Access-Control-Allow-Origin": "*" }).end();
  });
  await once(receiver.listen(0, "127.0.0.1").unref(), "listening");
  const reports = () =>
    envelopes.map((envelope) => JSON.parse(envelope.split("\n")[2])).filter(({ tags }) => tags);

  const { id, manager } = await server.openStudio();
  const card = { name: "Žofie Černá", phone: "+4930901820", email: "zofie@example.com" };
  await manager.createClient(card);
  const localStorage = [
    { name: "studiolo.token", value: manager.token },
    { name: "stand-in.sentryDsn", value: `http://key@127.0.0.1:${receiver.address().port}/1` },
  ];
  const page = await open(manager, "/app/clients", {
    // The test server has no SENTRY_DSN, so its policy does not name the receiver.
    bypassCSP: true,
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
  });
  await see(page, card.name);
  // From here on, errors in the console are the point.
  page.removeAllListeners("console").removeAllListeners("pageerror");

  await page.route("**/clients/search", (route) => route.fulfill({ status: 500 }));
  await field(page, "Name or phone").fill(card.name);
  await expect
    .poll(reports)
    .toContainEqual(
      expect.objectContaining({ message: "POST /studios/:studioId/clients/search failed: 500" }),
    );

  await page.route("**/clients/search", (route) => route.fulfill({ json: { items: [null] } }));
  await field(page, "Name or phone").fill(card.phone);
  await see(page, "Studiolo could not show this screen");
  await page.unrouteAll({ behavior: "wait" });
  await tap(page, "Retry");
  await expect(field(page, "Name or phone")).toBeVisible();

  await page.evaluate((quoted) => void Promise.reject(new RangeError(JSON.stringify(quoted))), card);
  await expect
    .poll(() => reports().flatMap(({ exception }) => exception?.values.map(({ type }) => type)))
    .toEqual(expect.arrayContaining(["TypeError", "RangeError"]));

  expect(new Set(reports().map(({ tags }) => tags.studio_id))).toEqual(new Set([id]));
  for (const personal of [
    ...Object.values(card),
    manager.name,
    manager.email,
    manager.token,
    manager.userId,
  ]) {
    expect(envelopes.join()).not.toContain(personal);
  }
  receiver.close();
});
