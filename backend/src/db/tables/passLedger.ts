import { ledgerKinds } from "@studiolo/contract/passes/shapes";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, sameStudioKey, sequence } from "../columns";
import { bookings } from "./bookings";
import { passes } from "./passes";
import { owningStudio } from "./studios";

/** Every change to a pass. Its lines add up to its visits left, and to its days from start to expiry. */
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
    index("pass_ledger_by_booking")
      .on(table.bookingId)
      .where(sql`booking_id is not null`),
  ],
);
