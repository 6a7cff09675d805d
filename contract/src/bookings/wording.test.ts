import { expect, test } from "vitest";
import { noticeChoice } from "./wording";

const start = "2027-03-03T18:00:00.000Z";

test.each([
  ["2027-03-01T08:00:00.000Z", [0, 2, 6, 12, 24], 2],
  ["2027-03-03T06:00:00.000Z", [0, 2, 6], 2],
  ["2027-03-03T17:00:00.000Z", [0], 0],
])("at %s a waitlist offers the notices %j", (now, hours, suggested) => {
  expect(noticeChoice(start, 12, now)).toMatchObject({
    options: hours.map((value) => ({ value })),
    suggested,
  });
});
