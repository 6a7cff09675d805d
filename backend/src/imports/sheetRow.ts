import { limits } from "@studiolo/contract/limits";
import { Refusal } from "@studiolo/contract/Refusal";

/** A row that is not empty, with its number as a spreadsheet shows it. */
export interface SheetRow {
  row: number;
  cells: string[];
}

/** How far down the titles may stand. */
export const leadingRows = 25;

export function checkSheetSize(rowCount: number, columnCount: number): void {
  if (rowCount > limits.importRows + leadingRows) throw new Refusal("import_too_many_rows");
  if (columnCount > limits.importColumns) throw new Refusal("import_too_wide");
}
