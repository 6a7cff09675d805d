import { chatWith, connectSampleBot } from "../../dev/standIns/messengers/chatClient";
import { sampleBotToken } from "../../dev/standIns/messengers/sampleTokens";
import { botScene, codeIn } from "../support/botScene";
import { expect, test } from "../support/browserTest";
import { uniqueEmail } from "../support/driver";
import { button, expectAccessible, field, see, sheet, tap } from "../support/screen";

const withClipboard = { permissions: ["clipboard-read", "clipboard-write"] };

/** The deep link leads to the real messenger, so tests take the other way that the app offers. */
async function copyStartMessage(page) {
  await tap(page, "Copy the start message");
  await see(page, "Copied");
  return page.evaluate(() => navigator.clipboard.readText());
}

async function giveBotCode(page, bot, chat) {
  await tap(page, "Use my studio's bot");
  await field(page, "Studio name").fill(bot.username);
  await tap(page, new RegExp(bot.username));
  await field(page, "6-digit code").fill(codeIn(await chat.ask("say", await copyStartMessage(page))));
  await tap(page, "Sign in");
}

/** A headless browser shows no banners, so this records them. */
function recordBanners() {
  window.banners = [];
  window.Notification = class {
    static permission = "granted";
    constructor(title, options) {
      window.banners.push(Object.assign(this, { title, ...options }));
    }
    close() {}
  };
}

test("a socket event and its push make one banner, whose tap switches studio and mode", async ({
  server,
  open,
}) => {
  const [own, visited] = [await server.openStudio(), await server.openStudio({ name: "Salon Iris" })];
  const { name, email } = own.manager;
  const card = await visited.manager.createClient({ name, email });
  const booking = await visited.manager.bookSession({
    sessionId: (await visited.addSession()).id,
    clientId: card.id,
  });
  await own.manager.markAllNoticesRead();
  const page = await open(own.manager, "/health");
  await page.addInitScript(recordBanners);
  await Promise.all([page.waitForResponse("**/me/push-token"), page.goto("/app/notifications")]);

  const pushed = page.waitForResponse(
    async (answer) => answer.url().endsWith("/collect") && (await answer.json()).length > 0,
  );
  await visited.manager.updateBooking({ bookingId: booking.id, status: "cancelled" });
  await pushed;
  await expect(button(page, /^Unread: Booking cancelled.*Salon Iris$/)).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(() => window.banners.map(({ title }) => title))).toEqual(["Booking cancelled"]);

  await page.evaluate(() => window.banners[0].onclick());
  await expect(page).toHaveURL(new RegExp(booking.id));
  await tap(page, "Back");
  await expect(button(page, "Switch studio: Salon Iris, Client")).toBeVisible();
  await expect(button(page, "Notifications, none unread")).toBeVisible();
});

test("without the permission Settings shows it as off and news comes as a toast; a mailed link opens its subject @extra", async ({
  server,
  open,
}) => {
  const studio = await server.openStudio();
  const client = await studio.addClient("Clara Brandt");
  const { id: bookingId } = await client.bookSession({ sessionId: (await studio.addSession()).id });
  const page = await open(client, "/app/settings");
  await expect(page.getByRole("switch", { name: "Alerts on this device" })).not.toBeChecked();
  await page.getByRole("switch", { name: "Reminders" }).click();
  await expect.poll(() => client.getNoticeSwitches()).toEqual({ off: ["reminders"] });

  await studio.manager.updateBooking({ bookingId, status: "cancelled" });
  await expect(page.getByTestId("toast")).toContainText("Booking cancelled");
  await expect
    .poll(async () => (await server.mailTo(client.email))[0].subject)
    .toContain("Booking cancelled");
  await page.goto(/http\S+/.exec((await server.mailTo(client.email))[0].text)[0]);
  await expect(page).toHaveURL(new RegExp(bookingId));
});

test("a manager connects a bot, links a chat on the chat page, and sees the bot stop @extra", async ({
  server,
  open,
}) => {
  const { manager } = await server.openStudio();
  const username = `lotus_${manager.userId.slice(0, 8)}_bot`;
  const page = await open(manager, "/app/bots", withClipboard);
  await tap(page, "Connect Telegram");
  await field(page, "Token").fill("123456:wrong");
  await tap(page, "Connect bot");
  await see(page, "Telegram does not accept this token");
  await field(page, "Token").fill(sampleBotToken("telegram", username));
  await tap(page, "Connect bot");
  await see(page.getByTestId("bot-telegram"), "Working");
  await expectAccessible(page);

  await tap(page, /^Carries the studio's news/);
  await tap(page, "Link Telegram: Lotus Yoga");
  const startMessage = await copyStartMessage(page);
  const messenger = await open(null, `/dev/chat/telegram/${username}/1`);
  await field(messenger, "Message").fill(startMessage);
  await tap(messenger, "Send");
  await see(sheet(page), "Your chat is linked");
  await tap(page, "Done");
  await tap(page, "Back");
  await see(page, "1 chat linked");

  await tap(messenger, "Revoke its token");
  await chatWith(server.url, { platform: "telegram", username }).act("say", "/start");
  await see(page.getByTestId("bot-telegram"), "Telegram no longer accepts its token");
});

test("a newcomer signs in by bot, confirms an e-mail once and lands in that studio", async ({
  server,
  open,
}) => {
  const bot = await connectSampleBot((await server.openStudio()).manager, "vk");
  const email = uniqueEmail();
  const page = await open(null, "/app/", withClipboard);
  await giveBotCode(page, bot, chatWith(server.url, bot));
  await see(page, "Confirm an e-mail once");
  await field(page, "E-mail").fill(email);
  await tap(page, "Send me a code");
  await see(page, "Check your e-mail");
  await field(page, "6-digit code").fill(await server.codeFor(email));
  await tap(page, "Sign in");
  await field(page, "Your name").fill("Nora Neu");
  await tap(page, "Continue");
  await expect(button(page, "Switch studio: Lotus Yoga, Client")).toBeVisible();
});

test("a sign-in by bot shows the account's other studios only after Confirm by e-mail", async ({
  server,
  open,
}) => {
  const { client, bot, chat } = await botScene(server, "telegram");
  await (
    await server.openStudio({ name: "Salon Iris" })
  ).manager.createClient({ name: client.name, email: client.email });
  const page = await open(null, "/app/studios", withClipboard);
  await giveBotCode(page, bot, chat);
  await expect(button(page, /^Lotus Yoga/)).toBeVisible();
  await expect(button(page, /^Salon Iris/)).toHaveCount(0);

  await tap(page, "Confirm by e-mail");
  await see(page, "Check your e-mail");
  await field(page, "6-digit code").fill(await server.codeFor(client.email));
  await tap(page, "Confirm");
  await expect(button(page, /^Salon Iris/)).toBeVisible();
});

test("a notice of a message opens its thread, where the next one is read as it arrives @extra", async ({
  server,
  open,
}) => {
  const { manager, addClient } = await server.openStudio();
  const client = await addClient("Clara Brandt");
  await client.sendChatMessage({ text: "Do you have mats?" });
  const page = await open(manager);
  await tap(page, "Notifications, 1 unread");
  await tap(page, /^Unread: .*Do you have mats/);
  await expect(page).toHaveURL(/inbox\/./);
  await client.sendChatMessage({ text: "And towels?" });
  await expect.poll(async () => (await manager.getUnreadNotices()).count).toBe(0);
  await expect(page.getByTestId("toast")).toHaveCount(0);
});
