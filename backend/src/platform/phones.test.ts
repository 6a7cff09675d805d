import { expect, test } from "vitest";
import { readPhone } from "./phones";

test.each([
  ["030 901820", "DE", "+4930901820"],
  ["0049 30 901820", "DE", "+4930901820"],
  ["+49 (0)30 / 901-820", "DE", "+4930901820"],
  ["(+49) 30 901820", "US", "+4930901820"],
  ["4915112345601", "DE", "+4915112345601"],
  ["8 (916) 123-45-67", "RU", "+79161234567"],
  ["(212) 555-0123", "US", "+12125550123"],
  ["call me", "DE", null],
  ["030 901820", undefined, null],
])("reads %j in %s as %s", (typed, country, expected) => {
  expect(readPhone(typed, country)).toBe(expected);
});
