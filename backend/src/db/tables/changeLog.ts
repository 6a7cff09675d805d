import { changeAuthors, changeSubjects } from "@studiolo/contract/today/changes";
import { sql } from "drizzle-orm";
import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, sequence } from "../columns";
import { owningStudio } from "./studios";

/** Who changed what. It holds ids and no names, so it outlives a merged card or a deleted account. */
export const changeLog = pgTable(
  "change_log",
  {
    seq: sequence(),
    studioId: owningStudio(),
    at: instant().notNull(),
    by: text({ enum: changeAuthors }).notNull(),
    staffId: uuid(),
    about: text({ enum: changeSubjects }).notNull(),
    aboutId: uuid().notNull(),
    clientId: uuid(),
    /** In place of `clientId`, on a line that is the same for several cards. */
    clientIds: uuid().array(),
    summary: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.studioId, table.seq] }),
    index("change_log_by_subject").on(table.studioId, table.about, table.seq),
    index("change_log_by_client").on(table.clientId, table.seq),
    index("change_log_shared")
      .on(table.studioId, table.seq)
      .where(sql`client_ids is not null`),
  ],
);
