import type { StudioContext } from "../db/studioContext";
import type { Sheet } from "../platform/csv";
import { findUpload } from "./findUpload";
import { planImport } from "./planImport";
import { cleanCell } from "./readCells";

/** The rows as they came, each with its reason, so that they can be mended and imported in turn. */
export async function problemRows(context: StudioContext, importId: string): Promise<Sheet> {
  const { rows, reading } = await findUpload(context, importId);
  const { problems } = await planImport(context, reading);
  const cellsByRow = new Map(rows.map(({ row, cells }) => [row, cells]));
  return {
    name: "rows-to-mend",
    titles: ["Row", "Problem", ...reading.columns.map(({ title }) => title)],
    pages: [
      problems.map(({ row, message }) => [row, message, ...(cellsByRow.get(row) ?? []).map(cleanCell)]),
    ],
  };
}
