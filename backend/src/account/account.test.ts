import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { openSocket } from "../../../test/support/openSocket";
import { siteVisitor } from "../../../test/support/siteVisitor";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const ofLeaving = { body: "A client deleted their account.\nYoga, Wed 3 Mar, 19:00" };

/** The tables in which any row holds the text. Idempotency keys and rate limits expire within a day. */
async function tablesHolding(text: string) {
  const { pool } = server.runtime;
  const { rows } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename not in ('rate_limits', 'idempotency_keys')",
  );
  const searches = rows.map(
    ({ tablename }) => `select '${tablename}' as name from ${tablename} as t where strpos(t::text, $1) > 0`,
  );
  return (await pool.query(searches.join(" union "), [text])).rows.map(({ name }) => name);
}

/** Someone who made their own card by booking, and attended. */
async function visitor(studio, name = `Ida ${randomUUID().slice(0, 8)}`) {
  const person = await server.signIn(name, { studioId: studio.id });
  const session = await studio.addSession({ date: "2027-03-01", time: "10:00" });
  const booking = await person.bookSession({ sessionId: session.id });
  await server.setNow("2027-03-01 12:00");
  await studio.manager.updateBooking({ bookingId: booking.id, status: "attended" });
  const { clientId } = booking;
  const pay = () => studio.manager.takePayment({ clientId, amount: 800, method: "cash" });
  return { ...person, clientId, bookingId: booking.id, pay };
}

async function sellPass({ manager }, clientId) {
  const type = await manager.createPassType({ name: "Eight", visits: 8, validDays: 30, price: 4800 });
  return manager.sellPass({ clientId, typeId: type.id, payment: { method: "card", amount: 4800 } });
}

describe("deleting an account", () => {
  test("leaves nothing of the person, keeps their payments and gives their place away", async () => {
    const studio = await server.openStudio();
    const ida = await visitor(studio);
    const waiter = await studio.addClient("Ben Ostfeld");
    const full = await studio.addSession({ date: "2027-03-01", time: "14:00", capacity: 1 });
    await ida.pay();
    await ida.bookSession({ sessionId: full.id });
    await waiter.joinWaitlist({ sessionId: full.id });
    await ida.savePushToken({ token: "push token of Ida" });
    await ida.sendChatMessage({ text: "My knee hurts" });
    await ida.writeReview({ bookingId: ida.bookingId, rating: 5, text: "Lovely mats" });

    await ida.deleteAccount();

    await expect(ida.getMe()).rejects.toMatchObject({ status: 401 });
    for (const trace of [
      ida.name,
      ida.email,
      ida.userId,
      "push token of Ida",
      "My knee hurts",
      "Lovely mats",
    ]) {
      expect(await tablesHolding(trace), trace).toEqual([]);
    }
    expect(await studio.manager.getClient({ clientId: ida.clientId })).toMatchObject({
      name: "Deleted client",
    });
    expect(await studio.manager.getRevenue()).toMatchObject({ day: 800 });
    expect((await waiter.listMyBookings()).items).toMatchObject([
      { sessionId: full.id, status: "confirmed" },
    ]);
  });

  test("leaves no earlier name, enquiry or mail of the person, and keeps the notices about others", async () => {
    const studio = await server.openStudio();
    const { manager } = studio;
    const { id: sessionId } = await studio.addSession();
    const ida = await server.signIn(`Ida ${randomUUID().slice(0, 8)}`, { studioId: studio.id });
    const { name, email } = ida;
    const browser = siteVisitor(server, studio);
    await browser.postWithCode(`/book/${sessionId}`, { name, email });
    await browser.post("/enquiry", { name, email, text: "Is there a lift?" });
    const [enquiry] = (await manager.listConversations()).items;
    const { clientId } = await manager.makeClientOfEnquiry({ conversationId: enquiry.id });
    await ida.updateFamilyMember({ clientId, name: "Ann" });
    await (await studio.addClient("Anna Adler")).bookSession({ sessionId });

    await ida.deleteAccount();

    expect(await tablesHolding(name)).toEqual([]);
    expect(await tablesHolding(email)).toEqual([]);
    expect((await manager.listNotices()).items).toMatchObject([
      ofLeaving,
      { body: expect.stringContaining("Anna Adler") },
    ]);
  });

  test("tells the person's notices from those about a namesake, a renamed card and a merged one", async () => {
    const { id: studioId, manager, addSession, addClient } = await server.openStudio();
    const { id: sessionId } = await addSession();
    const [namesake, ben] = [await addClient("Ida Falk"), await addClient("ben b")];
    for (const other of [namesake, ben]) await other.bookSession({ sessionId });
    await manager.updateClient({ clientId: ben.clientId, name: "Ben Brandt" });
    const aboutOthers = (await manager.listNotices()).items;
    const ida = await server.signIn("Ida Falk", { studioId });
    const { clientId: duplicateId } = await ida.bookSession({ sessionId });
    await manager.mergeClients({
      clientId: (await manager.createClient({ name: "I. Falk" })).id,
      duplicateId,
    });

    await ida.deleteAccount();
    expect((await manager.listNotices()).items).toMatchObject([ofLeaving, ...aboutOthers]);
  });

  test("removes every kind of notice about the person, also where their card stays", async () => {
    const studio = await server.openStudio();
    const { manager } = studio;
    const [ida, tomas] = [await studio.addClient("Ida Falk"), await studio.addStaff("Tomas Novak")];
    const [first, second] = await studio.addSessions({ repeat: { rule: "daily", until: "2027-03-05" } });
    const single = await studio.addSession({ date: "2027-03-10" });
    await manager.updateSessions({ sessionId: second.id, scope: "following", trainerId: tomas.staffId });
    const [missed, moved] = (await ida.enrol({ sessionId: first.id })).items;
    const { id: bookingId } = await ida.moveBooking({ bookingId: moved.id, sessionId: single.id });
    await ida.updateBooking({ bookingId, status: "cancelled" });
    await ida.leaveSeries({ sessionId: second.id });
    await server.setNow("2027-03-03 12:00");
    await ida.sayCannotCome({ bookingId: missed.id });
    await siteVisitor(server, studio).post("/enquiry", { name: ida.name, email: ida.email, text: "A lift?" });
    const [enquiry] = (await manager.listConversations()).items;
    await manager.makeClientOfEnquiry({ conversationId: enquiry.id });

    await ida.deleteAccount();
    expect((await manager.listNotices()).items).toMatchObject([ofLeaving]);
    expect((await tomas.listNotices()).items).toMatchObject([{ kind: "schedule_changed" }]);
  });

  test("tells managers of the cancelled bookings in one notice, and a trainer of their own, with no name", async () => {
    const { manager, addClient, addStaff, addSessions } = await server.openStudio();
    const [ida, tomas] = [await addClient("Ida Falk"), await addStaff("Tomas Novak")];
    const [first] = await addSessions({ repeat: { rule: "daily", until: "2027-03-08" } });
    await ida.enrol({ sessionId: first.id });
    const facial = { name: "Facial", kind: "appointment", durationMin: 60, capacity: 1, price: 4000 };
    const { id: serviceId } = await manager.createService(facial);
    await ida.bookAppointment({ serviceId, trainerId: tomas.staffId, date: "2027-03-02", time: "10:00" });

    await ida.deleteAccount();
    const ofTomas = "A client deleted their account.\nFacial, Tue 2 Mar, 10:00";
    const classes = ["Wed 3", "Thu 4", "Fri 5", "Sat 6"].map((day) => `Yoga, ${day} Mar, 19:00`);
    expect((await tomas.listNotices()).items).toMatchObject([{ kind: "client_cancelled", body: ofTomas }]);
    expect((await manager.listNotices()).items).toMatchObject([
      { title: "7 bookings cancelled", body: [ofTomas, ...classes, "and 2 more"].join("\n") },
    ]);
  });

  test("does not undo a visit that was marked before its start", async () => {
    const studio = await server.openStudio();
    const ida = await server.signIn("Ida Falk", { studioId: studio.id });
    const { id: bookingId, clientId } = await ida.bookSession({ sessionId: (await studio.addSession()).id });
    await studio.manager.updateBooking({ bookingId, status: "attended" });
    await ida.deleteAccount();
    expect(await studio.manager.getClient({ clientId })).toMatchObject({ name: "Ida Falk", debt: 800 });
  });

  test("leaves no quote of a review in a studio that has since unlinked the card", async () => {
    const studio = await server.openStudio();
    const ida = await visitor(studio);
    await ida.writeReview({ bookingId: ida.bookingId, rating: 2, text: "Draughty changing room" });
    await studio.manager.unlinkClient({ clientId: ida.clientId });
    await ida.deleteAccount();
    expect(await tablesHolding("Draughty changing room")).toEqual([]);
  });

  test("keeps a card that has debt", async () => {
    const studio = await server.openStudio();
    const { deleteAccount, clientId, name } = await visitor(studio);
    await deleteAccount();
    expect(await studio.manager.getClient({ clientId })).toMatchObject({ name, debt: 800 });
  });

  test("keeps a card with a live pass, which the same address gets back", async () => {
    const studio = await server.openStudio();
    const ida = await visitor(studio);
    await ida.pay();
    const pass = await sellPass(studio, ida.clientId);
    await ida.deleteAccount();
    const again = await server.signIn(ida.name, { email: ida.email });
    expect(again.userId).not.toBe(ida.userId);
    expect((await again.listMyPasses()).items).toMatchObject([{ id: pass.id, visitsLeft: 8 }]);
  });

  test("keeps a card that staff made, and takes a trainer off the team", async () => {
    const studio = await server.openStudio();
    const { clientId, deleteAccount } = await studio.addClient("Clara Brandt");
    const trainer = await studio.addStaff("Tomas Novak");
    await deleteAccount();
    await trainer.deleteAccount();
    expect(await studio.manager.getClient({ clientId })).toMatchObject({ name: "Clara Brandt" });
    expect((await studio.manager.listStaff()).items).toHaveLength(1);
    const again = await server.signIn("Tomas Novak", { email: trainer.email });
    expect((await again.getMe()).memberships).toEqual([]);
  });

  test("is refused for an owner, before anything is changed elsewhere", async () => {
    const [own, other] = await Promise.all([server.openStudio(), server.openStudio()]);
    await own.manager.with({ studioId: other.id }).bookSession({ sessionId: (await other.addSession()).id });
    await expect(own.manager.deleteAccount()).rejects.toMatchObject({ code: "account_owns_studio" });
    expect((await own.manager.listMyBookings()).items).toHaveLength(1);

    await own.manager.deleteStudio({ name: own.name });
    await own.manager.deleteAccount();
    expect(await tablesHolding(own.manager.email)).toEqual([]);
  });
});

describe("deleting a studio", () => {
  test("takes its owner, and its name", async () => {
    const studio = await server.openStudio();
    const second = await studio.addStaff("Sven Dorn", "manager");
    await expect(second.deleteStudio({ name: studio.name })).rejects.toMatchObject({ status: 403 });
    await expect(studio.manager.deleteStudio({ name: "Lotus" })).rejects.toMatchObject({
      code: "studio_name_differs",
    });
    expect(await studio.manager.getStudio()).toMatchObject({ id: studio.id });
  });

  test("removes every record of it, and tells its clients", async () => {
    const [studio, other] = await Promise.all([server.openStudio(), server.openStudio()]);
    const ida = await visitor(studio);
    await ida.pay();
    await sellPass(studio, ida.clientId);
    await ida.sendChatMessage({ text: "Hello" });
    await ida.bookSession({ sessionId: (await studio.addSession()).id });
    await ida.with({ studioId: other.id }).bookSession({ sessionId: (await other.addSession()).id });
    const socket = await openSocket(ida);

    await studio.manager.deleteStudio({ name: " lotus YOGA " });

    expect(await tablesHolding(studio.id)).toEqual([]);
    expect((await ida.listMyBookings()).items).toMatchObject([{ studio: { id: other.id } }]);
    await expect
      .poll(() => socket.events)
      .toContainEqual({ type: "membership.changed", studioId: studio.id });
    await expect
      .poll(async () => (await server.mailTo(ida.email)).map(({ subject }) => subject))
      .toContain("Lotus Yoga has left Studiolo");
  });
});

test("the export holds the account's own records, and nobody else's", async () => {
  const studio = await server.openStudio();
  const ida = await visitor(studio);
  await ida.pay();
  await sellPass(studio, ida.clientId);
  await ida.sendChatMessage({ text: "Hello" });

  expect(JSON.parse(await ida.exportMyData())).toMatchObject({
    profile: { name: ida.name, email: ida.email },
    studios: [{ name: "Lotus Yoga", currency: "EUR" }],
    cards: [{ id: ida.clientId }],
    bookings: [{ service: "Yoga", start: "2027-03-01T09:00:00.000Z", status: "attended", price: 800 }],
    passes: [{ name: "Eight", visitsLeft: 8, expiresAt: "2027-03-30" }],
    payments: [{ amount: 800 }, { amount: 4800 }],
    chats: [{ from: "you", text: "Hello" }],
  });
  expect(await studio.manager.exportMyData()).not.toContain(ida.name);
});

test("the lock's code works once, and a wrong one does not end the sign-in", async () => {
  const person = await server.signIn("Clara Brandt");
  await person.sendUnlockCode();
  const code = await server.codeFor(person.email);
  await person.checkUnlockCode({ code });
  await expect(person.checkUnlockCode({ code })).rejects.toMatchObject({ code: "wrong_code" });
  expect(await person.getMe()).toMatchObject({ id: person.userId });
});

test("a studio with used visits, debts, a closure and people to call is deleted whole", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const ida = await visitor(studio);
  await sellPass(studio, ida.clientId);
  const [taught, closed] = await studio.addSessions({ repeat: { rule: "daily", until: "2027-03-04" } });
  const covered = await ida.bookSession({ sessionId: taught.id });
  await manager.updateBooking({ bookingId: covered.id, status: "attended" });
  await manager.bookSession({ sessionId: closed.id, newClient: { name: "Otto Berg" } });
  await manager.closeStudio({ from: closed.date, to: closed.date, extendPasses: true });
  expect(await tablesHolding(studio.id)).toEqual(
    expect.arrayContaining(["card_debts", "closure_lines", "calls"]),
  );

  await manager.deleteStudio({ name: (await manager.getStudio()).name });
  expect(await tablesHolding(studio.id)).toEqual([]);
});
