import { expect, test } from "vitest";
import { annaHoldsTheOnlyPlace, noticesOf, upcomingOf } from "../../../test/support/bookingScene";
import { testServer } from "../../../test/support/testServer";

const server = testServer();
const fourDays = { repeat: { rule: "daily", until: "2027-03-06" } };
const datesOf = async (person) => (await upcomingOf(person)).map(({ session }) => session.date);

test("Tuesdays 7 September to 21 December, with 2 November closed, give 15 bookings and one notice", async () => {
  const studio = await server.openStudio();
  const anna = await studio.addClient("Anna Adler");
  const first = await studio.addSession({
    date: "2027-09-07",
    repeat: { rule: "weekdays", weekdays: [2], until: "2027-12-21" },
  });
  await studio.manager.closeStudio({ from: "2027-11-02", to: "2027-11-02", extendPasses: false });

  expect((await anna.enrol({ sessionId: first.id })).items).toHaveLength(15);
  expect(await datesOf(anna)).not.toContain("2027-11-02");
  const told = [{ body: "Anna Adler: Yoga, 15 classes, 7 Sep – 21 Dec 2027" }];
  expect((await anna.listNotices()).items).toMatchObject(told);
  expect((await studio.manager.listNotices()).items).toMatchObject(told);
});

test("each trainer hears of their own dates, and a manager who teaches of all in one notice", async () => {
  const { manager, addClient, addStaff, addSessions } = await server.openStudio();
  const [tomas, uma] = [await addStaff("Tomas Novak"), await addStaff("Uma Ude")];
  const anna = await addClient("Anna Adler");
  const [first, second, , last] = await addSessions({ ...fourDays, trainerId: tomas.staffId });
  await manager.updateSessions({ sessionId: second.id, scope: "following", trainerId: uma.staffId });
  await manager.updateSessions({ sessionId: last.id, trainerId: manager.staffId });

  await anna.enrol({ sessionId: first.id });
  await anna.leaveSeries({ sessionId: first.id });
  const told = (dates, { id }) => [{ body: `Anna Adler: Yoga, ${dates} 2027`, subject: { id } }];
  for (const kind of ["new_booking", "client_cancelled"]) {
    expect(await noticesOf(manager, kind)).toMatchObject(told("4 classes, 3 Mar – 6 Mar", first));
    expect(await noticesOf(tomas, kind)).toMatchObject(told("1 class, 3 Mar", first));
    expect(await noticesOf(uma, kind)).toMatchObject(told("2 classes, 4 Mar – 5 Mar", second));
  }
  expect((await anna.listNotices()).items).toHaveLength(1);
});

test("the preview says which dates are full or booked, and enrolling books exactly the others", async () => {
  const { manager, ben, sessionId } = await annaHoldsTheOnlyPlace(server, fourDays);
  const forBen = { sessionId, clientId: ben.clientId };
  const dates = (await ben.previewEnrolment({ sessionId })).items;
  await ben.bookSession({ sessionId: dates[2].sessionId });
  expect((await manager.previewEnrolment(forBen)).items.map(({ state }) => state)).toEqual([
    "full",
    "open",
    "booked",
    "open",
  ]);

  expect((await manager.enrol(forBen)).items).toMatchObject([
    { sessionId: dates[1].sessionId, status: "confirmed" },
    { sessionId: dates[3].sessionId, status: "confirmed" },
  ]);
  await expect(manager.enrol(forBen)).rejects.toMatchObject({ code: "nothing_to_enrol" });
});

test("a client's enrolment leaves out what has started, and a single session is no series", async () => {
  const { studio, ben, sessionId } = await annaHoldsTheOnlyPlace(server, fourDays);
  const single = await studio.addSession({ date: "2027-03-10" });
  await expect(ben.enrol({ sessionId: single.id })).rejects.toMatchObject({ code: "not_a_series" });
  await server.setNow("2027-03-04 19:00");
  expect((await ben.enrol({ sessionId })).items).toMatchObject([
    { status: "pending" },
    { status: "pending" },
  ]);
  expect(await datesOf(ben)).toEqual(["2027-03-05", "2027-03-06"]);
});

test("leaving from a date frees the later places for the waitlist, but not one past the client's deadline", async () => {
  const { manager, anna, ben, sessionId } = await annaHoldsTheOnlyPlace(server, fourDays);
  const lastId = (await anna.enrol({ sessionId })).items.at(-1).sessionId;
  await ben.joinWaitlist({ sessionId: lastId });
  expect(await anna.leaveSeries({ sessionId: lastId })).toEqual({ cancelled: 1, kept: 0 });
  expect(await datesOf(ben)).toEqual(["2027-03-06"]);

  await anna.joinWaitlist({ sessionId: lastId });
  await server.setNow("2027-03-03 12:00");
  expect(await anna.leaveSeries({ sessionId })).toEqual({ cancelled: 2, kept: 1 });
  expect(await datesOf(anna)).toEqual(["2027-03-03"]);
  expect((await anna.listMyWaitlist()).items).toEqual([]);
  expect(await noticesOf(manager, "client_cancelled")).toHaveLength(2);
  expect(await manager.leaveSeries({ sessionId, clientId: anna.clientId })).toEqual({
    cancelled: 1,
    kept: 0,
  });
});
