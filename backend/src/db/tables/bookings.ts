import { bookingStatuses } from "@studiolo/contract/bookings/routes";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, primaryId, sameStudioKey, sequence } from "../columns";
import { clients } from "./clients";
import { passes } from "./passes";
import { sessions } from "./schedule";
import { owningStudio } from "./studios";

const cardInSession = () => ({
  id: primaryId(),
  seq: sequence(),
  studioId: owningStudio(),
  sessionId: uuid().notNull(),
  clientId: uuid().notNull(),
  createdAt: instant().notNull(),
});

export const bookings = pgTable(
  "bookings",
  {
    ...cardInSession(),
    status: text({ enum: bookingStatuses }).notNull(),
    /** Copied from the service at booking. */
    price: integer().notNull(),
    /** The pass that this booking has used a visit of. */
    passId: uuid(),
    /** When the client said, after the deadline, that they cannot come. */
    cannotComeAt: instant(),
    cancelledAt: instant(),
    /** Cancelled late, with the studio keeping the pass's visit or the payment. */
    visitKept: boolean().notNull().default(false),
  },
  (table) => [
    unique("bookings_in_studio").on(table.id, table.studioId),
    sameStudioKey("bookings_session", table, table.sessionId, sessions),
    sameStudioKey("bookings_client", table, table.clientId, clients),
    sameStudioKey("bookings_pass", table, table.passId, passes),
    uniqueIndex("bookings_one_active")
      .on(table.sessionId, table.clientId)
      .where(sql`status <> 'cancelled'`),
    index("bookings_by_session").on(table.sessionId),
    index("bookings_by_client").on(table.clientId),
    index("bookings_by_pass")
      .on(table.passId)
      .where(sql`pass_id is not null`),
    index("bookings_by_studio").on(table.studioId, table.seq),
    index("bookings_cannot_come")
      .on(table.studioId)
      .where(sql`cannot_come_at is not null and status in ('pending', 'confirmed')`),
    check("bookings_price", sql`price >= 0`),
  ],
);

/** Written as a literal, so that prepared statements can use the partial index. */
export const isActiveBooking = sql`${bookings.status} <> 'cancelled'`;

export const isUnmarkedBooking = sql`${bookings.status} in ('pending', 'confirmed')`;

/** The client cannot come, and staff have not decided yet. */
export const isFlaggedBooking = sql<boolean>`(${bookings.cannotComeAt} is not null and ${isUnmarkedBooking})`;

/** Open entries only, in the order of `seq`. Closing an entry deletes it. */
export const waitlistEntries = pgTable(
  "waitlist_entries",
  { ...cardInSession(), noticeHours: integer().notNull() },
  (table) => [
    sameStudioKey("waitlist_session", table, table.sessionId, sessions),
    sameStudioKey("waitlist_client", table, table.clientId, clients),
    unique("waitlist_once").on(table.sessionId, table.clientId),
    index("waitlist_by_client").on(table.clientId),
  ],
);
