import { randomUUID } from "node:crypto";
import { botPlatforms } from "@studiolo/contract/bots/platforms";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { chatWith, connectSampleBot, linkSampleChat } from "../../../dev/standIns/messengers/chatClient";
import { sampleBotToken } from "../../../dev/standIns/messengers/sampleTokens";
import { botScene } from "../../../test/support/botScene";
import { outboxOf, tellClients } from "../../../test/support/outbox";
import { testServer } from "../../../test/support/testServer";
import { bots } from "../db/tables/bots";
import { remindOfBookings } from "../reminders/remindOfBookings";
import { releaseWebhook } from "./releaseWebhook";

const server = testServer();

async function remindedScene(platform) {
  const scene = await botScene(server, platform);
  const booking = await scene.client.bookSession({ sessionId: (await scene.studio.addSession()).id });
  await server.setNow("2027-03-02 20:00");
  await remindOfBookings.run(server.runtime);
  const { button } = (await scene.chat.read(2)).messages[1];
  return { ...scene, button, reread: () => scene.client.getMyBooking({ bookingId: booking.id }) };
}

describe.each(botPlatforms)("%s", (platform) => {
  test("a token is found in what was pasted; a wrong one, or another studio's, changes nothing", async () => {
    const { manager } = await server.openStudio();
    const token = sampleBotToken(platform, "pasted_bot");
    const bot = await manager.connectBot({ platform, token: `Use this token:\n ${token}\nKeep it safe.` });
    expect(bot).toMatchObject({ username: "pasted_bot", problem: null });

    for (const wrong of ["hello", `${token}0`, "123456:../../getUpdates"]) {
      await expect(manager.connectBot({ platform, token: wrong })).rejects.toMatchObject({
        code: "bot_token_refused",
      });
    }
    const rival = (await server.openStudio()).manager;
    await expect(rival.connectBot({ platform, token })).rejects.toMatchObject({ code: "bot_taken" });
    await manager.connectBot({ platform, token });
    expect((await manager.listBots()).items).toEqual([bot]);
    expect((await chatWith(server.url, bot).read()).webhooks).toHaveLength(1);

    await manager.disconnectBot({ botId: bot.id });
    await expect.poll(chatWith(server.url, bot).read).toMatchObject({ webhooks: [] });
  });

  test("deleting the studio releases the webhook, and a refused deletion does not", async () => {
    const { studio, manager, chat } = await botScene(server, platform);
    await expect(manager.deleteStudio({ name: "Another" })).rejects.toMatchObject({
      code: "studio_name_differs",
    });
    expect((await chat.read()).webhooks).toHaveLength(1);
    await manager.deleteStudio({ name: studio.name });
    await expect.poll(chat.read).toMatchObject({ webhooks: [] });
  });

  test("a release that comes late leaves a bot alone that has been connected again", async () => {
    const { bot, chat } = await botScene(server, platform);
    const [connected] = await server.runtime.db.select().from(bots).where(eq(bots.id, bot.id));
    await releaseWebhook.run(server.runtime, { ...connected, id: randomUUID() });
    expect((await chat.read()).webhooks).toHaveLength(1);
  });

  test("the webhook refuses a call without its secret", async () => {
    const { chat } = await botScene(server, platform);
    const [{ url, secret }] = (await chat.read()).webhooks;
    const call = async (given, body = JSON.stringify({ secret: given })) => {
      const headers = { "Content-Type": "application/json", "X-Telegram-Bot-Api-Secret-Token": given };
      return (await fetch(url, { method: "POST", headers, body })).status;
    };
    expect([await call(""), await call("guess"), await call(secret, "{"), await call(secret)]).toEqual([
      403, 403, 400, 200,
    ]);
  });

  test("a bot carries its own studio's notices to clients and staff, as plain text of any length", async () => {
    const { studio, manager, client, bot, chat } = await botScene(server, platform);
    const elsewhere = await server.openStudio({ name: "Other Studio" });
    await connectSampleBot(elsewhere.manager, platform);
    const otherCard = await elsewhere.manager.createClient({ name: client.name, email: client.email });
    await tellClients(server, elsewhere, [otherCard.id]);
    await tellClients(server, studio, [client.clientId], { body: `<b>*Yoga*</b> ${"🧘".repeat(4000)}` });
    const [, notice] = (await chat.read(2)).messages;
    expect(notice.text).toMatch(
      /^Class cancelled\n<b>\*Yoga\*<\/b> 🧘+…\n\nLotus Yoga: http.*\/app\/notifications\//u,
    );
    expect(await outboxOf(server, elsewhere)).toMatchObject([{ channel: "mail" }]);

    const managersChat = await linkSampleChat(server.url, manager, bot);
    await client.bookSession({ sessionId: (await studio.addSession()).id });
    expect((await managersChat.read(2)).messages[1].text).toContain("Clara Brandt: Yoga, Wed 3 Mar, 19:00");
  });

  test("the reminder's button cancels once, however often the update comes, and only for its own chat", async () => {
    const { studio, bot, chat, button, reread } = await remindedScene(platform);
    const neighbour = await linkSampleChat(server.url, await studio.addClient("Ben Falk"), bot);
    const managersChat = await linkSampleChat(server.url, studio.manager, bot);
    for (const other of [neighbour, managersChat]) {
      expect((await other.ask("press", button.data)).text).toBe("This booking was not found.");
    }
    expect((await chatWith(server.url, bot).ask("press", button.data)).text).toContain("not linked");
    expect((await chat.ask("press", "cancel:everything")).text).toBe("This button no longer works.");
    expect((await reread()).status).toBe("pending");

    expect((await chat.ask("press", button.data)).text).toBe(
      "Booking cancelled\nClara Brandt: Yoga, Wed 3 Mar, 19:00",
    );
    expect((await reread()).status).toBe("cancelled");
    const queued = (await outboxOf(server, studio)).length;
    await chat.act("repeat");
    expect(await outboxOf(server, studio)).toHaveLength(queued);
    await expect.poll(async () => (await chat.read()).unansweredPresses).toBe(0);
  });

  test("the button of a booking that has moved names the new time, and offers a button for it", async () => {
    const { studio, manager, chat, button, reread } = await remindedScene(platform);
    let booking = await reread();
    for (const date of ["2027-03-04", "2027-03-05"]) {
      const { id: sessionId } = await studio.addSession({ date });
      booking = await manager.moveBooking({ bookingId: booking.id, sessionId });
    }
    await chat.read(4);
    const answer = await chat.ask("press", button.data);
    expect(answer.text).toMatch(/has been moved.*\nClara Brandt: Yoga, Fri 5 Mar, 19:00/);
    expect((await chat.ask("press", answer.button.data)).text).toBe(
      "Booking cancelled\nClara Brandt: Yoga, Fri 5 Mar, 19:00",
    );
    expect((await chat.ask("press", button.data)).text).not.toContain("moved");
  });

  test("at the deadline the button is refused, and offers to tell the studio", async () => {
    const { chat, button, reread } = await remindedScene(platform);
    await server.setNow("2027-03-03 07:00");
    const refusal = await chat.ask("press", button.data);
    expect(refusal).toMatchObject({
      text: expect.stringContaining("too late"),
      button: { label: "Tell the studio I can't come" },
    });
    expect((await chat.ask("press", refusal.button.data)).text).toContain("The studio has been told");
    expect(await reread()).toMatchObject({ status: "pending", cannotCome: true });
  });
});

test("Telegram answers small talk, while VK leaves it to the community's people", async () => {
  const [telegram, vk] = [await botScene(server, "telegram"), await botScene(server, "vk")];
  expect((await telegram.chat.ask("say", "Are you open?")).text).toContain("open Studiolo");
  await vk.chat.act("say", "Are you open?");
  expect(await outboxOf(server, vk.studio)).toHaveLength(1);
});

test("a bot is found by its studio's name or its own", async () => {
  const { bot } = await botScene(server, "vk", { name: "Студия Ёлка" });
  for (const query of ["елка студия", `@${bot.username.toUpperCase()}`]) {
    expect((await server.visitor.findBots({ query })).items).toMatchObject([{ id: bot.id }]);
  }
  expect((await server.visitor.findBots({ query: "%" })).items).toEqual([]);
});
