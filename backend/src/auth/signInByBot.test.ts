import { botPlatforms } from "@studiolo/contract/bots/platforms";
import { expect, test } from "vitest";
import { chatWith, connectSampleBot, linkSampleChat } from "../../../dev/standIns/messengers/chatClient";
import { sampleBotToken } from "../../../dev/standIns/messengers/sampleTokens";
import { botScene, codeIn } from "../../../test/support/botScene";
import { uniqueEmail } from "../../../test/support/driver";
import { openSocket } from "../../../test/support/openSocket";
import { testServer } from "../../../test/support/testServer";
import { standardQuotas } from "../platform/quotas";

const server = testServer({ quotas: standardQuotas });
const start = (bot) => server.visitor.sendCode({ botId: bot.id });
const statusOf = async (request) => (await server.visitor.send("verifyCode", request)).status;
const signedOut = { status: 401, code: "signed_out" };

async function confirmEmail(email, secret?) {
  await server.visitor.sendCode({ email });
  return server.visitor.verifyCode({ email, secret, code: await server.codeFor(email) });
}

test.each(botPlatforms)(
  "a new %s chat confirms an e-mail once, and then its code is enough",
  async (platform) => {
    const { studio, bot, signInByBot } = await botScene(server, platform);
    const [chat, email] = [chatWith(server.url, bot), uniqueEmail()];
    const { secret, link } = await start(bot);
    expect(link).not.toContain(secret);
    const code = codeIn(await chat.ask("say", link));
    await expect(server.visitor.verifyCode({ secret, code })).rejects.toMatchObject({
      code: "chat_not_linked",
    });
    const { token } = await confirmEmail(email, secret);
    await server.visitor.with({ token }).updateMe({ name: "Nora Neu" });

    expect(await (await signInByBot(chat)).getMe()).toMatchObject({
      email,
      onlyStudioId: studio.id,
      memberships: [{ role: "client", studio: { id: studio.id } }],
    });
  },
);

test("an e-mail links no chat whose code was not given", async () => {
  const { bot, manager } = await botScene(server, "telegram");
  const { secret, link } = await start(bot);
  await chatWith(server.url, bot).ask("say", link);
  await confirmEmail(manager.email, secret);
  expect((await manager.listMyBots()).items).toMatchObject([{ link: "none" }]);
});

test("only the first private chat that gives the nonce to that bot gets the code, which needs the secret", async () => {
  const { bot, chat, manager } = await botScene(server, "telegram");
  const { secret, nonce } = await start(bot);
  const group = chatWith(server.url, bot, -5);
  await group.act("say", `/start ${nonce}`);
  const otherBot = chatWith(server.url, await connectSampleBot(manager, "vk"));
  expect((await otherBot.ask("say", nonce)).text).toContain("expired");
  const code = codeIn(await chat.ask("say", ` ${nonce}\n`));
  expect((await chatWith(server.url, bot).ask("say", nonce)).text).toContain("already used");
  expect((await group.read()).messages).toEqual([]);

  expect(await statusOf({ secret: nonce, code })).toBe(401);
  expect(await statusOf({ secret: (await start(bot)).secret, code })).toBe(401);
  expect([await statusOf({ secret, code }), await statusOf({ secret, code })]).toEqual([200, 401]);
});

test("a nonce expires after half an hour", async () => {
  const { bot, chat } = await botScene(server, "vk");
  const { link } = await start(bot);
  await server.setNow("2027-03-01 09:30");
  expect((await chat.ask("say", link)).text).toContain("expired");
});

test("five failures lock a chat across new attempts, and its eleventh code is refused", async () => {
  const { bot, chat } = await botScene(server, "telegram");
  const statuses = [];
  for (let attempt = 1; attempt <= 10; attempt++) {
    const { secret, link } = await start(bot);
    const code = codeIn(await chat.ask("say", link));
    statuses.push(
      await statusOf({ secret, code: attempt > 5 ? code : `${(Number(code[0]) + 1) % 10}${code.slice(1)}` }),
    );
  }
  expect(statuses).toEqual([...Array(5).fill(401), ...Array(5).fill(429)]);
  expect((await chat.ask("say", (await start(bot)).link)).text).toContain("limit of 10 codes");
});

test("a bot's code opens no staff role, other studio or account setting until an e-mail is confirmed", async () => {
  const { bot, manager, signInByBot } = await botScene(server, "telegram");
  const elsewhere = await server.openStudio();
  const byBot = await signInByBot(await linkSampleChat(server.url, manager, bot));
  expect((await byBot.getMe()).memberships).toMatchObject([{ role: "client" }]);
  const attempts = [
    () => byBot.listBots(),
    () => byBot.with({ studioId: elsewhere.id }).listServices(),
    () => byBot.updateMe({ name: "Forged" }),
    () => byBot.startBotLink({ botId: bot.id }),
    () => byBot.signOut({ everywhere: true }),
  ];
  for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject({ code: "confirm_by_email" });

  const { token } = await confirmEmail(manager.email);
  expect((await byBot.with({ token }).listBots()).items).toHaveLength(1);
  await expect(byBot.listBots()).rejects.toMatchObject({ status: 403 });
});

test("a new token ends the bot's sign-ins and keeps its links; another bot ends both", async () => {
  const { bot, client, manager, signInByBot } = await botScene(server, "telegram");
  const first = await signInByBot();
  const { closed } = await openSocket(first);
  const renewed = await manager.connectBot({
    platform: "telegram",
    token: sampleBotToken("telegram", bot.username),
  });
  expect(renewed).toMatchObject({ id: bot.id, linkedCount: 1 });
  expect(await closed).toBe(4401);

  const second = await signInByBot();
  expect(await connectSampleBot(manager, "telegram")).toMatchObject({ linkedCount: 0 });
  await expect(second.getMe()).rejects.toMatchObject(signedOut);
  expect((await client.listMyBots()).items).toMatchObject([{ link: "none" }]);
});

test("unlinking in Settings or with /stop ends the chat's sign-ins", async () => {
  const { bot, client, signInByBot } = await botScene(server, "vk");
  const first = await signInByBot();
  await client.unlinkBot({ botId: bot.id });
  await expect(first.getMe()).rejects.toMatchObject(signedOut);

  const chat = await linkSampleChat(server.url, client, bot);
  const second = await signInByBot(chat);
  expect((await chat.ask("say", "/stop")).text).toContain("Unlinked");
  await expect(second.getMe()).rejects.toMatchObject(signedOut);
});

test("someone else's link does not take over a linked chat", async () => {
  const { bot, chat, client, manager, signInByBot } = await botScene(server, "telegram");
  const { link } = await manager.startBotLink({ botId: bot.id });
  expect((await chat.ask("say", link)).text).toContain("linked to another account");
  expect((await (await signInByBot()).getMe()).id).toBe(client.userId);
});
