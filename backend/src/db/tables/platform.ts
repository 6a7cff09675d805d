import { bigint, index, integer, json, pgTable, primaryKey, text, uuid, varchar } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { users } from "./accounts";

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    route: text().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    answer: json().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.route, table.key] }),
    index("idempotency_age").on(table.at),
  ],
);

/** The shape that rate-limiter-flexible expects. A migration makes it unlogged, so counting waits for no disk. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
