import moment from "moment-timezone";
import { expect, test } from "vitest";
import { toInstant } from "./time";

const everyHalfHour = Array.from({ length: 49 }, (_, half) => {
  return `${String(Math.floor(half / 2)).padStart(2, "0")}:${half % 2 === 0 ? "00" : "30"}`;
});

test.each([
  ["Europe/Berlin", "2027-03-28"],
  ["Europe/Berlin", "2027-10-31"],
  ["America/Santiago", "2027-09-05"],
  ["America/Santiago", "2027-04-03"],
  ["Australia/Lord_Howe", "2027-10-03"],
  ["Asia/Kathmandu", "2027-01-01"],
])("each wall time in %s on %s is the instant that moment gives", (zone, day) => {
  for (const time of everyHalfHour) {
    expect(toInstant(day, time, zone)).toBe(moment.tz(`${day}T${time}`, zone).toISOString());
  }
});
