import { expect, test } from "../support/browserTest";
import { expectAccessible, field, see, tap } from "../support/screen";

async function say(page, text) {
  await field(page, "Message").fill(text);
  await tap(page, "Send");
}

test("two browsers chat across a server restart, with nothing lost or doubled @extra", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const clara = await studio.addClient("Clara Brandt");
  const [phone, desk] = await Promise.all([open(clara, "/app/chat"), open(studio.manager, "/app/inbox")]);
  await say(phone, "Do you lend mats?");
  await tap(desk, /^Clara Brandt, 1 new/);
  await say(desk, "We do");
  await see(phone.getByTestId("message"), "We do");

  // The server stores this one and goes down before its answer is out.
  const stopped = new Promise((resolve) => {
    void phone.route("**/studios/*/chat?*", async (route) => {
      if (route.request().method() === "POST")
        await route
          .fetch()
          .then(() => server.stop())
          .then(resolve);
      await route.abort();
    });
  });
  await say(phone, "And towels?");
  await stopped;
  await see(phone, "Not sent");
  await say(desk, "Come early");
  await see(desk, "Not sent");

  await server.start();
  await see(desk.getByTestId("message"), "And towels?");
  await tap(desk.getByRole("log"), "Retry");
  await phone.unrouteAll({ behavior: "wait" });
  await say(desk, "Towels too");

  const newestFirst = ["Towels too", "Come early", "And towels\\?", "We do", "Do you lend mats\\?"];
  for (const page of [phone, desk]) {
    await expect(page.getByTestId("message")).toHaveText(
      newestFirst.map((text) => new RegExp(`^${text}.*09:00$`)),
    );
  }
  await expect
    .poll(() => Promise.all([clara.countUnread(), studio.manager.countUnread()]))
    .toEqual([{ count: 0 }, { count: 0 }]);
  await expectAccessible(phone);
});

test("a failed message and half-typed text are still there after the app was closed @extra", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const page = await open(await studio.addClient("Clara Brandt"), "/app/chat");
  await page.route("**/studios/*/chat?*", (route) =>
    route.request().method() === "POST" ? route.abort() : route.fallback(),
  );
  await say(page, "Do you lend mats?");
  await see(page, "Not sent");
  await field(page, "Message").fill("And tow");
  await expect.poll(() => page.evaluate(() => localStorage.getItem("persist:outbox"))).toContain("And tow");

  await page.unrouteAll({ behavior: "wait" });
  await page.reload();
  await expect(field(page, "Message")).toHaveValue("And tow");
  await tap(page.getByRole("log"), "Retry");
  await expect(page.getByTestId("message")).toHaveText([/^Do you lend mats\?.*09:00$/]);
});
