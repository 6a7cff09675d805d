import { cardNumberTitle, listTitles } from "@studiolo/contract/imports/listTitles";
import { importFields, type ImportChoices, type ImportPreview } from "@studiolo/contract/imports/routes";
import { limits } from "@studiolo/contract/limits";
import { Refusal } from "@studiolo/contract/Refusal";
import { isMobileTitle } from "./knownTitles";
import { findTitles, matchByContent, matchByTitles } from "./matchColumns";
import { cleanCell } from "./readCells";
import type { RowValues } from "./readRow";
import { leadingRows, type SheetRow } from "./sheetRow";
import { isSummary } from "./summaryRows";

type Column = ImportPreview["columns"][number];

interface ListLayout {
  columns: Column[];
  knowsTitles: boolean;
  /** The rows of people: no heading, titles, totals or closing remarks. */
  body: SheetRow[];
}

const sampleLength = 80;
// A Japanese keyboard types these in full-width digits.
const figures = new Set(["phone", "visitsLeft", "expires", "debt"]);

export function layOutList(rows: SheetRow[], choices: ImportChoices): ListLayout {
  const known = findTitles(rows);
  const titles = known ?? (choices.hasTitles ? rows[0] : undefined);
  // Our own export has no totals, so a card that is called "Total" comes back too.
  const isOurExport = titles?.cells.join() === [...listTitles, cardNumberTitle].join();
  const titleLine = titles?.cells.join();
  const body = rows.filter(
    (row) =>
      row.row > (titles?.row ?? 0) && row.cells.join() !== titleLine && (isOurExport || !isSummary(row)),
  );
  if (body.length === 0) throw new Refusal("import_empty");
  if (body.length > limits.importRows) throw new Refusal("import_too_many_rows");

  const width = titles?.cells.length ?? body.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const fields = choices.fields ?? (known ? matchByTitles(known.cells) : matchByContent(body, width));
  const columns = Array.from({ length: width }, (_, index): Column => {
    const samples = body.slice(0, leadingRows).map(({ cells }) => cleanCell(cells[index]));
    return {
      title: cleanCell(titles?.cells[index]).slice(0, sampleLength) || `Column ${index + 1}`,
      sample: samples.find(Boolean)?.slice(0, sampleLength) ?? "",
      field: fields[index] ?? null,
    };
  });
  return { columns, knowsTitles: known !== undefined, body };
}

const joiners: Partial<RowValues> = { note: "\n", lastName: " " };

/** Of several columns for one field, notes and surnames are joined; otherwise the first filled one counts, a mobile first. */
export function valuesReader(columns: Column[]): (cells: string[]) => RowValues {
  const blank = Object.fromEntries(importFields.map((field) => [field, ""])) as RowValues;
  const used = columns
    .flatMap(({ field, title }, index) =>
      field ? [{ field, index, rank: isMobileTitle(title) ? 0 : 1 }] : [],
    )
    .sort((one, other) => one.rank - other.rank);
  return (cells) => {
    const values = { ...blank };
    for (const { field, index } of used) {
      const value = cleanCell(figures.has(field) ? cells[index]?.normalize("NFKC") : cells[index]);
      const joiner = joiners[field];
      if (!values[field]) values[field] = value;
      else if (joiner && value && value !== values[field]) values[field] += joiner + value;
    }
    return values;
  };
}
