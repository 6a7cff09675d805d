import { sql } from "drizzle-orm";
import { boolean, check, date, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, sameStudioKey, sequence } from "../columns";
import { clients } from "./clients";
import { owningStudio } from "./studios";

/** What a sale copies from the type to the pass. */
const terms = () => ({
  name: text().notNull(),
  /** Null means unlimited. */
  visits: integer(),
  price: integer().notNull(),
  /** Empty means every service. */
  serviceIds: uuid().array().notNull().default([]),
});

export const passTypes = pgTable(
  "pass_types",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    ...terms(),
    validDays: integer().notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    unique("pass_types_in_studio").on(table.id, table.studioId),
    index("pass_types_studio").on(table.studioId),
    check("pass_types_terms", sql`price >= 0 and visits >= 1 and valid_days >= 1`),
  ],
);

export const passes = pgTable(
  "passes",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    clientId: uuid().notNull(),
    /** Null for an imported pass. */
    typeId: uuid(),
    ...terms(),
    visitsLeft: integer(),
    startsOn: date().notNull(),
    expiresAt: date().notNull(),
    /** Usable by every card of the account that holds `clientId`. */
    shared: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("passes_in_studio").on(table.id, table.studioId),
    sameStudioKey("passes_client", table, table.clientId, clients),
    sameStudioKey("passes_type", table, table.typeId, passTypes),
    index("passes_by_client").on(table.clientId),
    index("passes_by_expiry").on(table.studioId, table.expiresAt),
    check("passes_balance", sql`price >= 0 and visits_left >= 0`),
    check("passes_unlimited", sql`(visits is null) = (visits_left is null)`),
  ],
);

export const passFreezes = pgTable(
  "pass_freezes",
  {
    id: primaryId(),
    studioId: owningStudio(),
    passId: uuid().notNull(),
    from: date().notNull(),
    to: date().notNull(),
  },
  (table) => [
    sameStudioKey("pass_freezes_pass", table, table.passId, passes).onDelete("cascade"),
    index("pass_freezes_by_pass").on(table.passId),
    check("pass_freezes_order", sql`"from" <= "to"`),
  ],
);
