import { randomUUID } from "node:crypto";
import type { ImportPreview } from "@studiolo/contract/imports/routes";
import { limits } from "@studiolo/contract/limits";
import { Refusal } from "@studiolo/contract/Refusal";
import { isNull } from "drizzle-orm";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { imports } from "../db/tables/imports";
import type { Upload } from "./findUpload";
import { planImport } from "./planImport";
import { readList } from "./readList";

interface PreparedPreview {
  preview: ImportPreview;
  stored: { cells: string; reading: string };
}

/** Reads the rows and holds them against the studio's cards, without locking the studio. */
export async function preparePreview(
  context: StudioContext,
  { id = randomUUID(), fileName, rows, choices = {} }: Pick<Upload, "fileName" | "rows"> & Partial<Upload>,
): Promise<PreparedPreview> {
  const reading = await readList(rows, choices, context.studio);
  const { people, problems, totals } = await planImport(context, reading);
  const { columns, questions } = reading;
  const clients = people
    .slice(0, limits.pageRows)
    .map(({ cardId, ...person }) => ({ ...person, isNew: !cardId }));
  return {
    preview: {
      id,
      fileName,
      columns,
      choices,
      questions,
      totals,
      clients,
      problems: problems.slice(0, limits.pageRows),
    },
    stored: { cells: JSON.stringify(rows), reading: JSON.stringify(reading) },
  };
}

export async function savePreview(
  tx: StudioTx,
  { preview, stored }: PreparedPreview,
): Promise<ImportPreview> {
  const { id, fileName, choices } = preview;
  const saved = await tx.db
    .insert(imports)
    .values({ id, studioId: tx.studio.id, fileName, choices, createdAt: tx.now, ...stored })
    .onConflictDoUpdate({
      target: imports.id,
      set: { choices, reading: stored.reading },
      setWhere: isNull(imports.totals),
    })
    .returning({ id: imports.id });
  if (saved.length === 0) throw new Refusal("import_already_done");
  return preview;
}
