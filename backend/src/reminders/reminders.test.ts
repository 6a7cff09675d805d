import { cancelDeadline } from "@studiolo/contract/bookings/deadlines";
import { addMinutes, minutesBetween, toInstant } from "@studiolo/contract/time";
import { momentText } from "@studiolo/contract/wording";
import fc from "fast-check";
import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";
import { isDaytime, longestLeadHours, reminderTime } from "./reminderTime";
import { remindOfBookings } from "./remindOfBookings";
import { warnOfEndingPasses } from "./warnOfEndingPasses";

const server = testServer();
const zone = "Europe/Berlin";

/** Runs the job twice at once, as two processes might, and gives the person's notices of that kind. */
async function toldAt(time, job, person, kind) {
  await server.setNow(time);
  await Promise.all([job.run(server.runtime), job.run(server.runtime)]);
  return (await person.listNotices()).items.filter((notice) => notice.kind === kind).map(({ body }) => body);
}
const remindersAt = (time, person) => toldAt(time, remindOfBookings, person, "reminder");
const warningsAt = (time, person) => toldAt(time, warnOfEndingPasses, person, "pass_ending");

async function bookedClient() {
  const studio = await server.openStudio();
  const [client, session] = [await studio.addClient("Clara Brandt"), await studio.addSession()];
  return { studio, client, session, booking: await client.bookSession({ sessionId: session.id }) };
}

test.each([
  ["19:00", 12, "Tue 2 Mar, 20:00"],
  ["09:00", 12, "Tue 2 Mar, 18:00"],
  ["12:00", 12, "Tue 2 Mar, 20:00"],
  ["19:00", 0, "Wed 3 Mar, 16:00"],
  ["19:00", 48, "Mon 1 Mar, 16:00"],
])("3 March at %s with %i hours to cancel is reminded of on %s", (time, cancelHours, expected) => {
  expect(momentText(reminderTime(toInstant("2027-03-03", time, zone), cancelHours, zone), zone)).toBe(
    expected,
  );
});

test("a reminder comes by day, at least 3 hours before the deadline and within the job's search", () => {
  const aroundClockChanges = fc.constantFrom("2027-03-27T00:00:00.000Z", "2027-10-30T00:00:00.000Z");
  fc.assert(
    fc.property(aroundClockChanges, fc.nat(4000), fc.nat(48), (from, minutes, cancelHours) => {
      const start = addMinutes(from, minutes);
      const dueAt = reminderTime(start, cancelHours, zone);
      const leadHours = minutesBetween(dueAt, cancelDeadline(start, cancelHours)) / 60;
      return isDaytime(dueAt, zone) && leadHours >= 3 && leadHours <= longestLeadHours;
    }),
    { seed: 6, numRuns: 500 },
  );
});

test("a client is reminded once, with the deadline, and someone who books later is not", async () => {
  const { studio, client, session } = await bookedClient();
  expect(await remindersAt("2027-03-02 19:59", client)).toEqual([]);
  const reminder = "Clara Brandt: Yoga, Wed 3 Mar, 19:00. Can't come? Cancel before Wed 3 Mar, 07:00.";
  expect(await remindersAt("2027-03-02 20:00", client)).toEqual([reminder]);

  const latecomer = await studio.addClient("Ben Falk");
  await latecomer.bookSession({ sessionId: session.id });
  expect(await remindersAt("2027-03-02 20:05", client)).toEqual([reminder]);
  expect(await remindersAt("2027-03-02 20:05", latecomer)).toEqual([]);
});

test("there is no reminder of a cancelled booking or session, nor after the deadline", async () => {
  const [left, calledOff] = [await bookedClient(), await bookedClient()];
  await left.client.updateBooking({ bookingId: left.booking.id, status: "cancelled" });
  await calledOff.studio.manager.updateSessions({
    sessionId: calledOff.session.id,
    scope: "one",
    status: "cancelled",
  });
  expect(await remindersAt("2027-03-02 20:00", left.client)).toEqual([]);
  expect(await remindersAt("2027-03-02 20:00", calledOff.client)).toEqual([]);

  await server.setNow("2027-03-01 09:00");
  expect(await remindersAt("2027-03-03 07:00", (await bookedClient()).client)).toEqual([]);
});

test("the reminder moves with its session, also once it has been sent", async () => {
  const { studio, client, session } = await bookedClient();
  const moveTo = (date) => studio.manager.updateSessions({ sessionId: session.id, scope: "one", date });
  await moveTo("2027-03-05");
  expect(await remindersAt("2027-03-02 20:00", client)).toEqual([]);
  expect(await remindersAt("2027-03-04 20:00", client)).toEqual([
    expect.stringContaining("Fri 5 Mar, 19:00"),
  ]);
  await moveTo("2027-03-08");
  expect((await remindersAt("2027-03-07 20:00", client))[0]).toContain("Mon 8 Mar, 19:00");
});

test("a corrected zone repeats no reminder, also where the session once had its new instant", async () => {
  const [plain, moved] = [await bookedClient(), await bookedClient()];
  expect(await remindersAt("2027-03-02 21:30", plain.client)).toHaveLength(1);
  await moved.studio.manager.updateSessions({ sessionId: moved.session.id, scope: "one", time: "18:00" });
  expect(await remindersAt("2027-03-02 21:35", moved.client)).toHaveLength(2);

  for (const { studio } of [plain, moved]) await studio.manager.updateStudio({ timeZone: "Europe/London" });
  expect(await remindersAt("2027-03-02 21:40", plain.client)).toHaveLength(1);
  expect(await remindersAt("2027-03-02 21:40", moved.client)).toHaveLength(2);
});

test("a pass in its last week or on its last visit is announced once, by day, unless the next is bought", async () => {
  const { studio, client, booking } = await bookedClient();
  const { manager } = studio;
  const [idle, renewed] = [await studio.addClient("Ben Falk"), await studio.addClient("Ida Berg")];
  const { id: typeId } = await manager.createPassType({ name: "Duo", visits: 2, validDays: 30, price: 1500 });
  for (const { clientId } of [client, idle, renewed]) await manager.sellPass({ clientId, typeId });
  await manager.sellPass({ clientId: renewed.clientId, typeId, startsOn: "2027-03-31" });
  await manager.updateBooking({ bookingId: booking.id, status: "attended" });

  const lastVisit = ["Clara Brandt: “Duo” has 1 visit left and ends on Tue 30 Mar."];
  expect(await warningsAt("2027-03-01 09:00", client)).toEqual(lastVisit);
  expect(await warningsAt("2027-03-22 12:00", idle)).toEqual([]);
  expect(await warningsAt("2027-03-23 03:00", idle)).toEqual([]);
  expect(await warningsAt("2027-03-23 08:40", idle)).toEqual([expect.stringContaining("2 visits left")]);
  expect(await warningsAt("2027-03-24 08:40", client)).toEqual(lastVisit);
  expect(await warningsAt("2027-03-24 08:40", renewed)).toEqual([]);
});
