import { expect, test } from "vitest";
import { timeOf, toInstant } from "../time";
import { repeatDays } from "./repeatDays";

const zone = "Europe/Berlin";
const starts = (first, time, repeat) =>
  repeatDays(first, repeat).days.map((day) => toInstant(day, time, zone));

test("until is inclusive", () => {
  expect(repeatDays("2027-03-03", { rule: "daily", until: "2027-03-09" }).days).toHaveLength(7);
});

test("repeats keep the local time across a clock change", () => {
  expect(starts("2027-03-22", "18:00", { rule: "weekdays", weekdays: [1], until: "2027-03-29" })).toEqual([
    "2027-03-22T17:00:00.000Z",
    "2027-03-29T16:00:00.000Z",
  ]);
});

test("a skipped time moves on that day only, and a repeated one happens once", () => {
  const spring = starts("2027-03-27", "02:30", { rule: "daily", until: "2027-03-29" });
  expect(spring.map((start) => timeOf(start, zone))).toEqual(["02:30", "03:30", "02:30"]);
  expect(starts("2027-10-31", "02:30", { rule: "daily", until: "2027-10-31" })).toEqual([
    "2027-10-31T00:30:00.000Z",
  ]);
});

test("monthly repeats keep their day or take a short month's last", () => {
  expect(repeatDays("2027-01-31", { rule: "monthly", until: "2027-05-31" }).days).toEqual([
    "2027-01-31",
    "2027-02-28",
    "2027-03-31",
    "2027-04-30",
    "2027-05-31",
  ]);
});

test("a series stops at 200 and says so", () => {
  const { days, capped } = repeatDays("2027-01-11", { rule: "daily", until: "2027-12-31" });
  expect([days.length, days.at(-1), capped]).toEqual([200, "2027-07-29", true]);
  expect(repeatDays("2027-01-11", { rule: "daily", until: "2027-07-29" }).capped).toBe(false);
});
