import { expect, test } from "vitest";
import {
  annaHoldsTheOnlyPlace,
  freePlacesIn,
  noticesOf,
  upcomingOf,
} from "../../../test/support/bookingScene";
import { openSocket } from "../../../test/support/openSocket";
import { testServer } from "../../../test/support/testServer";
import { closeExpiredEntries } from "./closeExpiredEntries";

const server = testServer();
const entriesOf = async (person) => (await person.listMyWaitlist()).items;

test("a cancellation confirms the first in line, and the next hears that they have moved up", async () => {
  const { studio, anna, ben, sessionId, bookingId } = await annaHoldsTheOnlyPlace(server);
  const carla = await studio.addClient("Carla Conti");
  expect(await ben.joinWaitlist({ sessionId })).toMatchObject({
    position: 1,
    noticeHours: 2,
    expiresAt: "2027-03-03T16:00:00.000Z",
  });
  expect((await carla.joinWaitlist({ sessionId })).position).toBe(2);
  const [bens, carlas] = await Promise.all([openSocket(ben), openSocket(carla)]);

  await anna.updateBooking({ bookingId, status: "cancelled" });
  expect(await upcomingOf(ben)).toMatchObject([{ sessionId, status: "confirmed" }]);
  expect(await noticesOf(ben, "waitlist_promoted")).toHaveLength(1);
  expect(await entriesOf(ben)).toEqual([]);
  expect(await entriesOf(carla)).toMatchObject([{ position: 1 }]);
  await expect.poll(() => bens.events.map(({ type }) => type)).toContain("waitlist.promoted");
  await expect
    .poll(() => carlas.events)
    .toContainEqual({ type: "studio.changed", topics: ["bookings"], studioId: studio.id });
});

test("B needs 12 hours, C is booked 18:30 to 19:30 and D has no pass: cancelling at 15:00 confirms D", async () => {
  const { studio, manager, ben, sessionId, bookingId } = await annaHoldsTheOnlyPlace(server);
  const [carla, dora, trainer] = await Promise.all([
    studio.addClient("Carla Conti"),
    studio.addClient("Dora Dahl"),
    studio.addStaff("Tomas Novak"),
  ]);
  await ben.joinWaitlist({ sessionId, noticeHours: 12 });
  await carla.joinWaitlist({ sessionId });
  await dora.joinWaitlist({ sessionId });
  await carla.bookSession({
    sessionId: (await studio.addSession({ trainerId: trainer.staffId, time: "18:30" })).id,
  });

  await server.setNow("2027-03-03 15:00");
  await manager.updateBooking({ bookingId, status: "cancelled" });
  expect(await upcomingOf(dora)).toMatchObject([{ sessionId, status: "confirmed" }]);
  expect(await entriesOf(carla)).toEqual([]);
  expect(await noticesOf(ben, "waitlist_closed")).toMatchObject([
    { body: expect.stringContaining("enough notice") },
  ]);
  expect(await noticesOf(carla, "waitlist_closed")).toMatchObject([
    { body: expect.stringContaining("another booking") },
  ]);
});

test("an archived card is skipped, and a booking that only touches the session is no obstacle", async () => {
  const { studio, manager, ben, sessionId, bookingId } = await annaHoldsTheOnlyPlace(server);
  const { clientId } = await manager.joinWaitlist({ sessionId, newClient: { name: "Gerd Gone" } });
  await ben.joinWaitlist({ sessionId });
  await ben.bookSession({ sessionId: (await studio.addSession({ time: "18:00" })).id });
  await manager.updateClient({ clientId, archived: true });

  await manager.updateBooking({ bookingId, status: "cancelled" });
  expect((await upcomingOf(ben))[1]).toMatchObject({ sessionId, status: "confirmed" });
});

test("capacity 2 becomes 4 with three waiting: two are confirmed, the third is first, a newcomer sees 0", async () => {
  const { manager, ben, session, sessionId, studio } = await annaHoldsTheOnlyPlace(server, { capacity: 2 });
  await manager.bookSession({ sessionId, newClient: { name: "Second" } });
  const waiting = [await studio.addClient("Carla Conti"), await studio.addClient("Dora Dahl")];
  for (const person of [...waiting, ben]) await person.joinWaitlist({ sessionId });

  await manager.updateSessions({ sessionId, scope: "one", capacity: 4 });
  for (const person of waiting) expect(await upcomingOf(person)).toMatchObject([{ status: "confirmed" }]);
  expect(await entriesOf(ben)).toMatchObject([{ position: 1 }]);
  expect(await freePlacesIn(await studio.addClient("Nina Neu"), session)).toBe(0);
});

test("of places that come free together, a card gets those that do not overlap", async () => {
  const { studio, anna, ben, sessionId } = await annaHoldsTheOnlyPlace(server);
  const [carla, trainer] = [await studio.addClient("Carla Conti"), await studio.addStaff("Tomas Novak")];
  const overlapping = await studio.addSession({ capacity: 1, time: "19:30", trainerId: trainer.staffId });
  const touching = await studio.addSession({ capacity: 1, time: "20:00" });
  for (const { id } of [overlapping, touching]) await anna.bookSession({ sessionId: id });
  for (const id of [sessionId, overlapping.id, touching.id]) {
    for (const person of [ben, carla]) await person.joinWaitlist({ sessionId: id });
  }

  await anna.deleteAccount();
  expect(await upcomingOf(ben)).toMatchObject([{ sessionId }, { sessionId: touching.id }]);
  expect(await noticesOf(ben, "waitlist_closed")).toMatchObject([
    { body: expect.stringContaining("another booking") },
  ]);
  expect(await upcomingOf(carla)).toMatchObject([{ sessionId: overlapping.id }]);
  expect(await entriesOf(carla)).toMatchObject([{ position: 1 }, { position: 1 }]);
});

test("the usual notice is cancelHours where that is under 2", async () => {
  const { manager, ben, sessionId } = await annaHoldsTheOnlyPlace(server);
  await manager.updateStudio({ cancelHours: 1 });
  expect((await ben.joinWaitlist({ sessionId })).noticeHours).toBe(1);
});

test("joining again after the notice time makes an entry that lasts until the start", async () => {
  const { manager, ben, sessionId, bookingId } = await annaHoldsTheOnlyPlace(server);
  await ben.joinWaitlist({ sessionId });
  await server.setNow("2027-03-03 18:00");
  expect(await entriesOf(ben)).toEqual([]);
  expect(await ben.joinWaitlist({ sessionId })).toMatchObject({
    position: 1,
    expiresAt: "2027-03-03T18:00:00.000Z",
  });

  await server.setNow("2027-03-03 18:59");
  await manager.updateBooking({ bookingId, status: "cancelled" });
  expect(await upcomingOf(ben)).toMatchObject([{ status: "confirmed" }]);
});

test("an entry that expires with no place coming free is closed, and its client is told once", async () => {
  const { ben, sessionId } = await annaHoldsTheOnlyPlace(server);
  await ben.joinWaitlist({ sessionId });
  const toldAt = async (time) => {
    await server.setNow(time);
    await closeExpiredEntries.run(server.runtime);
    return (await noticesOf(ben, "waitlist_closed")).length;
  };
  expect(await toldAt("2027-03-03 16:59")).toBe(0);
  expect(await toldAt("2027-03-03 17:00")).toBe(1);
  expect(await toldAt("2027-03-03 17:05")).toBe(1);
});

test("one cannot wait twice, while booked, or where a place is free; leaving gives up the turn", async () => {
  const { anna, ben, sessionId, bookingId } = await annaHoldsTheOnlyPlace(server);
  const { id: entryId } = await ben.joinWaitlist({ sessionId });
  await expect(ben.joinWaitlist({ sessionId })).rejects.toMatchObject({ code: "already_waiting" });
  await expect(anna.joinWaitlist({ sessionId })).rejects.toMatchObject({ code: "already_booked" });
  await expect(anna.leaveWaitlist({ entryId })).rejects.toMatchObject({ status: 404 });

  await ben.leaveWaitlist({ entryId });
  await anna.updateBooking({ bookingId, status: "cancelled" });
  await expect(ben.joinWaitlist({ sessionId })).rejects.toMatchObject({ code: "session_has_places" });
});

test("a manager who is promoted in their own studio hears of it once", async () => {
  const { manager, anna, sessionId, bookingId } = await annaHoldsTheOnlyPlace(server);
  await manager.with({ as: "client" }).joinWaitlist({ sessionId });
  const { events } = await openSocket(manager);
  await anna.updateBooking({ bookingId, status: "cancelled" });
  await anna.sendChatMessage({ text: "Sorry" });

  await expect.poll(() => events.map(({ type }) => type)).toContain("message.new");
  expect(events.filter(({ type }) => type === "waitlist.promoted")).toHaveLength(1);
});
