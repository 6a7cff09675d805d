import type { CopySize } from "@studiolo/contract/photos/copies";
import { boolean, customType, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, sequence } from "../columns";
import { owningStudio } from "./studios";

const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const photos = pgTable(
  "photos",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    width: integer().notNull(),
    height: integer().notNull(),
    chosenAsCover: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index("photos_by_studio").on(table.studioId, table.chosenAsCover, table.seq)],
);

export const photoCopies = pgTable(
  "photo_copies",
  {
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: "cascade" }),
    size: text().$type<CopySize>().notNull(),
    jpeg: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.photoId, table.size] })],
);
