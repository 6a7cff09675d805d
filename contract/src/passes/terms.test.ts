import { expect, test } from "vitest";
import { frozenDayCount, lastValidDay, suggestedRefund, thawedDayCount } from "./terms";

const june = { from: "2027-06-01", to: "2027-06-05" };
const pass = {
  visits: 8,
  visitsLeft: 5,
  visitsAhead: 0,
  price: 4800,
  paid: 4800,
  startsOn: "2027-05-12",
  expiresAt: "2027-06-10",
  freezes: [],
  closedDays: [],
};
const unlimited = {
  ...pass,
  visits: null,
  visitsLeft: null,
  price: 9000,
  paid: 9000,
  startsOn: "2027-03-01",
};

test("the start is day 1, also across a clock change", () => {
  expect(lastValidDay("2027-05-12", 30)).toBe("2027-06-10");
  expect(lastValidDay("2027-03-28", 1)).toBe("2027-03-28");
  expect(lastValidDay("2027-10-30", 3)).toBe("2027-11-01");
});

test("both ends of a freeze count, but not days that a closure gave back", () => {
  expect(frozenDayCount(june, [])).toBe(5);
  expect(frozenDayCount(june, ["2027-05-31", "2027-06-01", "2027-06-05"])).toBe(3);
});

test.each([
  ["2027-05-20", 5],
  ["2027-06-03", 3],
  ["2027-06-05", 1],
  ["2027-06-09", 0],
])("coming back on %s thaws %i days", (backOn, days) => {
  expect(thawedDayCount(june, backOn, [])).toBe(days);
});

test.each([
  ["3 of 8 visits used", {}, 3000],
  ["2 visits taken ahead and none used", { visitsLeft: 6, visitsAhead: 2 }, 4800],
  ["a part payment", { paid: 2000 }, 200],
  ["less paid than used", { paid: 1000 }, 0],
  ["visits added as a gift", { visitsLeft: 10 }, 4800],
  ["10 of 30 unlimited days used", { visits: null, visitsLeft: null }, 3200],
  ["an expired unlimited pass", { visits: null, visitsLeft: null, expiresAt: "2027-05-15" }, 0],
  ["an imported empty pass", { visits: 0, visitsLeft: 0, price: 0, paid: 0 }, 0],
])("the suggested refund with %s", (_case, changes, amount) => {
  expect(suggestedRefund({ ...pass, ...changes }, "2027-05-22")).toBe(amount);
});

test.each(["2027-03-21", "2027-04-15", "2027-05-20"])(
  "on %s, frozen days are neither used nor left",
  (today) => {
    const freezes = [{ from: "2027-03-21", to: "2027-05-19" }];
    expect(suggestedRefund({ ...unlimited, expiresAt: "2027-05-29", freezes }, today)).toBe(3000);
  },
);

test("nor are closed days, and one that is also frozen is left out once", () => {
  const paused = {
    ...unlimited,
    expiresAt: "2027-04-05",
    closedDays: ["2027-03-11", "2027-03-12", "2027-03-13"],
    freezes: [{ from: "2027-03-12", to: "2027-03-16" }],
  };
  expect(suggestedRefund(paused, "2027-03-11")).toBe(6000);
  expect(suggestedRefund(paused, "2027-03-17")).toBe(6000);
});
