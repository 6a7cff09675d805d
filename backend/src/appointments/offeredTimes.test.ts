import { addDays, addMinutes, dayOf, timeOf, toInstant, weekdayOf } from "@studiolo/contract/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { testServer } from "../../../test/support/testServer";

const server = testServer();

const clock = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);
const tens = (min, max) => fc.integer({ min: min / 10, max: max / 10 }).map((ten) => ten * 10);
const stretch = (earliest, latest) =>
  fc.tuple(tens(earliest, latest), tens(10, 40)).map(([from, length]) => ({ from, to: from + length }));

/** In minutes of the wall clock. It all lies in the small hours, when clocks change. */
const nightShift = fc.record({
  hours: fc.record({ from: tens(0, 60), to: tens(240, 300) }),
  pause: stretch(60, 200),
  away: stretch(0, 280),
  sessionAt: tens(-40, 310),
  service: fc.record({
    durationMin: tens(10, 50),
    cleanupMin: tens(0, 20),
    stepMin: fc.constantFrom(10, 20, 30),
  }),
});

/** The rule read minute by minute, with moment for the clock. */
function expectedTimes(zone, date, { hours, pause, away, service }, sessionStart) {
  const exists = (minute) => timeOf(toInstant(date, clock(minute), zone), zone) === clock(minute);
  const reached = (minute) => (exists(minute) ? toInstant(date, clock(minute), zone) : reached(minute + 1));
  const taken = [
    [reached(pause.from), reached(pause.to)],
    [reached(away.from), reached(away.to)],
    [sessionStart, addMinutes(sessionStart, 30 + service.cleanupMin)],
  ];
  const times = [];
  for (let minute = hours.from; minute < hours.to; minute += service.stepMin) {
    const start = reached(minute);
    const needed = Array.from({ length: service.durationMin + service.cleanupMin }, (_, offset) =>
      addMinutes(start, offset),
    );
    const isClear = needed.every((at) => taken.every(([from, to]) => at < from || at >= to));
    const endsInTime = addMinutes(start, service.durationMin) <= reached(hours.to);
    if (exists(minute) && isClear && endsInTime) times.push(clock(minute));
  }
  return times;
}

async function setUp({ manager, addSession, timeZone }, date, shift) {
  const range = ({ from, to }) => ({ from: clock(from), to: clock(to) });
  const service = await manager.createService({
    name: "Night care",
    kind: "appointment",
    capacity: 1,
    price: 0,
    ...shift.service,
  });
  const master = { name: "Ida Berg", email: `${service.id}@example.com`, role: "trainer" };
  const { id: staffId } = await manager.inviteStaff(master);
  const day = { weekday: weekdayOf(date), ...range(shift.hours), breaks: [range(shift.pause)] };
  await manager.setWorkingHours({ staffId, week: [day] });

  const wish = { serviceId: service.id, trainerId: staffId, date };
  const at = addMinutes(toInstant(addDays(date, -1), "23:00", timeZone), 60 + shift.sessionAt);
  const when = { date: dayOf(at, timeZone), time: timeOf(at, timeZone) };
  const session = await addSession({ ...wish, ...when, durationMin: 30 });
  const { from: fromTime, to: toTime } = range(shift.away);
  await manager.addTimeOff({ staffId, from: date, to: date, fromTime, toTime });
  return { wish, sessionStart: session.start };
}

async function bookableTimes(manager, wish) {
  const times = [];
  for (let minute = 0; minute <= 300; minute += 10) {
    const answer = await manager
      .bookAppointment({ ...wish, time: clock(minute) })
      .catch((refusal) => refusal);
    if (answer.code === "time_not_free") continue;
    times.push(clock(minute));
    await manager.updateBooking({ bookingId: answer.id, status: "cancelled" });
  }
  return times;
}

test.each([
  ["an ordinary day", "Europe/Berlin", "2027-03-03", 1],
  ["the day that skips an hour", "Europe/Berlin", "2027-03-28", 2],
  ["the day that repeats an hour", "Europe/Berlin", "2027-10-31", 3],
  ["a day that has no midnight", "America/Santiago", "2027-09-05", 4],
  ["a day that repeats half an hour", "Australia/Lord_Howe", "2027-04-04", 5],
])("on %s, every offered time can be booked and no other", async (_day, timeZone, date, seed) => {
  const studio = await server.openStudio({ timeZone });
  const property = fc.asyncProperty(nightShift, async (shift) => {
    const { wish, sessionStart } = await setUp(studio, date, shift);
    const { items } = await studio.manager.listSlots({ ...wish, from: date, to: date });
    const offered = items.flatMap(({ times }) => times);
    expect(offered).toEqual(expectedTimes(timeZone, date, shift, sessionStart));
    expect(await bookableTimes(studio.manager, wish)).toEqual(offered);
  });
  await fc.assert(property, { seed, numRuns: 4, unbiased: true, endOnFailure: true });
});
