import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { TelegramClient } from "telegram-test-api/lib/modules/telegramClient";
import { TelegramServer } from "telegram-test-api/lib/telegramServer";
import { afterAll, expect, test } from "vitest";
import { codeIn } from "../../../../test/support/botScene";
import { testServer } from "../../../../test/support/testServer";
import { remindOfBookings } from "../../reminders/remindOfBookings";
import { listenOn } from "../../startServer";

const httpServers = [];
afterAll(() => httpServers.forEach((httpServer) => httpServer.close().closeAllConnections()));

/** The emulator's own start takes only a fixed port. */
async function serveOnFreePort(listener) {
  const httpServer = (await listenOn(0, "127.0.0.1")).on("request", listener);
  httpServers.push(httpServer);
  return `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
}

const token = "123456:sample";
const emulator = new TelegramServer();
const emulatorUrl = await serveOnFreePort(emulator.webServer);
const server = testServer({ messengerRoots: { telegram: emulatorUrl, vk: emulatorUrl } });

/** The emulator sends no secret header, so a relay adds the one that it was given. */
async function addSecretHeader() {
  const { url, secret_token: secret } = emulator.webhooks[token];
  const headers = { "Content-Type": "application/json", "X-Telegram-Bot-Api-Secret-Token": secret };
  const relay = await serveOnFreePort(async (request, response) => {
    const { status } = await fetch(url, { method: "POST", headers, body: await text(request) });
    response.writeHead(status).end();
  });
  emulator.setWebhook({ url: relay }, token);
}

test("linking, sign-in, a reminder and its button work against an independent Telegram emulator", async () => {
  const studio = await server.openStudio();
  const client = await studio.addClient("Clara Brandt");
  const { id: botId } = await studio.manager.connectBot({ platform: "telegram", token });
  await addSecretHeader();
  const person = new TelegramClient(emulatorUrl, token, { timeout: 30_000, interval: 20 });
  const nextMessage = async () => (await person.getUpdates()).result[0].message;
  const open = ({ link }) =>
    person.sendCommand(person.makeCommand(`/start ${new URL(link).searchParams.get("start")}`));

  await open(await client.startBotLink({ botId }));
  expect((await nextMessage()).text).toContain("Linked");
  const attempt = await server.visitor.sendCode({ botId });
  await open(attempt);
  const { user } = await server.visitor.verifyCode({
    secret: attempt.secret,
    code: codeIn(await nextMessage()),
  });
  expect(user.id).toBe(client.userId);

  const { id: bookingId } = await client.bookSession({ sessionId: (await studio.addSession()).id });
  await server.setNow("2027-03-02 20:00");
  await remindOfBookings.run(server.runtime);
  const [[button]] = (await nextMessage()).reply_markup.inline_keyboard;
  await person.sendCallback(person.makeCallbackQuery(button.callback_data));
  expect((await nextMessage()).text).toContain("Booking cancelled");
  expect((await client.getMyBooking({ bookingId })).status).toBe("cancelled");
});
