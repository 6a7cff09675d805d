import type { ImportChoices } from "@studiolo/contract/imports/routes";
import { addDays, type Day } from "@studiolo/contract/time";
import { day } from "@studiolo/contract/values";
import { searchKey } from "../db/searchKey";
import { CellProblem, quoted } from "./CellProblem";

type DateOrder = ImportChoices["dateOrder"];

const spreadsheetDayZero = "1899-12-30";
// With its seconds and zone, but no further date.
const timeOfDay = /[T,\s]+\d{1,2}:\d\d(:\d\d([.,]\d+)?)?(\D*[+-]\d\d?(:?\d\d)?)?\D*$/i;
// Either may follow a weekday.
const yearFirst = /^(?:\p{L}+[., ]+)?(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})\.?$|^(\d{4})(\d\d)(\d\d)$/u;
const yearLast = /^(?:\p{L}+[., ]+)?(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d\d)(?!\d)/u;

/** How the months begin in English, German, French, Spanish and Russian, folded to ASCII. */
const monthNames = [
  /\b(jan|ene|yanv)/,
  /\bfe[bv]/,
  /\b(mar(?!di|tes)|mrz)/,
  /\ba[pvb]r/,
  /\bma[yi]/,
  /\b(jun|juin|iyun)/,
  /\b(jul|juil|iyul)/,
  /\b(aug|aou|ago|avg)/,
  /\bse[pn]/,
  /\bo[ck]t/,
  /\bno[vy]/,
  /\b(de[czk]|dic)/,
];

/** The order that a date shows by itself, because one of its numbers cannot be a month. */
function orderShownBy(value: string): DateOrder {
  const [, first, , second] = yearLast.exec(value) ?? [];
  if (Number(first) > 12) return "dayFirst";
  return Number(second) > 12 ? "monthFirst" : undefined;
}

export function isAmbiguousDate(value: string): boolean {
  const [, first, , second] = yearLast.exec(value) ?? [];
  return first !== undefined && Number(first) !== Number(second) && !orderShownBy(value);
}

/** The order of a whole column, if its dates agree on one. Dates with points put the day first everywhere. */
export function dateOrderOf(values: string[]): DateOrder {
  const [order, conflicting] = new Set(values.flatMap((value) => orderShownBy(value) ?? []));
  if (order) return conflicting ? undefined : order;
  return values.filter(isAmbiguousDate).every((value) => yearLast.exec(value)?.[2] === ".")
    ? "dayFirst"
    : undefined;
}

/** "Mar" is also short for Tuesday in French and Spanish, so it is March only where no other month is named. */
function monthsNamedIn(value: string): string[] {
  const words = searchKey(value).replace(/\d/g, " ");
  const named = monthNames.flatMap((name, index) => (name.test(words) ? String(index + 1) : []));
  return named.length > 1 ? named.filter((month) => month !== "3") : named;
}

function severalDates(value: string): CellProblem {
  return new CellProblem(`${quoted(value)} holds more than one date. Leave only the expiry date.`);
}

/** Year, month and day, as written. */
function partsOf(value: string, columnOrder: DateOrder): (string | undefined)[] {
  const inOrder = yearFirst.exec(value);
  if (inOrder) return inOrder.slice(1).filter(Boolean);

  const numbers = value.match(/\d+/g) ?? [];
  if (numbers.length > 3) throw severalDates(value);
  const [, first, , second, year] = yearLast.exec(value) ?? [];
  if (year) {
    if (isAmbiguousDate(value) && !columnOrder) {
      throw new CellProblem(
        `The file does not show whether the day or the month comes first in ${quoted(value)}.`,
      );
    }
    return (orderShownBy(value) ?? columnOrder) === "monthFirst"
      ? [year, first, second]
      : [year, second, first];
  }

  const [month, otherMonth] = monthsNamedIn(value);
  const [one, other, leftover] = numbers;
  // In "1 to 30 June", 30 is no year.
  const endsInMonth = other && monthsNamedIn(value.slice(value.lastIndexOf(other))).length > 0;
  if (month && (leftover || otherMonth || endsInMonth)) throw severalDates(value);
  return one?.length === 4 ? [one, month, other] : [other, month, one];
}

export function readDate(cell: string, columnOrder: DateOrder): Day {
  const value = cell.slice(0, 100).replace(timeOfDay, "");
  const isDayCount = /^\d{5}([.,]\d+)?$/.test(value);
  const [year = "", month = "", date = ""] = isDayCount
    ? addDays(spreadsheetDayZero, parseInt(value)).split("-")
    : partsOf(value, columnOrder);
  const { data } = day.safeParse(
    `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, "0")}-${date.padStart(2, "0")}`,
  );
  if (!data)
    throw new CellProblem(`${quoted(cell)} is not a date between 2000 and 2099. Write it like 2027-06-30.`);
  return data;
}
