import { sql } from "drizzle-orm";
import { bigint, index, pgTable, uuid } from "drizzle-orm/pg-core";
import { owningStudio } from "./studios";

/** The cards that owe, with the sum of their `owed`. Kept by triggers (the migration `sum_card_debts`) alone. */
export const cardDebts = pgTable(
  "card_debts",
  {
    clientId: uuid().primaryKey(),
    studioId: owningStudio(),
    amount: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    // With `amount` itself in it, totals would use this index too, and visit a page for each row.
    index("card_debts_largest").on(table.studioId, sql`(-amount)`, table.clientId),
    index("card_debts_by_studio").on(table.studioId),
  ],
);
