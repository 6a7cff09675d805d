import { setImmediate as letOthersRun } from "node:timers/promises";
import type {
  ImportChoices,
  ImportPreview,
  ListedPerson,
  RowProblem,
} from "@studiolo/contract/imports/routes";
import type { StudioRow } from "../db/tables/studios";
import { CellProblem, quoted } from "./CellProblem";
import { GatheredPeople } from "./GatheredPeople";
import { layOutList, valuesReader } from "./layOutList";
import { hasWholeNames } from "./matchColumns";
import { cleanCell } from "./readCells";
import { dateOrderOf, isAmbiguousDate } from "./readDate";
import { hasPass, readRow } from "./readRow";
import type { SheetRow } from "./sheetRow";
import { mayBeTotal } from "./summaryRows";

/** What a list says, before it is held against the studio's cards. */
export interface ListReading extends Pick<ImportPreview, "columns" | "questions"> {
  people: ListedPerson[];
  problems: RowProblem[];
  currency: string;
}

const rowsBetweenPauses = 50;
const tooManyCells =
  "This row has more cells than there are titles. A separator may have split one of its values.";

/** Visits every row, and lists those that raise a problem. */
async function tryRows<Row extends { row: number }>(
  rows: Row[],
  visit: (row: Row) => void,
): Promise<RowProblem[]> {
  const problems: RowProblem[] = [];
  for (const [index, row] of rows.entries()) {
    if (index % rowsBetweenPauses === 0) await letOthersRun();
    try {
      visit(row);
    } catch (problem) {
      if (!(problem instanceof CellProblem)) throw problem;
      problems.push({ row: row.row, message: problem.message });
    }
  }
  return problems;
}

export const byRow = (one: { row: number }, other: { row: number }): number => one.row - other.row;

export async function readList(
  rows: SheetRow[],
  choices: ImportChoices,
  { country, currency }: Pick<StudioRow, "country" | "currency">,
): Promise<ListReading> {
  const { columns, knowsTitles, body } = layOutList(rows, choices);
  const valuesOf = valuesReader(columns);
  const questions = new Set<ImportPreview["questions"][number]>(knowsTitles ? [] : ["hasTitles"]);

  const dateColumns = columns.flatMap(({ field }, index) => (field === "expires" ? [index] : []));
  const dates = [...new Set(dateColumns.flatMap((index) => body.map(({ cells }) => cells[index])))].map(
    cleanCell,
  );
  const shownOrder = dateOrderOf(dates);
  if (!shownOrder && dates.some(isAmbiguousDate)) questions.add("dateOrder");
  const rules = { country, currency, expiry: choices.expiry, dateOrder: choices.dateOrder ?? shownOrder };

  const people = new GatheredPeople(hasWholeNames(columns.map(({ field }) => field)));
  // These wait until all their namesakes are known.
  const bareNames: ListedPerson[] = [];
  const unread = await tryRows(body, ({ row, cells }) => {
    const values = valuesOf(cells);
    if (hasPass(values) && !values.expires) questions.add("expiry");
    if (cells.length > columns.length) throw new CellProblem(tooManyCells);
    if (!cells.some(cleanCell)) return;
    const person = readRow(row, values, rules);
    if (person.phone || person.email || values.cardNumber) people.add(person, values.cardNumber);
    else bareNames.push(person);
  });
  const unplaced = await tryRows(bareNames, (person) => {
    if (mayBeTotal(person.name)) {
      throw new CellProblem(
        `${quoted(person.name)} looks like a total. If it is a name, add a phone or e-mail.`,
      );
    }
    people.add(person, "");
  });
  const problems = [...unread, ...unplaced].sort(byRow);
  return { columns, questions: [...questions], people: people.all.sort(byRow), problems, currency };
}
