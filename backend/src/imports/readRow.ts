import type { ImportChoices, ImportField, ListedPass, ListedPerson } from "@studiolo/contract/imports/routes";
import { CellProblem } from "./CellProblem";
import { readDebt, readEmailCell, readName, readNote, readPhoneCell, readVisits } from "./readCells";
import { readDate } from "./readDate";
import { nameKey } from "./samePerson";

/** A row's cleaned text for each field; empty where it has none. */
export type RowValues = Record<ImportField, string>;

interface RowRules extends Pick<ImportChoices, "dateOrder" | "expiry"> {
  country: string;
  currency: string;
}

export function hasPass({ pass, visitsLeft }: RowValues): boolean {
  return pass !== "" || !/^0?$/.test(visitsLeft);
}

function readPass({ pass, visitsLeft, expires }: RowValues, rules: RowRules): ListedPass {
  const expiresAt = expires ? readDate(expires, rules.dateOrder) : rules.expiry;
  if (!expiresAt) throw new CellProblem("The pass has no expiry date.");
  return { name: readName(pass || "Pass", "pass name"), visitsLeft: readVisits(visitsLeft), expiresAt };
}

function holdsWordsOf(name: string, part: string): boolean {
  const words = nameKey(name).split(" ");
  return nameKey(part)
    .split(" ")
    .every((word) => words.includes(word));
}

/** Beside only a first or only a last name, "Name" is the other half, unless it holds that one too. */
function wholeName({ name, firstName, middleName, lastName }: RowValues): string {
  const loneHalf = firstName && lastName ? "" : firstName || lastName;
  if (name && (!loneHalf || holdsWordsOf(name, loneHalf))) return name;
  return `${firstName || name} ${middleName} ${lastName || name}`.trim();
}

/** Throws a `CellProblem` for the first value that cannot be read for certain. */
export function readRow(row: number, values: RowValues, rules: RowRules): ListedPerson {
  return {
    row,
    name: readName(wholeName(values)),
    phone: readPhoneCell(values.phone, rules.country),
    email: readEmailCell(values.email),
    note: readNote(values.note),
    passes: hasPass(values) ? [readPass(values, rules)] : [],
    debt: readDebt(values.debt, rules.currency),
  };
}
