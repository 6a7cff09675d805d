import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, sequence } from "../columns";
import { owningStudio } from "./studios";

/** Who changed what. It holds ids and no names, so it outlives a merged card or a deleted account. */
export const changeLog = pgTable(
  "change_log",
  {
    seq: sequence().primaryKey(),
    studioId: owningStudio(),
    at: instant().notNull(),
    by: text({ enum: ["staff", "client", "system"] }).notNull(),
    staffId: uuid(),
    about: text({ enum: ["booking", "pass", "payment", "session", "client", "payroll"] }).notNull(),
    aboutId: uuid().notNull(),
    clientId: uuid(),
    summary: text().notNull(),
  },
  (table) => [
    index("change_log_by_studio").on(table.studioId, table.seq),
    index("change_log_by_client").on(table.clientId, table.seq),
  ],
);
