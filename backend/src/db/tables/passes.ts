import { orderStatuses } from "@studiolo/contract/orders/routes";
import { sql } from "drizzle-orm";
import { boolean, check, date, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import {
  idInStudio,
  instant,
  owedWhen,
  primaryId,
  sameStudioKey,
  sequence,
  studioIndex,
  unpacked,
} from "../columns";
import { clients } from "./clients";
import { owningStudio } from "./studios";

/** What a sale copies from the type. */
const withTerms = () => ({
  id: primaryId(),
  seq: sequence(),
  studioId: owningStudio(),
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
    ...withTerms(),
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
    ...withTerms(),
    id: idInStudio(),
    clientId: uuid().notNull(),
    /** Null for an imported pass. */
    typeId: uuid(),
    visitsLeft: integer(),
    soldOn: date().notNull(),
    startsOn: date().notNull(),
    expiresAt: date().notNull(),
    /** Closed days that the expiry has been moved for, by the closure or by a freeze. */
    closedDays: date().array().notNull().default([]),
    closureLineIds: uuid().array().notNull().default([]),
    /** Usable by every card of the account that holds `clientId`. */
    shared: boolean().notNull().default(false),
    paid: integer().notNull().default(0),
    waived: integer().notNull().default(0),
    refunded: boolean().notNull().default(false),
    owed: owedWhen(sql`not refunded`),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("passes_in_studio").on(table.id, table.studioId),
    sameStudioKey("passes_client", table, table.clientId, clients),
    sameStudioKey("passes_type", table, table.typeId, passTypes),
    index("passes_by_client").on(table.clientId).with(unpacked),
    // With the type, it also shows whether one has ever been sold.
    index("passes_by_expiry").on(table.studioId, table.expiresAt, table.typeId).with(unpacked),
    index("passes_last_visit")
      .on(table.studioId, table.expiresAt)
      .where(sql`visits_left = 1`),
    index("passes_limited")
      .on(table.studioId)
      .where(sql`service_ids <> '{}'`),
    index("passes_owed")
      .on(table.studioId, table.clientId)
      .where(sql`owed > 0`),
    check("passes_balance", sql`price >= 0 and visits_left >= 0 and paid >= 0 and waived >= 0`),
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
    studioIndex("pass_freezes", table, table.passId),
    index("pass_freezes_by_pass").on(table.passId),
    check("pass_freezes_order", sql`"from" <= "to"`),
  ],
);

/** An online purchase. It holds the terms that the client saw, whatever happens to the type meanwhile. */
export const orders = pgTable(
  "orders",
  {
    ...withTerms(),
    validDays: integer().notNull(),
    currency: text().notNull(),
    clientId: uuid().notNull(),
    typeId: uuid().notNull(),
    status: text({ enum: orderStatuses }).notNull(),
    receipt: text(),
    /** The provider's id of the charge, which can pay for one order only. */
    chargeId: text().unique("orders_one_per_charge"),
    passId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    sameStudioKey("orders_client", table, table.clientId, clients),
    sameStudioKey("orders_type", table, table.typeId, passTypes),
    sameStudioKey("orders_pass", table, table.passId, passes),
    studioIndex("orders", table, table.clientId),
    index("orders_by_client").on(table.clientId),
    index("orders_by_type").on(table.typeId),
    index("orders_by_pass").on(table.passId),
    index("orders_pending")
      .on(table.studioId)
      .where(sql`status = 'pending'`),
    index("orders_open")
      .on(table.createdAt)
      .where(sql`status = 'open'`),
    check("orders_paid", sql`(status = 'paid') = (pass_id is not null and charge_id is not null)`),
  ],
);
