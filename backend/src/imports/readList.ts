import { setImmediate as letOthersRun } from "node:timers/promises";
import type {
  ImportChoices,
  ImportPreview,
  ListedPerson,
  RowProblem,
} from "@studiolo/contract/imports/routes";
import type { StudioRow } from "../db/tables/studios";
import { CellProblem } from "./CellProblem";
import { GatheredPeople } from "./GatheredPeople";
import { layOutList, valuesReader } from "./layOutList";
import { cleanCell } from "./readCells";
import { dateOrderOf, isAmbiguousDate } from "./readDate";
import { hasPass, readRow } from "./readRow";
import type { SheetRow } from "./sheetRow";

/** What a list says, before it is held against the studio's cards. */
export interface ListReading extends Pick<ImportPreview, "columns" | "questions"> {
  people: ListedPerson[];
  problems: RowProblem[];
  currency: string;
}

const rowsBetweenPauses = 50;
const tooManyCells =
  "This row has more cells than there are titles. A separator may have split one of its values.";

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

  const people = new GatheredPeople();
  const problems: RowProblem[] = [];
  for (const [index, { row, cells }] of body.entries()) {
    if (index % rowsBetweenPauses === 0) await letOthersRun();
    const values = valuesOf(cells);
    if (hasPass(values) && !values.expires) questions.add("expiry");
    try {
      if (cells.length > columns.length) throw new CellProblem(tooManyCells);
      if (cells.some(cleanCell)) people.add(readRow(row, values, rules), values.cardNumber);
    } catch (problem) {
      if (!(problem instanceof CellProblem)) throw problem;
      problems.push({ row, message: problem.message });
    }
  }
  return { columns, questions: [...questions], people: people.all, problems, currency };
}
