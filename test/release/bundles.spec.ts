import { createHash } from "node:crypto";
import { once } from "node:events";
import { cp, readdir, readFile, writeFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import express from "express";
import { webAppRouter } from "../../backend/src/platform/http/webAppRouter";
import { demoLogins } from "../../dev/demo/logins";
import { startLocalSmtp } from "../../dev/localSmtp";
import { startProductionServer } from "../../dev/productionServer";
import { expectSaved } from "../support/browserStorage";
import { test as browserTest, expect } from "../support/browserTest";
import { button, see, tap } from "../support/screen";

const test = browserTest.extend({
  /** The production build, on the test server's database. */
  async production({ server, open }, provide) {
    const smtp = await startLocalSmtp();
    const { url, stop } = await startProductionServer(server.databaseUrl, smtp.url);
    const openAs = ({ token }, path) =>
      open(null, url + path, {
        serviceWorkers: "allow",
        storageState: {
          cookies: [],
          origins: [{ origin: url, localStorage: [{ name: "studiolo.token", value: token }] }],
        },
      });
    await provide({ openAs, stop });
    await Promise.all([stop(), smtp.stop()]);
  },
});

const webBuild = "frontend/dist/web";

async function scriptsIn(folder: string) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith(".js"));
  return (await Promise.all(names.map((name) => readFile(`${folder}/${name}`, "utf8")))).join();
}

const expectInstalled = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe("activated");

test("no production bundle holds anything from dev/ or test/", async () => {
  const marks = [
    demoLogins.manager.email,
    "/dev/mailbox",
    "/dev/pushes",
    "stand-in.calendar",
    "Stand-in biometrics",
  ];
  const [development, production] = await Promise.all(["dev/app/dist", webBuild].map(scriptsIn));
  expect(marks.filter((mark) => development.includes(mark))).toEqual(marks);
  expect(marks.filter((mark) => production.includes(mark))).toEqual([]);

  const { sources } = JSON.parse(await readFile("backend/dist/main.mjs.map", "utf8"));
  expect(sources).toContain("../../contract/src/route.ts");
  expect(sources.filter((source) => /^\.\.\/\.\.\/(dev|test|bench)\/|\.test\./.test(source))).toEqual([]);
});

test("the web app can be installed, and reloads with no network", async ({ server, production }) => {
  const { manager, addSession } = await server.openStudio();
  const session = await addSession();
  const page = await production.openAs(manager, "/app/schedule");
  await expectInstalled(page);
  await expectSaved(page, session.id);
  const manifest = await (await page.context().newCDPSession(page)).send("Page.getAppManifest");
  expect(manifest.errors).toEqual([]);
  expect(JSON.parse(manifest.data)).toMatchObject({ display: "standalone", start_url: "/app/" });

  await production.stop();
  await page.context().setOffline(true);
  await page.reload();
  await see(page, "You are offline");
  await expect(button(page, /^Yoga, Wed 3 Mar/)).toBeVisible();
  expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).not.toContain("error");
});

test("a browser gets a booking as an .ics file", async ({ server, production }) => {
  const { addSession, addClient } = await server.openStudio();
  const [session, clara] = await Promise.all([addSession(), addClient("Clara Brandt")]);
  const booking = await clara.bookSession({ sessionId: session.id });
  const page = await production.openAs(clara, `/app/bookings/${booking.id}`);
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Add to calendar")]);
  expect(download.suggestedFilename()).toMatch(/\.ics$/);
  expect(await readFile(await download.path(), "utf8")).toMatch(/DTSTART:20270303T180000Z.*TRIGGER:-PT1H/s);
});

test("the web app picks up a new release by itself", async ({ open }) => {
  const folder = test.info().outputPath("web");
  await cp(webBuild, folder, { recursive: true });
  const host = express()
    .use("/app", webAppRouter({ publicUrl: "http://127.0.0.1" }, folder))
    .listen(0, "127.0.0.1");
  await once(host.unref(), "listening");
  const page = await open(null, `http://127.0.0.1:${host.address().port}/app/`, { serviceWorkers: "allow" });
  await expectInstalled(page);

  // Workbox lists each file under the MD5 of its content.
  const revisionOf = (content: string) => createHash("md5").update(content).digest("hex");
  const [oldPage, worker] = await Promise.all(
    ["index.html", "sw.js"].map((name) => readFile(`${folder}/${name}`, "utf8")),
  );
  const newPage = oldPage.replace("<body>", '<body data-release="second">');
  await writeFile(`${folder}/index.html`, newPage);
  await writeFile(`${folder}/sw.js`, worker.replace(revisionOf(oldPage), revisionOf(newPage)));

  // A browser joins a look for a release to one that is under way, which may have read the old files.
  await expect(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await expect(page.locator("body")).toHaveAttribute("data-release", "second", { timeout: 3000 });
  }).toPass({ timeout: 40_000 });
  await expect(button(page, "Send me a code")).toBeVisible();
  host.close();
});
