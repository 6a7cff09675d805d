import type { ImportField } from "@studiolo/contract/imports/routes";
import { fieldOfTitle, isRoleTitle } from "./knownTitles";
import { leadingRows, type SheetRow } from "./sheetRow";

type Matching = (ImportField | null)[];

interface Titles extends SheetRow {
  knownCount: number;
}

function isNameTitle(title: string): boolean {
  const field = fieldOfTitle(title);
  return field === "firstName" || field === "lastName" || (field === "name" && !isRoleTitle(title));
}

const widthOf = ({ cells }: SheetRow): number => cells.findLastIndex((cell) => cell.trim() !== "") + 1;

/** "Abo" or "Student" can be a value too, so below a row that is as wide, titles must be beyond doubt. */
function mayBeTitles(row: SheetRow, index: number, rows: SheetRow[]): boolean {
  if (rows.slice(0, index).every((above) => widthOf(above) < widthOf(row))) return true;
  const fields = row.cells.map(fieldOfTitle);
  return row.cells.some(isNameTitle) || fields.every(Boolean) || new Set(fields.filter(Boolean)).size > 2;
}

/** Of the leading rows, the one with the most titles that we know. A report's heading may stand above it. */
export function findTitles(rows: SheetRow[]): Titles | undefined {
  const candidates = rows
    .slice(0, leadingRows)
    .filter(mayBeTitles)
    .filter(({ cells }) => !cells.some((cell) => fieldByLook(cell) !== null))
    .map((row) => ({ ...row, knownCount: row.cells.filter(fieldOfTitle).length }));
  const [best] = candidates.sort((one, other) => other.knownCount - one.knownCount);
  return best?.knownCount ? best : undefined;
}

export function hasWholeNames(fields: Matching): boolean {
  return fields.includes("name") || (fields.includes("firstName") && fields.includes("lastName"));
}

export function matchByTitles(titles: string[]): Matching {
  const known = titles.map(fieldOfTitle);
  const namingRole = hasWholeNames(titles.filter(isNameTitle).map(fieldOfTitle)) ? -1 : known.indexOf("name");
  const fields = known.map((field, column) =>
    field === "name" && column !== namingRole && isRoleTitle(titles[column] ?? "") ? null : field,
  );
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
