import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { uniqueEmail } from "../../../test/support/driver";
import { openSocket } from "../../../test/support/openSocket";
import { inStudio, outboxOf, tellClients } from "../../../test/support/outbox";
import { testServer } from "../../../test/support/testServer";
import { issueToken } from "../auth/issueToken";
import { staff } from "../db/tables/studios";
import { notifyClients, notifyStaffMembers } from "./notify";
import { peopleToCall } from "./peopleToCall";
import { queueMail } from "./queueMail";

const server = testServer();
const kindsOf = async (person) => (await person.listNotices()).items.map(({ kind }) => kind);
const bookingsHeardBy = async (person) =>
  (await person.listNotices()).items.filter(({ kind }) => kind === "new_booking");

test("a booking is told to the managers and its trainer, once however often it is retried", async () => {
  const studio = await server.openStudio();
  const [own, other] = [await studio.addStaff("Tomas Novak"), await studio.addStaff("Ida Berg")];
  const client = (await studio.addClient("Clara Brandt")).with({ idempotencyKey: "once" });
  await own.savePushToken({ token: randomUUID() });
  const { id: sessionId } = await studio.addSession({ trainerId: own.staffId });
  await client.bookSession({ sessionId });
  await client.bookSession({ sessionId });

  const news = { forStaff: true, subject: { type: "session", id: sessionId }, title: "New booking" };
  expect(await bookingsHeardBy(studio.manager)).toMatchObject([news]);
  expect(await bookingsHeardBy(own)).toMatchObject([news]);
  expect(await kindsOf(other)).toEqual([]);
  await expect.poll(() => server.pushesTo(own)).toContainEqual(expect.objectContaining(news));
  expect((await outboxOf(server, studio)).filter(({ address }) => address === studio.manager.userId)).toEqual(
    [],
  );
});

test("a rolled-back write stores and sends nothing", async () => {
  const studio = await server.openStudio();
  const client = await studio.addClient("Clara Brandt");
  const write = inStudio(server, studio, async (tx) => {
    notifyClients(tx, [{ clientId: client.clientId, kind: "session_cancelled", title: "No", body: "No" }]);
    throw new Error("Changed my mind");
  });
  await expect(write).rejects.toThrow("Changed my mind");
  expect([await kindsOf(client), await outboxOf(server, studio)]).toEqual([[], []]);
});

test("a demoted manager keeps only their own sessions' notices, and a removed one none", async () => {
  const studio = await server.openStudio();
  const deputy = await studio.addStaff("Ida Berg", "manager");
  const client = await studio.addClient("Clara Brandt");
  const [theirs, anothers] = [
    await studio.addSession({ trainerId: deputy.staffId }),
    await studio.addSession({ time: "10:00" }),
  ];
  for (const { id } of [theirs, anothers]) await client.bookSession({ sessionId: id });
  const [managersOnly] = await bookingsHeardBy(deputy);
  const changeSeat = (change) =>
    server.runtime.db.update(staff).set(change).where(eq(staff.id, deputy.staffId));

  await changeSeat({ role: "trainer" });
  expect(await bookingsHeardBy(deputy)).toMatchObject([{ subject: { id: theirs.id } }]);
  await expect(deputy.markNoticeRead({ noticeId: managersOnly.id })).rejects.toMatchObject({ status: 404 });
  await changeSeat({ removedAt: server.runtime.clock.now() });
  expect([await kindsOf(deputy), await deputy.getUnreadNotices()]).toEqual([[], { count: 0, items: [] }]);
});

test("a bot sign-in reads and hears only its own studio's client notices", async () => {
  const [studio, elsewhere] = [await server.openStudio(), await server.openStudio()];
  const { manager } = studio;
  const ownCard = { name: manager.name, email: manager.email };
  const [here, there] = [await manager.createClient(ownCard), await elsewhere.manager.createClient(ownCard)];
  const token = await issueToken(server.runtime, manager.userId, { kind: "bot", studioId: studio.id });
  const byBot = manager.with({ token });
  const [narrow, wide] = [await openSocket(byBot), await openSocket(manager)];

  await (await studio.addClient("Clara Brandt")).bookSession({ sessionId: (await studio.addSession()).id });
  await tellClients(server, elsewhere, [there.id]);
  await tellClients(server, studio, [here.id]);

  const { items } = await byBot.listNotices();
  expect(items).toMatchObject([{ studioId: studio.id, forStaff: false }]);
  await expect.poll(() => wide.events.filter(({ type }) => type === "notice.new")).toHaveLength(3);
  await expect
    .poll(() => narrow.events)
    .toEqual([{ type: "notice.new", studioId: studio.id, noticeId: items[0].id }]);
  await byBot.markAllNoticesRead();
  expect((await manager.getUnreadNotices()).count).toBe(2);
});

test("one member of staff can be told alone", async () => {
  const studio = await server.openStudio();
  const trainer = await studio.addStaff("Tomas Novak");
  const news = { kind: "request_decided", title: "Approved", body: "Yoga" } as const;
  await inStudio(server, studio, async (tx) =>
    notifyStaffMembers(tx, null, [{ ...news, staffId: trainer.staffId }]),
  );
  expect([await kindsOf(trainer), await kindsOf(studio.manager)]).toEqual([["request_decided"], []]);
});

test("notices come in pages, and are counted until they are read", async () => {
  const studio = await server.openStudio();
  const client = await studio.addClient("Clara Brandt");
  for (const title of ["1", "2", "3"])
    await tellClients(server, studio, [client.clientId], { kind: "reply", title });

  const first = await client.listNotices({ limit: 2 });
  const second = await client.listNotices({ limit: 2, after: first.next });
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual(["3", "2", "1"]);
  expect(second.next).toBeUndefined();
  await expect(client.listNotices({ after: "x" })).rejects.toMatchObject({ status: 400 });

  await client.markNoticeRead({ noticeId: first.items[0].id });
  expect(await client.getUnreadNotices()).toMatchObject({
    count: 2,
    items: [{ title: "2" }, { title: "1" }],
  });
  await client.markAllNoticesRead();
  expect((await client.getUnreadNotices()).count).toBe(0);
});

test("a switch silences push, but the notice is listed and what must not be missed is mailed", async () => {
  const studio = await server.openStudio();
  const client = await studio.addClient("Clara Brandt");
  await client.savePushToken({ token: randomUUID() });
  expect(await client.setNoticeSwitch({ group: "changes", isOn: false })).toEqual({ off: ["changes"] });
  await tellClients(server, studio, [client.clientId]);
  expect((await client.listNotices()).items).toMatchObject([{ kind: "session_cancelled", isRead: true }]);
  await expect.poll(() => outboxOf(server, studio)).toMatchObject([{ channel: "mail", outcome: "sent" }]);

  await client.setNoticeSwitch({ group: "changes", isOn: true });
  await tellClients(server, studio, [client.clientId]);
  await expect.poll(() => server.pushesTo(client)).toHaveLength(1);
});

test("a push token has one owner, and signing out ends it", async () => {
  const studio = await server.openStudio();
  const [former, present] = [await studio.addClient("Clara Brandt"), await studio.addClient("Ben Falk")];
  for (const person of [former, present]) await person.savePushToken({ token: "shared tablet" });
  const tellBoth = () => tellClients(server, studio, [former.clientId, present.clientId], { kind: "reply" });
  await tellBoth();
  await present.signOut();
  await tellBoth();
  expect(await outboxOf(server, studio)).toMatchObject([{ channel: "push", address: present.userId }]);
});

test("past 300 mails a day to typed addresses people go on the call list, as the preview said", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const anna = await manager.createClient({ name: "Anna Alt", email: uniqueEmail() });
  const zoe = await manager.createClient({ name: "Zoe Neu", email: uniqueEmail(), phone: "030 901820" });
  const ben = await manager.createClient({ name: "Ben Ohne" });
  const { clientId: withAccount } = await studio.addClient("Clara Brandt");
  await server.runtime.pool.query(
    `insert into deliveries (studio_id, channel, address, counts_on, outcome)
     select $1, 'mail', 'earlier@example.com', '2027-03-01', 'sent' from generate_series(1, 299)`,
    [studio.id],
  );
  const everyone = [zoe.id, withAccount, ben.id, anna.id];

  const preview = await inStudio(server, studio, (tx) => peopleToCall(tx, everyone));
  expect(preview).toEqual([
    { id: ben.id, name: "Ben Ohne", phone: null },
    { id: zoe.id, name: "Zoe Neu", phone: "+4930901820" },
  ]);
  expect(await tellClients(server, studio, everyone)).toEqual(preview);
  await expect
    .poll(() => server.mailTo(anna.email))
    .toMatchObject([{ subject: "Lotus Yoga: Class cancelled" }]);
  expect(await tellClients(server, studio, everyone)).toHaveLength(3);
  await server.setNow("2027-03-02 00:00");
  expect(await tellClients(server, studio, everyone)).toMatchObject([{ name: "Ben Ohne" }]);
});

test("the 51st invitation of a day is not queued, while other mail is", async () => {
  const studio = await server.openStudio();
  const mail = { to: uniqueEmail(), subject: "Join us", text: "Welcome" };
  const queued = await inStudio(server, studio, async (tx) => {
    const answers = [];
    for (const kind of [...Array(51).fill("invitation"), "typed"])
      answers.push(await queueMail(tx, mail, kind));
    return answers;
  });
  expect(queued).toEqual([...Array(50).fill(true), false, true]);
  await expect.poll(() => server.mailTo(mail.to)).toEqual(Array(51).fill(mail));
});
