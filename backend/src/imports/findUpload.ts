import { found } from "@studiolo/contract/Refusal";
import { and, eq, type SQL } from "drizzle-orm";
import type { StudioContext } from "../db/studioContext";
import { imports } from "../db/tables/imports";
import type { ListReading } from "./readList";
import type { SheetRow } from "./sheetRow";

export function isImport({ studio }: StudioContext, importId: string): SQL | undefined {
  return and(eq(imports.id, importId), eq(imports.studioId, studio.id));
}

export interface Upload extends Pick<typeof imports.$inferSelect, "id" | "fileName" | "choices"> {
  rows: SheetRow[];
  reading: ListReading;
}

/** A list as it was last read. It is gone a day after its upload. */
export async function findUpload(context: StudioContext, importId: string): Promise<Upload> {
  const [stored] = await context.db.select().from(imports).where(isImport(context, importId));
  const { id, fileName, choices, cells, reading } = found(stored, "upload");
  return {
    id,
    fileName,
    choices,
    rows: JSON.parse(found(cells, "upload")),
    reading: JSON.parse(found(reading, "upload")),
  };
}
