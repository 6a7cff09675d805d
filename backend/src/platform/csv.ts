import type { CsvOptions } from "@studiolo/contract/exports/routes";
import Papa from "papaparse";
import type { Download } from "./http/handlers";

/** Strings are always kept as text. A decimal is written like "12.50". */
export type Cell = string | number | null | { decimal: string };

export interface Sheet {
  name: string;
  titles: string[];
  pages: Iterable<Cell[][]> | AsyncIterable<Cell[][]>;
}

const delimiters = { comma: ",", semicolon: ";" };
// Without it Excel reads the file in the system's old encoding.
const byteOrderMark = "\uFEFF";
// A text's own leading apostrophe gets a second one, so that importing can take exactly one away.
const runsAsFormula = /^[=+\-@\t\r']/;

function written(cell: Cell, { separator }: CsvOptions): string | number | null {
  if (typeof cell === "string") return runsAsFormula.test(cell) ? `'${cell}` : cell;
  if (cell === null || typeof cell === "number") return cell;
  return separator === "semicolon" ? cell.decimal.replace(".", ",") : cell.decimal;
}

export async function* csvChunks({ titles, pages }: Sheet, options: CsvOptions): AsyncIterable<string> {
  // Either separator is quoted, as Excel may split on the one that this file does not use.
  const format = {
    delimiter: delimiters[options.separator],
    quotes: (value: unknown) => /[,;\t]/.test(String(value)),
  };
  const lines = (rows: Cell[][]): string =>
    `${Papa.unparse(
      rows.map((row) => row.map((cell) => written(cell, options))),
      format,
    )}\r\n`;
  yield byteOrderMark + lines([titles]);
  for await (const page of pages) {
    if (page.length > 0) yield lines(page);
  }
}

export function csvDownload(sheet: Sheet, options: CsvOptions): Download {
  return { fileName: `${sheet.name}.csv`, body: csvChunks(sheet, options) };
}
