import { test as base, expect, type BrowserContextOptions, type Page } from "@playwright/test";
import { scratchDatabase } from "../../dev/databases";
import { Driver, type Person } from "./driver";
import { startServerProcess } from "./serverProcess";
import { testStart } from "./testClock";

// The browser reports every refusal and lost connection by itself; the tests check how the app answers those.
const networkNoise = /Failed to load resource|WebSocket connection to/;

class BrowserDriver extends Driver {
  now = testStart;
  databaseUrl = "";
  private process;

  override async setNow(time: string) {
    this.now = await super.setNow(time);
    return this.now;
  }

  /** After a `stop`, it comes back at the same address and time. */
  async start() {
    this.process = await startServerProcess(this.databaseUrl, this.url ? Number(new URL(this.url).port) : 0);
    this.url = this.process.url;
    await this.setNow(this.now);
  }

  stop() {
    return this.process.stop();
  }
}

interface Fixtures {
  /** Opens an address in a new browser, signed in as the person if given. Its clock runs on from the server's. */
  open(person: Pick<Person, "token"> | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { server: BrowserDriver }>({
  server: [
    async ({}, provide) => {
      const database = await scratchDatabase("browser", process.env.TEMPLATE_DATABASE);
      const server = Object.assign(new BrowserDriver(), { databaseUrl: database.url });
      await server.start();
      await provide(server);
      await server.stop();
      await database.drop();
    },
    { scope: "worker" },
  ],

  async open({ browser, server }, provide) {
    const problems: string[] = [];
    const contexts = [];
    await server.setNow(testStart);

    await provide(async (person, path = "/app/", options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        reducedMotion: "reduce",
        serviceWorkers: "block",
        storageState: person
          ? {
              cookies: [],
              origins: [
                { origin: server.url, localStorage: [{ name: "studiolo.token", value: person.token }] },
              ],
            }
          : undefined,
        ...options,
      });
      contexts.push(context);
      if (options.javaScriptEnabled !== false) await context.clock.install({ time: server.now });
      const page = await context.newPage();
      page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
      page.on("console", (message) => {
        if (message.type() === "error" && !networkNoise.test(message.text())) problems.push(message.text());
      });
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, "errors in the browser's console").toEqual([]);
  },
});

export { expect };
