import { addDays, addMinutes, dayOf, timeOf, toInstant } from "@studiolo/contract/time";
import { expect, test } from "vitest";
import { clockDays, wallTimeOf } from "./ClockDay";
import { instantOf } from "./spans";

test.each([
  ["Europe/Berlin", "2027-03-28"],
  ["Europe/Berlin", "2027-10-31"],
  ["America/Santiago", "2027-04-04"],
  ["America/Santiago", "2027-09-05"],
  ["Australia/Lord_Howe", "2027-10-03"],
  ["Pacific/Auckland", "2027-09-26"],
  ["Asia/Kathmandu", "2027-03-28"],
])("in %s around %s, a time is the first minute at which the clock has reached it", (zone, date) => {
  const shownAt = (instant) => `${dayOf(instant, zone)} ${timeOf(instant, zone)}`;
  for (const day of clockDays({ from: addDays(date, -1), to: addDays(date, 1) }, zone)) {
    for (let wallMinute = 0; wallMinute < 1440; wallMinute += 15) {
      const time = wallTimeOf(wallMinute);
      const real = day.realMinute(wallMinute);
      const [instant, wanted] = [instantOf(real), `${day.date} ${time}`];
      expect(shownAt(addMinutes(instant, -1)) < wanted && wanted <= shownAt(instant), wanted).toBe(true);
      expect(wallTimeOf(day.wallMinute(real))).toBe(timeOf(instant, zone));
      if (shownAt(instant) === wanted) expect(instant).toBe(toInstant(day.date, time, zone));
    }
  }
});
