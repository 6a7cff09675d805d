import { toInstant } from "@studiolo/contract/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { clockText, planDays } from "./planDays";
import { hoursAround, timelineEntries } from "./timelineEntries";
import { weekBands } from "./weekBands";

const zone = "Europe/Berlin";
// The clocks go forward on this day.
const date = "2027-03-28";
const session = (time, more = {}) => ({
  id: time,
  trainerId: "ida",
  date,
  start: toInstant(date, time, zone),
  durationMin: 60,
  status: "scheduled",
  ...more,
});
const freeTime = {
  items: [
    { trainerId: "ida", date, free: [{ from: "10:00", to: "11:30" }] },
    { trainerId: "tomas", date, free: [{ from: "10:00", to: "14:00" }] },
  ],
  closedDays: [],
  timeOff: [],
};
const plan = (sources) =>
  planDays([date], { sessions: [], now: "2027-03-01T08:00:00.000Z", zone, ...sources });
const slotsOf = ([{ free }]) =>
  free.map(({ from, to, trainerId }) => `${clockText(from)}-${clockText(to)} ${trainerId}`);

test("free slots are cut at full hours, leave out what is drawn or past, and name someone who is free", () => {
  const sessions = [session("11:30"), session("13:00", { status: "cancelled" })];
  expect(slotsOf(plan({ sessions, freeTime, now: toInstant(date, "10:05", zone) }))).toEqual([
    "10:15-11:00 ida",
    "11:00-11:30 ida",
    "12:30-13:00 tomas",
    "13:00-14:00 tomas",
  ]);
  expect(slotsOf(plan({ sessions, freeTime, trainerId: "tomas" }))).toHaveLength(4);
});

test("sessions are drawn without the free time", () => {
  expect(plan({ sessions: [session("11:30")] })).toMatchObject([
    { sessions: [{ from: 690, to: 750 }], free: [] },
  ]);
});

test("however crowded a day is, every session can be reached in both views, through few tiles", () => {
  const timings = fc.array(fc.tuple(fc.integer({ min: 180, max: 1439 }), fc.integer({ min: 5, max: 240 })), {
    maxLength: 150,
    size: "max",
  });
  const reachable = (entries) =>
    new Set(entries.flatMap((entry) => entry.sessions ?? [entry]).map((entry) => entry.session.id)).size;
  fc.assert(
    fc.property(timings, (drawn) => {
      const sorted = drawn.sort(([one], [other]) => one - other);
      const plans = plan({
        sessions: sorted.map(([minute, durationMin], id) => session(clockText(minute), { id, durationMin })),
      });
      const stacked = weekBands(plans).flatMap(({ cells }) => cells[0]);
      expect(reachable(stacked)).toBe(drawn.length);
      expect(stacked.length).toBeLessThanOrEqual(3 * 24);
      expect(reachable(timelineEntries(plans[0], hoursAround(plans), 2))).toBe(drawn.length);
    }),
    { seed: 2027, numRuns: 40 },
  );
});
