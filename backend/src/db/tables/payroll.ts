import { payEntryKinds, rateTypes } from "@studiolo/contract/payroll/shapes";
import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  date,
  index,
  integer,
  json,
  numeric,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, primaryId, sameStudioKey, sequence, studioIndex } from "../columns";
import { owningStudio, staff } from "./studios";

const ofStaffMember = () => ({ studioId: owningStudio(), staffId: uuid().notNull() });

export const payRates = pgTable(
  "pay_rates",
  {
    id: primaryId(),
    ...ofStaffMember(),
    rateType: text({ enum: rateTypes }).notNull(),
    /** Whole minor units, or a percentage. */
    rate: numeric({ precision: 12, scale: 2, mode: "number" }).notNull(),
    from: date().notNull(),
  },
  (table) => [
    sameStudioKey("pay_rates_staff", table, table.staffId, staff),
    unique("pay_rates_one_a_day").on(table.staffId, table.from),
    studioIndex("pay_rates", table, table.staffId),
    check("pay_rates_range", sql`rate >= 0 and (rate_type <> 'percent' or rate <= 100)`),
  ],
);

/** Desk hours, bonuses and deductions. */
export const payEntries = pgTable(
  "pay_entries",
  {
    id: primaryId(),
    seq: sequence(),
    ...ofStaffMember(),
    kind: text({ enum: payEntryKinds }).notNull(),
    date: date().notNull(),
    minutes: integer().notNull().default(0),
    amount: integer().notNull().default(0),
    reason: text().notNull().default(""),
  },
  (table) => [
    sameStudioKey("pay_entries_staff", table, table.staffId, staff),
    studioIndex("pay_entries", table, table.staffId),
    index("pay_entries_by_staff").on(table.staffId, table.date),
    index("pay_entries_adjustments")
      .on(table.staffId)
      .where(sql`kind <> 'desk'`),
    check("pay_entries_range", sql`minutes >= 0 and amount >= 0`),
  ],
);

export const payouts = pgTable(
  "payouts",
  {
    id: primaryId(),
    seq: sequence(),
    ...ofStaffMember(),
    month: text().notNull(),
    amount: integer().notNull(),
    at: instant().notNull(),
    undoneAt: instant(),
  },
  (table) => [
    sameStudioKey("payouts_staff", table, table.staffId, staff),
    studioIndex("payouts", table, table.staffId),
    index("payouts_by_staff").on(table.staffId, table.month),
    check("payouts_amount", sql`amount > 0`),
  ],
);

/**
 * What paid months earned, kept only so that a balance need not count a person's whole history again.
 * Triggers in a custom migration drop a row when anything that it was counted from changes.
 */
export const knownEarnings = pgTable(
  "known_earnings",
  {
    ...ofStaffMember(),
    month: text().notNull(),
    earned: bigint({ mode: "number" }).notNull(),
    /** The days that it was counted from. */
    work: json().notNull(),
  },
  (table) => [
    primaryKey({ name: "known_earnings_month", columns: [table.staffId, table.month] }),
    studioIndex("known_earnings", table, table.staffId),
    sameStudioKey("known_earnings_staff", table, table.staffId, staff),
  ],
);
