import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { openSocket } from "../../../test/support/openSocket";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const textsOf = ({ items }) => items.map(({ text }) => text);
const messageIds = ({ events }) =>
  events.filter(({ type }) => type === "message.new").map((event) => event.messageId);

test("a chat is one thread, live on both sides, with unread counts and notices", async () => {
  const { manager, addClient, addStaff } = await server.openStudio();
  const [clara, ben, trainer] = [
    await addClient("Clara Brandt"),
    await addClient("Ben Ott"),
    await addStaff("Tomas Novak"),
  ];
  const [managers, claras, bens, trainers] = await Promise.all(
    [manager, clara, ben, trainer].map(openSocket),
  );

  const first = await clara.sendChatMessage({ text: "Do you lend mats?" });
  const second = await clara.sendChatMessage({ text: "And towels?" });
  expect(await manager.countUnread()).toEqual({ count: 1 });
  expect((await manager.listConversations()).items).toMatchObject([
    { source: "chat", name: "Clara Brandt", clientId: clara.clientId, unread: 2, lastWords: "And towels?" },
  ]);

  const reply = await manager.replyInThread({ conversationId: first.conversationId, text: "Both" });
  expect(reply).toMatchObject({ sender: "studio", senderId: manager.staffId, staffName: "Mara Lindqvist" });
  expect([await manager.countUnread(), await clara.countUnread()]).toEqual([{ count: 0 }, { count: 1 }]);
  await clara.markChatRead();
  expect(await clara.countUnread()).toEqual({ count: 0 });
  expect(textsOf(await clara.listChatMessages())).toEqual(["Both", "And towels?", "Do you lend mats?"]);
  expect(textsOf(await ben.listChatMessages())).toEqual([]);
  expect((await clara.listNotices()).items[0]).toMatchObject({ kind: "reply", body: "Both" });
  expect((await manager.listNotices()).items[0]).toMatchObject({ kind: "new_message", body: "And towels?" });

  const all = [first.id, second.id, reply.id];
  await expect.poll(() => [managers, claras, bens, trainers].map(messageIds)).toEqual([all, all, [], []]);
});

test("a retried message is stored once, and pages neither skip nor repeat", async () => {
  const { manager, addClient } = await server.openStudio();
  const [clara, ben] = [await addClient("Clara Brandt"), await addClient("Ben Ott")];
  const retrying = clara.with({ idempotencyKey: randomUUID() });
  await Promise.all([retrying.sendChatMessage({ text: "1" }), retrying.sendChatMessage({ text: "1" })]);
  await ben.sendChatMessage({ text: "Hello" });
  await clara.sendChatMessage({ text: "2" });
  await clara.sendChatMessage({ text: "3" });

  const newest = await clara.listChatMessages({ limit: 2 });
  await clara.sendChatMessage({ text: "4" });
  const older = await clara.listChatMessages({ limit: 2, after: newest.next });
  expect([textsOf(newest), textsOf(older), older.next]).toEqual([["3", "2"], ["1"], undefined]);
  expect((await manager.listConversations()).items.map(({ name }) => name)).toEqual([
    "Clara Brandt",
    "Ben Ott",
  ]);
  await expect(clara.listChatMessages({ after: "soon" })).rejects.toMatchObject({ status: 400 });
  await expect(clara.sendChatMessage({ text: " " })).rejects.toMatchObject({
    fields: { text: "Write a message" },
  });
  await expect(clara.sendChatMessage({ text: "a".repeat(4001) })).rejects.toThrow("4000");
});

test("an inbox holds its own studio's threads alone, whichever id sorts first", async () => {
  const studios = await Promise.all([server.openStudio(), server.openStudio()]);
  const clara = await server.signIn("Clara Brandt");
  for (const { id } of studios) await clara.with({ studioId: id }).sendChatMessage({ text: id });
  for (const { id, manager } of studios) {
    expect((await manager.listConversations()).items).toMatchObject([{ lastWords: id }]);
  }
});

test("a chat stays with its account when the card passes to another", async () => {
  const { id: studioId, manager, addClient } = await server.openStudio();
  const [clara, heir] = [await addClient("Clara Brandt"), await server.signIn("Clara Brandt", { studioId })];
  const { conversationId } = await clara.sendChatMessage({ text: "Private" });
  await server.runtime.pool.query("update clients set user_id = $1 where id = $2", [
    heir.userId,
    clara.clientId,
  ]);
  await manager.replyInThread({ conversationId, text: "Also private" });

  expect([textsOf(await heir.listChatMessages()), (await heir.listNotices()).items]).toEqual([[], []]);
  expect(textsOf(await clara.listChatMessages())).toEqual(["Also private", "Private"]);
  expect(await manager.getConversation({ conversationId })).toMatchObject({
    name: "Former holder of Clara Brandt",
    email: null,
  });
  await expect(manager.removeEnquiry({ conversationId })).rejects.toMatchObject({ status: 404 });
});

test("a first message makes no card while one of those held may be the account's own", async () => {
  const { id: studioId, manager } = await server.openStudio();
  const [anna, ben] = [
    await server.signIn("Anna Müller", { studioId }),
    await server.signIn("Ben Ott", { studioId }),
  ];
  for (const name of ["Anna M.", "Mia M."]) await manager.createClient({ name, email: anna.email });
  for (const person of [anna, ben]) await person.sendChatMessage({ text: "Hello" });
  expect((await anna.listFamily()).items).toMatchObject([
    { name: "Anna M.", isUnsure: true },
    { name: "Mia M.", isUnsure: true },
  ]);
  expect((await ben.listFamily()).items).toMatchObject([{ name: "Ben Ott", isOwn: true }]);
});
