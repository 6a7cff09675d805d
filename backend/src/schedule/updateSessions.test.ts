import { timeOf } from "@studiolo/contract/time";
import { expect, test } from "vitest";
import { openSocket } from "../../../test/support/openSocket";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const tuesdays = { date: "2027-03-09", repeat: { rule: "weekdays", weekdays: [2], until: "2027-04-13" } };
const datesOf = ({ items }) => items.map(({ date }) => date.slice(5));
const noticesOf = async (person, kind) =>
  (await person.listNotices()).items.filter((notice) => notice.kind === kind);

test("moving this and following keeps ids, bookings and the local time, and leaves a cancelled one", async () => {
  const { manager, addSessions, addClient } = await server.openStudio();
  const [first, ...rest] = await addSessions(tuesdays);
  await (await addClient("Clara Brandt")).bookSession({ sessionId: rest[2].id });
  await manager.updateSessions({ sessionId: first.id, status: "cancelled" });

  const moved = await manager.updateSessions({
    sessionId: rest[0].id,
    scope: "following",
    date: "2027-03-17",
  });
  expect(datesOf(moved)).toEqual(["03-17", "03-24", "03-31", "04-07", "04-14"]);
  expect(moved.items.map(({ id }) => id)).toEqual(rest.map(({ id }) => id));
  expect(moved.items.map(({ freePlaces }) => freePlaces)).toEqual([10, 10, 9, 10, 10]);
  expect(new Set(moved.items.map(({ start }) => timeOf(start, "Europe/Berlin")))).toEqual(new Set(["19:00"]));
  expect(await manager.getSession({ sessionId: first.id })).toMatchObject({
    date: "2027-03-09",
    status: "cancelled",
  });
});

test("following includes one that was edited singly, and leaves marked and cancelled ones alone", async () => {
  const { manager, addSessions, addClient } = await server.openStudio();
  const [first, single, marked, cancelled] = await addSessions(tuesdays);
  await manager.updateSessions({ sessionId: single.id, scope: "one", date: "2027-03-19", capacity: 4 });
  const booking = await (await addClient("Clara Brandt")).bookSession({ sessionId: marked.id });
  await manager.updateBooking({ bookingId: booking.id, status: "attended" });
  await manager.updateSessions({ sessionId: cancelled.id, status: "cancelled" });

  const moved = await manager.updateSessions({ sessionId: first.id, scope: "following", date: "2027-03-10" });
  expect(datesOf(moved)).toEqual(["03-10", "03-17", "04-07", "04-14"]);
  expect(moved.items[1]).toMatchObject({ id: single.id, capacity: 4 });
});

test("a monthly series moves by the day of the month", async () => {
  const { manager, addSessions } = await server.openStudio();
  const [first] = await addSessions({ date: "2027-03-31", repeat: { rule: "monthly", until: "2027-05-31" } });
  const moved = await manager.updateSessions({ sessionId: first.id, scope: "following", date: "2027-03-15" });
  expect(datesOf(moved)).toEqual(["03-15", "04-15", "05-15"]);
});

test("a daily series can shift through itself, and a skipped session holds back those behind it", async () => {
  const { manager, addSession, addSessions } = await server.openStudio();
  const [first] = await addSessions({ repeat: { rule: "daily", until: "2027-03-05" } });
  const shift = (date) =>
    manager.updateSessions({ sessionId: first.id, scope: "following", date, skipClashes: true });
  expect(datesOf(await shift("2027-03-04"))).toEqual(["03-04", "03-05", "03-06"]);
  await addSession({ date: "2027-03-07" });
  await expect(shift("2027-03-05")).rejects.toMatchObject({
    code: "schedule_clash",
    details: { remaining: 0 },
  });
});

test("an edit that clashes changes nothing, unless the clashes are skipped", async () => {
  const { manager, addSession, addSessions } = await server.openStudio();
  const [first] = await addSessions(tuesdays);
  await addSession({ date: "2027-03-16", time: "10:00" });
  const edit = { sessionId: first.id, scope: "following", time: "10:30" };
  await expect(manager.updateSessions(edit)).rejects.toMatchObject({ details: { remaining: 5 } });
  expect((await manager.getSession({ sessionId: first.id })).start).toBe(first.start);
  expect(datesOf(await manager.updateSessions({ ...edit, skipClashes: true }))).not.toContain("03-16");
});

test("capacity cannot fall below the bookings, and a rise promotes the waitlist", async () => {
  const { manager, addSession } = await server.openStudio();
  const { id: sessionId } = await addSession({ capacity: 2 });
  for (const name of ["A", "B"]) await manager.bookSession({ sessionId, newClient: { name } });
  for (const name of ["C", "D", "E"]) await manager.joinWaitlist({ sessionId, newClient: { name } });

  await expect(manager.updateSessions({ sessionId, capacity: 1 })).rejects.toMatchObject({
    status: 409,
    fields: { capacity: "Wed 3 Mar has 2 bookings, so it needs that many places." },
  });
  expect((await manager.updateSessions({ sessionId, capacity: 4 })).items).toMatchObject([{ freePlaces: 0 }]);
  expect((await manager.getSession({ sessionId })).waitlist).toMatchObject([{ name: "E", position: 1 }]);
});

test("a move reaches the booked client once, on their socket and in their calendar's revision", async () => {
  const { manager, addSessions, addClient } = await server.openStudio();
  const [first, second] = await addSessions(tuesdays);
  const client = await addClient("Clara Brandt");
  const booking = await client.bookSession({ sessionId: first.id });
  await client.bookSession({ sessionId: second.id });
  const { events } = await openSocket(client);

  await manager.updateSessions({ sessionId: first.id, scope: "following", capacity: 12 });
  await manager.updateSessions({ sessionId: first.id, scope: "following", time: "20:00", note: "Sorry!" });
  expect((await noticesOf(client, "session_changed")).map(({ body }) => body)).toEqual([
    "Yoga, Tue 9 Mar, 19:00 is now at 20:00\nYoga, Tue 16 Mar, 19:00 is now at 20:00\nSorry!",
  ]);
  expect((await client.getMyBooking({ bookingId: booking.id })).session.revision).toBe(1);
  await expect
    .poll(() => events)
    .toContainEqual(expect.objectContaining({ type: "booking.changed", bookingId: booking.id }));
});

test("cancelling does what its preview said: it empties the session, tells everyone and lists the unreachable", async () => {
  const { manager, addSession, addClient, addStaff } = await server.openStudio();
  const trainer = await addStaff("Tomas Novak");
  const { id: sessionId } = await addSession({ capacity: 2, trainerId: trainer.staffId });
  const [booked, waiting] = [await addClient("Clara Brandt"), await addClient("Ben Adler")];
  await booked.bookSession({ sessionId });
  const { clientId } = await manager.bookSession({
    sessionId,
    newClient: { name: "Otto Berg", phone: "030 901820" },
  });
  await waiting.joinWaitlist({ sessionId });

  const preview = await manager.previewCancellation({ sessionId });
  expect(preview).toMatchObject({
    bookings: 2,
    people: [{ name: "Ben Adler" }, { name: "Clara Brandt" }, { name: "Otto Berg" }],
  });
  const { items, callList } = await manager.updateSessions({ sessionId, status: "cancelled" });
  expect(items).toMatchObject([{ status: "cancelled", freePlaces: 2 }]);
  expect(callList).toEqual(preview.callList);
  expect(callList).toEqual([{ id: clientId, name: "Otto Berg", phone: "+4930901820" }]);
  expect((await manager.getSession({ sessionId })).waitlist).toEqual([]);
  for (const person of [booked, waiting])
    expect(await noticesOf(person, "session_cancelled")).toHaveLength(1);
  expect((await noticesOf(trainer, "schedule_changed"))[0].body).toBe("Cancelled: Yoga, Wed 3 Mar, 19:00");
  await expect(manager.updateSessions({ sessionId, time: "20:00" })).rejects.toMatchObject({
    code: "session_cancelled",
  });

  expect((await manager.listCalls()).items).toMatchObject([
    { name: "Otto Berg", news: [expect.stringContaining("Wed 3 Mar")] },
  ]);
  await manager.finishCall({ clientId });
  expect((await manager.listCalls()).items).toEqual([]);
});

test("cancelling a session that is over returns its visits and tells nobody", async () => {
  const { manager, addSession, addClient } = await server.openStudio();
  const { id: sessionId } = await addSession();
  const client = await addClient("Clara Brandt");
  const type = await manager.createPassType({ name: "One visit", visits: 1, validDays: 30, price: 800 });
  const pass = await manager.sellPass({ clientId: client.clientId, typeId: type.id });
  const booking = await client.bookSession({ sessionId });
  await manager.updateBooking({ bookingId: booking.id, status: "attended" });

  await server.setNow("2027-03-04 09:00");
  await manager.updateSessions({ sessionId, status: "cancelled" });
  expect(await manager.getPass({ passId: pass.id })).toMatchObject({ visitsLeft: 1, status: "active" });
  expect(await noticesOf(client, "session_cancelled")).toEqual([]);
});

test("cancelling an empty session returns the visit that was kept from a late cancellation", async () => {
  const { manager, addSession, addClient } = await server.openStudio();
  const { id: sessionId } = await addSession();
  const client = await addClient("Clara Brandt");
  const type = await manager.createPassType({ name: "Two visits", visits: 2, validDays: 30, price: 1500 });
  const { id: passId } = await manager.sellPass({ clientId: client.clientId, typeId: type.id });
  const { id: bookingId } = await client.bookSession({ sessionId });
  await server.setNow("2027-03-03 15:00");
  await client.sayCannotCome({ bookingId });
  await manager.releasePlace({ bookingId, keepVisit: true });
  expect((await manager.getPass({ passId })).visitsLeft).toBe(1);

  await manager.updateSessions({ sessionId, status: "cancelled" });
  expect((await manager.getPass({ passId })).visitsLeft).toBe(2);
});

test("another service gives an appointment its price, and leaves a class's bookings at theirs", async () => {
  const studio = await server.openStudio();
  const { manager } = studio;
  const anna = await studio.addClient("Anna Adler");
  const terms = { kind: "appointment", durationMin: 60, capacity: 1 };
  const cut = await manager.createService({ ...terms, name: "Cut", price: 3000 });
  const colour = await manager.createService({ ...terms, name: "Colour", price: 8000 });
  const visit = await anna.bookAppointment({ serviceId: cut.id, date: "2027-03-02", time: "10:00" });
  const place = await anna.bookSession({ sessionId: (await studio.addSession()).id });

  for (const { sessionId } of [visit, place])
    await manager.updateSessions({ sessionId, serviceId: colour.id });
  expect((await anna.listMyBookings()).items).toMatchObject([{ price: 8000 }, { price: 800 }]);
});
