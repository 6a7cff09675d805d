import { plainAmount } from "@studiolo/contract/currency";
import type { SQL } from "drizzle-orm";
import { pagesOf } from "../db/snapshot";
import type { StudioContext } from "../db/studioContext";
import type { Cell } from "../platform/csv";

export function moneyCell({ studio }: StudioContext, amount: number): Cell {
  return { decimal: plainAmount(amount, studio.currency) };
}

/** The pages of a sheet. The query may use the values `studioId` and `today`. */
export async function* sheetPages<Row extends object>(
  { db, studio, today }: StudioContext,
  query: SQL,
  cellsOf: (row: Row) => Cell[],
): AsyncIterable<Cell[][]> {
  for await (const rows of pagesOf<Row>(db, query, { studioId: studio.id, today })) yield rows.map(cellsOf);
}
