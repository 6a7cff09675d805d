import type { ImportField } from "@studiolo/contract/imports/routes";
import { fieldOfTitle } from "./knownTitles";
import { leadingRows, type SheetRow } from "./sheetRow";

type Matching = (ImportField | null)[];

interface Titles extends SheetRow {
  knownCount: number;
}

/** Of the leading rows, the one with the most titles that we know. A report's heading may stand above it. */
export function findTitles(rows: SheetRow[]): Titles | undefined {
  const candidates = rows
    .slice(0, leadingRows)
    .filter(({ cells }) => !cells.some((cell) => fieldByLook(cell) !== null))
    .map((row) => ({ ...row, knownCount: row.cells.filter(fieldOfTitle).length }));
  const [best] = candidates.sort((one, other) => other.knownCount - one.knownCount);
  return best?.knownCount ? best : undefined;
}

export function matchByTitles(titles: string[]): Matching {
  const fields = titles.map(fieldOfTitle);
  // Beside "Vorname", "Name" is the surname.
  const nameIsSurname = titles.some((title) => /vorname/i.test(title)) && !fields.includes("lastName");
  return fields.map((field) => (field === "name" && nameIsSurname ? "lastName" : field));
}

function fieldByLook(cell: string): ImportField | null {
  const value = cell.trim();
  if (/^[^\s@]+@[^\s@]+$/.test(value)) return "email";
  return /^['+(\d][\d\s()/+-]{8,24}$/.test(value) && !/^\d{4}-\d\d-\d\d$|^\d\d\/\d\d\/\d{4}$/.test(value)
    ? "phone"
    : null;
}

/** For a list without titles. Numbers and dates could mean anything, so those are left to the manager. */
export function matchByContent(rows: SheetRow[], width: number): Matching {
  const fields: Matching = Array.from({ length: width }, (_, column) => {
    const looks = rows.slice(0, leadingRows).map(({ cells }) => fieldByLook(cells[column] ?? ""));
    return looks.find((field) => field !== null) ?? null;
  });
  const nameColumn = fields.findIndex(
    (field, column) => !field && /\p{L}/u.test(rows.at(-1)?.cells[column] ?? ""),
  );
  return fields.map((field, column) => (column === nameColumn ? "name" : field));
}
