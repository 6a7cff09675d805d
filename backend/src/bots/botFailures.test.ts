import { botPlatforms } from "@studiolo/contract/bots/platforms";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { chatWith, linkSampleChat } from "../../../dev/standIns/messengers/chatClient";
import { sampleBotToken } from "../../../dev/standIns/messengers/sampleTokens";
import { botScene } from "../../../test/support/botScene";
import { outboxOf, tellClients } from "../../../test/support/outbox";
import { testServer } from "../../../test/support/testServer";
import { bots } from "../db/tables/bots";
import { staff } from "../db/tables/studios";
import { createLog } from "../platform/log";
import { remindOfBookings } from "../reminders/remindOfBookings";
import { checkBots } from "./upkeepJobs";

const logged: string[] = [];
const server = testServer({ log: createLog({ write: (line) => logged.push(line) }) });

const tell = ({ studio, client }, title) =>
  tellClients(server, studio, [client.clientId], { kind: "reply", title });
const lastDelivery = async ({ studio }) => (await outboxOf(server, studio)).at(-1);
/** The titles of what came after the word that the chat is linked. */
const titlesIn = async (chat, count) =>
  (await chat.read(count + 1)).messages.slice(1).map(({ text }) => text.split("\n")[0]);

describe.each(botPlatforms)("%s", (platform) => {
  test("in an outage bookings succeed, and afterwards only what is still true and still theirs arrives", async () => {
    const scene = await botScene(server, platform);
    const { studio, manager, client, bot, chat } = scene;
    const trainer = await studio.addStaff("Tomas Novak");
    const { id: sessionId } = await studio.addSession({ trainerId: trainer.staffId });
    const [managers, trainers] = [
      await linkSampleChat(server.url, manager, bot),
      await linkSampleChat(server.url, trainer, bot),
    ];

    await chat.act("trouble", "down");
    const { id: bookingId } = await client.bookSession({ sessionId });
    await server.setNow("2027-03-02 20:00");
    await remindOfBookings.run(server.runtime);
    await client.updateBooking({ bookingId, status: "cancelled" });
    await server.runtime.db
      .update(staff)
      .set({ removedAt: server.runtime.clock.now() })
      .where(eq(staff.id, trainer.staffId));
    await tell(scene, "Still true");
    const outdated = async () =>
      (await outboxOf(server, studio)).filter(({ outcome }) => outcome === "outdated");
    await expect.poll(outdated).toHaveLength(3);
    await chat.act("trouble", "none");

    expect(await titlesIn(managers, 2)).toEqual(["New booking", "Booking cancelled"]);
    expect(await titlesIn(chat, 1)).toEqual(["Still true"]);
    expect(await titlesIn(trainers, 0)).toEqual([]);
  });

  test("told that it is too fast, the bot pauses and then sends", async () => {
    const scene = await botScene(server, platform);
    await scene.chat.act("trouble", "too_fast");
    await tell(scene, "Later");
    expect(await titlesIn(scene.chat, 1)).toEqual(["Later"]);
    const [{ pausedUntil }] = await server.runtime.db.select().from(bots).where(eq(bots.id, scene.bot.id));
    const { attempts, dueAt } = await lastDelivery(scene);
    expect(attempts).toBe(2);
    // The due time is the last claim's, plus its 90 seconds.
    expect(Date.parse(dueAt) - 90_000).toBeGreaterThanOrEqual(Date.parse(pausedUntil));
  });

  test.each(["with an update", "silently"])(
    "a chat blocked %s gets nothing until it is unblocked",
    async (how) => {
      const scene = await botScene(server, platform);
      await scene.chat.act("block", how);
      await tell(scene, "Missed");
      await expect
        .poll(async () => (await scene.client.listMyBots()).items)
        .toMatchObject([{ link: "blocked" }]);
      const { seq } = await lastDelivery(scene);
      await tell(scene, "Not even tried");
      expect((await lastDelivery(scene)).seq).toBe(seq);
      await scene.chat.act("unblock");
      await tell(scene, "Welcome back");
      expect(await titlesIn(scene.chat, 1)).toEqual(["Welcome back"]);
    },
  );

  test("a revoked token stops the bot and tells the manager once; a new one sends what waited", async () => {
    const scene = await botScene(server, platform);
    const { manager, bot, chat } = scene;
    await chat.act("revoke");
    await tell(scene, "First");
    await tell(scene, "Second");
    await expect
      .poll(async () => (await manager.listBots()).items)
      .toMatchObject([{ problem: "token_revoked" }]);
    expect((await manager.listNotices()).items).toMatchObject([{ kind: "bot_stopped" }]);
    await expect
      .poll(async () => (await server.mailTo(manager.email))[0].subject)
      .toContain("bot has stopped");
    await expect(server.visitor.sendCode({ botId: bot.id })).rejects.toMatchObject({ code: "bot_stopped" });

    await manager.connectBot({ platform, token: sampleBotToken(platform, bot.username) });
    expect(await titlesIn(chat, 2)).toEqual(["First", "Second"]);
    await expect.poll(async () => (await chat.read()).webhooks).toHaveLength(1);
  });

  test("the hourly check finds a lost webhook and a revoked token, and forgives an outage", async () => {
    const mishaps = [["unhook"], ["revoke"], ["trouble", "down"], ["trouble", "none"]] as const;
    const scenes = await Promise.all(mishaps.map(() => botScene(server, platform)));
    await Promise.all(mishaps.map(([action, value], index) => scenes[index].chat.act(action, value)));
    await server.setNow("2027-03-01 10:01");
    await checkBots.run(server.runtime);
    const problems = () =>
      Promise.all(scenes.map(async ({ manager }) => (await manager.listBots()).items[0].problem));
    await expect.poll(problems).toEqual(["webhook_lost", "token_revoked", null, null]);
  });

  test("a token appears in no answer, log line or row", async () => {
    const { manager } = await server.openStudio();
    const token = sampleBotToken(platform, "discreet_bot");
    const bot = await manager.connectBot({ platform, token });
    const chat = chatWith(server.url, bot);
    await chat.act("trouble", "down");
    const refusal = await manager.send("connectBot", { platform, token });
    expect(refusal.status).toBe(503);
    logged.length = 0;
    await chat.act("say", "/start");
    await expect.poll(() => logged.join()).toContain("delivery failed");
    await chat.act("trouble", "none");

    const rows = await server.runtime.db.select().from(bots);
    const everything = JSON.stringify([bot, await refusal.json(), await manager.listBots(), logged, rows]);
    expect(everything).not.toContain(token.slice(-24));
  });
});

test("VK's bot features, switched off, stop the bot until connecting it switches them on", async () => {
  const scene = await botScene(server, "vk");
  await scene.chat.act("trouble", "features_off");
  await tell(scene, "Waited");
  await expect
    .poll(async () => (await scene.manager.listBots()).items)
    .toMatchObject([{ problem: "features_off" }]);
  await scene.manager.connectBot({ platform: "vk", token: sampleBotToken("vk", scene.bot.username) });
  expect(await titlesIn(scene.chat, 1)).toEqual(["Waited"]);
});

test("a VK token without the right to manage is refused, with the rights named", async () => {
  const { manager, bot, chat } = await botScene(server, "vk");
  await chat.act("trouble", "lacks_rights");
  await expect(
    manager.connectBot({ platform: "vk", token: sampleBotToken("vk", bot.username) }),
  ).rejects.toMatchObject({
    fields: { token: expect.stringContaining("community management and messages") },
  });
});
