import { ledgerKinds } from "@studiolo/contract/passes/shapes";
import { sql } from "drizzle-orm";
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, sameStudioKey, sequence, studioIndex } from "../columns";
import { bookings } from "./bookings";
import { passes } from "./passes";
import { owningStudio } from "./studios";

/** With `closureLines`, every change to a pass. They add up to its visits left, and to its days from start to expiry. */
export const passLedger = pgTable(
  "pass_ledger",
  {
    id: uuid().notNull().defaultRandom(),
    seq: sequence(),
    studioId: owningStudio(),
    passId: uuid().notNull(),
    kind: text({ enum: ledgerKinds }).notNull(),
    visits: integer().notNull().default(0),
    days: integer().notNull().default(0),
    bookingId: uuid(),
    note: text().notNull().default(""),
    at: instant().notNull(),
  },
  (table) => [
    sameStudioKey("pass_ledger_pass", table, table.passId, passes).onDelete("cascade"),
    sameStudioKey("pass_ledger_booking", table, table.bookingId, bookings),
    primaryKey({ columns: [table.passId, table.seq] }),
    studioIndex("pass_ledger", table, table.passId),
    index("pass_ledger_by_booking")
      .on(table.bookingId)
      .where(sql`booking_id is not null`),
  ],
);

/** A ledger line that many passes share, and that each of them names. Its `seq` is drawn with those of `passLedger`. */
export const closureLines = pgTable(
  "closure_lines",
  {
    id: primaryId(),
    seq: bigint({ mode: "number" }).notNull(),
    studioId: owningStudio(),
    days: integer().notNull(),
    note: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index("closure_lines_by_studio").on(table.studioId)],
);
