import type { ImportChoices, ImportTotals } from "@studiolo/contract/imports/routes";
import { index, json, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, sameStudioKey, sequence } from "../columns";
import { owningStudio } from "./studios";

export const imports = pgTable(
  "imports",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    fileName: text().notNull(),
    choices: json().$type<ImportChoices>().notNull(),
    /** The file's cells and what was read from them, as JSON. Both are cleared a day after the upload or the commit. */
    cells: text(),
    reading: text(),
    createdAt: instant().notNull(),
    /** Set by the commit. */
    totals: json().$type<ImportTotals>(),
  },
  (table) => [
    unique("imports_in_studio").on(table.id, table.studioId),
    index("imports_by_studio").on(table.studioId, table.seq),
  ],
);

/** What an import made. The fingerprint is its state back then, so a second run and an undo can tell. */
export const importedItems = pgTable(
  "imported_items",
  {
    /** A card, a pass or an opening balance. It may since have been merged away. */
    itemId: uuid().primaryKey(),
    studioId: uuid().notNull(),
    importId: uuid().notNull(),
    fingerprint: text().notNull(),
  },
  (table) => [
    sameStudioKey("imported_items_import", table, table.importId, imports).onDelete("cascade"),
    index("imported_items_by_import").on(table.importId),
  ],
);
