import { paymentMethods } from "@studiolo/contract/money/shapes";
import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type ExtraConfigColumn,
  type IndexBuilder,
} from "drizzle-orm/pg-core";
import { instant, owedWhen, primaryId, sameStudioKey, sequence, studioIndex } from "../columns";
import { bookings } from "./bookings";
import { clients } from "./clients";
import { passes } from "./passes";
import { owningStudio, staff } from "./studios";

function indexWhereSet(name: string, column: ExtraConfigColumn): IndexBuilder {
  return index(name)
    .on(column)
    .where(sql`${column} is not null`);
}

/** What a client already owed when the studio's records were imported. */
export const openingBalances = pgTable(
  "opening_balances",
  {
    id: primaryId(),
    studioId: owningStudio(),
    clientId: uuid().notNull(),
    price: integer().notNull(),
    paid: integer().notNull().default(0),
    waived: integer().notNull().default(0),
    owed: owedWhen(sql`true`),
    date: date().notNull(),
  },
  (table) => [
    unique("opening_balances_in_studio").on(table.id, table.studioId),
    sameStudioKey("opening_balances_client", table, table.clientId, clients),
    studioIndex("opening_balances", table, table.clientId),
    index("opening_balances_by_client").on(table.clientId),
    index("opening_balances_owed")
      .on(table.studioId, table.clientId)
      .where(sql`owed > 0`),
    check("opening_balances_amounts", sql`price >= 0 and paid >= 0 and waived >= 0`),
  ],
);

/** Never edited: a mistake is voided, and a refund is a linked negative entry. */
export const payments = pgTable(
  "payments",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    clientId: uuid().notNull(),
    amount: integer().notNull(),
    method: text({ enum: paymentMethods }).notNull(),
    /** What it was for when it was taken, as a receipt would say. */
    purpose: text().notNull(),
    /** What staff named. On a refund, `passId` is set only where the refund ended that pass. */
    bookingId: uuid(),
    passId: uuid(),
    refundOfId: uuid(),
    reason: text(),
    takenById: uuid(),
    at: instant().notNull(),
    /** The day of `at` in the studio's zone. */
    date: date().notNull(),
    voidedAt: instant(),
    voidedById: uuid(),
    voidReason: text(),
  },
  (table) => [
    unique("payments_in_studio").on(table.id, table.studioId),
    sameStudioKey("payments_client", table, table.clientId, clients),
    sameStudioKey("payments_booking", table, table.bookingId, bookings),
    sameStudioKey("payments_pass", table, table.passId, passes),
    sameStudioKey("payments_taken_by", table, table.takenById, staff),
    sameStudioKey("payments_voided_by", table, table.voidedById, staff),
    sameStudioKey("payments_refund_of", table, table.refundOfId, table),
    index("payments_by_day").on(table.studioId, table.date, table.seq),
    index("payments_by_staff").on(table.takenById, table.date, table.seq),
    index("payments_by_client").on(table.clientId, table.date, table.seq, table.studioId),
    indexWhereSet("payments_by_booking", table.bookingId),
    indexWhereSet("payments_by_pass", table.passId),
    indexWhereSet("payments_refunds", table.refundOfId),
    check("payments_sign", sql`amount <> 0 and (amount < 0) = (refund_of_id is not null)`),
    check("payments_void", sql`num_nulls(voided_at, voided_by_id, void_reason) in (0, 3)`),
  ],
);

/**
 * How a payment divides among the things that it pays for. The `paid` and `waived` of a booking, pass or
 * opening balance are the sums of its shares in payments that are not voided.
 */
export const paymentShares = pgTable(
  "payment_shares",
  {
    seq: sequence().primaryKey(),
    studioId: owningStudio(),
    paymentId: uuid().notNull(),
    bookingId: uuid(),
    passId: uuid(),
    balanceId: uuid(),
    amount: integer().notNull(),
    /** The part of a refund that the client does not owe again. */
    waived: integer().notNull().default(0),
  },
  (table) => [
    sameStudioKey("payment_shares_payment", table, table.paymentId, payments),
    sameStudioKey("payment_shares_booking", table, table.bookingId, bookings),
    sameStudioKey("payment_shares_pass", table, table.passId, passes),
    sameStudioKey("payment_shares_balance", table, table.balanceId, openingBalances),
    studioIndex("payment_shares", table, table.paymentId),
    index("payment_shares_by_payment").on(table.paymentId),
    indexWhereSet("payment_shares_by_booking", table.bookingId),
    indexWhereSet("payment_shares_by_pass", table.passId),
    indexWhereSet("payment_shares_by_balance", table.balanceId),
    check("payment_shares_one_line", sql`num_nonnulls(booking_id, pass_id, balance_id) = 1`),
  ],
);

/** Running totals of payments, written with them, so that a month's figures cost the same at any size. */
const dailyTotal = () => ({
  studioId: owningStudio(),
  date: date().notNull(),
  amount: bigint({ mode: "number" }).notNull(),
});

export const takingsByMethod = pgTable(
  "takings_by_method",
  { ...dailyTotal(), method: text({ enum: paymentMethods }).notNull() },
  (table) => [primaryKey({ columns: [table.studioId, table.date, table.method] })],
);

export const takingsByStaff = pgTable(
  "takings_by_staff",
  { ...dailyTotal(), staffId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.studioId, table.date, table.staffId] }),
    sameStudioKey("takings_staff", table, table.staffId, staff),
  ],
);
