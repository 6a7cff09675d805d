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
    index("card_debts_largest").on(table.studioId, table.amount.desc().nullsFirst(), table.clientId),
  ],
);
