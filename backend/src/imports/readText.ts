import { Refusal } from "@studiolo/contract/Refusal";
import Papa from "papaparse";
import { findTitles } from "./matchColumns";
import { checkSheetSize, type SheetRow } from "./sheetRow";

const separators = ["\t", ";", ",", "|"];
const openingLength = 20_000;
// No spreadsheet saves more, empty ones included.
const mostLines = 2 ** 20;

/** The separator under which the most titles are known, or else the one that splits the most rows. */
function separatorOf(text: string): string {
  const ranked = separators.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, openingLength), {
      delimiter,
      skipEmptyLines: "greedy",
    });
    const titles = findTitles(data.map((cells, row) => ({ row, cells })));
    return {
      delimiter,
      knownTitles: titles?.knownCount ?? 0,
      splitRows: titles ? titles.cells.length : data.filter((cells) => cells.length > 1).length,
    };
  });
  ranked.sort((one, other) => other.knownTitles - one.knownTitles || other.splitRows - one.splitRows);
  return ranked[0]?.delimiter ?? ",";
}

/** The rows of a CSV or TSV file, or of cells pasted from a spreadsheet. */
export function readText(text: string): SheetRow[] {
  if (text.includes("\0")) throw new Refusal("import_unreadable");
  const lines = text.replace(/\r\n?/g, "\n");
  const rows: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(lines, {
    delimiter: separatorOf(lines),
    newline: "\n",
    // The fast mode splits the whole file before the first row can be counted.
    fastMode: false,
    step({ data: cells, errors }) {
      if (++row > mostLines) throw new Refusal("import_too_many_rows");
      if (errors.length > 0) throw new Refusal("import_open_quote", { row });
      const width = cells.findLastIndex((cell) => cell.trim() !== "") + 1;
      checkSheetSize(rows.length, width);
      if (width > 0) rows.push({ row, cells: cells.slice(0, width) });
    },
  });
  return rows;
}
