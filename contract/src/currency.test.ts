import fc from "fast-check";
import { expect, test } from "vitest";
import { moneyText, plainAmount, readAmount } from "./currency";

test.each([
  ["19.99", "EUR", 1999],
  ["12,50", "EUR", 1250],
  ["12.5", "EUR", 1250],
  [" 12 ", "EUR", 1200],
  ["1.234,56", "EUR", 123456],
  ["1 234,56", "EUR", 123456],
  ["1,234.56", "EUR", 123456],
  ["8,500", "JPY", 8500],
  ["1.250", "KWD", 1250],
  ["12,5,0", "EUR", null],
  ["12 50", "EUR", null],
  ["1.234", "EUR", null],
  ["85.5", "JPY", null],
  ["-5", "EUR", null],
  ["1e3", "EUR", null],
  [".", "EUR", null],
  ["", "EUR", null],
])("reads %j in %s as %s", (typed, currency, expected) => {
  expect(readAmount(typed, currency)).toBe(expected);
});

test("shows amounts in the currency's own decimals", () => {
  expect(moneyText(1999, "EUR")).toBe("€19.99");
  expect(moneyText(8500, "JPY")).toBe("¥8,500");
});

test("reads back every amount that it writes", () => {
  const roundTrip = fc.property(fc.nat(2e9), fc.constantFrom("EUR", "JPY", "KWD"), (amount, currency) => {
    expect(readAmount(plainAmount(amount, currency), currency)).toBe(amount);
  });
  fc.assert(roundTrip, { seed: 1 });
});
