import { sql } from "drizzle-orm";
import { check, date, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, sameStudioKey, sequence } from "../columns";
import { bookings } from "./bookings";
import { clients } from "./clients";
import { passes } from "./passes";
import { owningStudio, staff } from "./studios";

/** Never edited: a mistake is voided, and a refund is a linked negative entry. */
export const payments = pgTable(
  "payments",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    clientId: uuid().notNull(),
    amount: integer().notNull(),
    method: text({ enum: ["cash", "card", "transfer", "online"] }).notNull(),
    bookingId: uuid(),
    passId: uuid(),
    refundOfId: uuid(),
    takenById: uuid(),
    at: instant().notNull(),
    /** The day of `at` in the studio's zone. */
    date: date().notNull(),
    voidedAt: instant(),
  },
  (table) => [
    unique("payments_in_studio").on(table.id, table.studioId),
    sameStudioKey("payments_client", table, table.clientId, clients),
    sameStudioKey("payments_booking", table, table.bookingId, bookings),
    sameStudioKey("payments_pass", table, table.passId, passes),
    sameStudioKey("payments_taken_by", table, table.takenById, staff),
    sameStudioKey("payments_refund_of", table, table.refundOfId, table),
    index("payments_by_day").on(table.studioId, table.date),
    index("payments_by_client").on(table.clientId),
    check("payments_sign", sql`amount <> 0 and (amount < 0) = (refund_of_id is not null)`),
  ],
);
