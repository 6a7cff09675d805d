import type { ImportBatch } from "@studiolo/contract/imports/routes";
import type { List } from "@studiolo/contract/values";
import { and, desc, eq, isNotNull } from "drizzle-orm";
import type { StudioContext } from "../db/studioContext";
import { imports } from "../db/tables/imports";

const shownImports = 20;

export async function listImports({ db, studio }: StudioContext): Promise<List<ImportBatch>> {
  const rows = await db
    .select({ id: imports.id, fileName: imports.fileName, at: imports.createdAt, totals: imports.totals })
    .from(imports)
    .where(and(eq(imports.studioId, studio.id), isNotNull(imports.totals)))
    .orderBy(desc(imports.seq))
    .limit(shownImports);
  return { items: rows.flatMap(({ totals, ...row }) => (totals ? [{ ...row, totals }] : [])) };
}
