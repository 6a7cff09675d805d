import { bookingStatuses } from "@studiolo/contract/bookings/routes";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  numeric,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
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

export const oneActiveBooking = "bookings_one_active";

export const bookings = pgTable(
  "bookings",
  {
    ...cardInSession(),
    id: idInStudio(),
    status: text({ enum: bookingStatuses }).notNull(),
    /** Copied from the service at booking. */
    price: integer().notNull(),
    /** Its payments, less refunds. */
    paid: integer().notNull().default(0),
    /** Refunded, and no longer owed. */
    waived: integer().notNull().default(0),
    owed: owedWhen(sql`status = 'attended' and pass_id is null`),
    /** The pass that this booking has used a visit of. */
    passId: uuid(),
    /** That pass's price over its visits, unrounded. Null for an unlimited or imported pass. */
    passShare: numeric(),
    /** Staff chose to use no pass. */
    passDeclined: boolean().notNull().default(false),
    /** When the client said, after the deadline, that they cannot come. */
    cannotComeAt: instant(),
    cancelledAt: instant(),
    /** The booking that took over from this one when it was moved. */
    movedToId: uuid(),
    /** Cancelled late, with the studio keeping the pass's visit or the payment. */
    visitKept: boolean().notNull().default(false),
  },
  (table) => [
    unique("bookings_in_studio").on(table.id, table.studioId),
    sameStudioKey("bookings_session", table, table.sessionId, sessions),
    sameStudioKey("bookings_client", table, table.clientId, clients),
    sameStudioKey("bookings_pass", table, table.passId, passes),
    sameStudioKey("bookings_moved_to", table, table.movedToId, table),
    index("bookings_by_moved_to")
      .on(table.movedToId)
      .where(sql`moved_to_id is not null`),
    uniqueIndex(oneActiveBooking)
      .on(table.sessionId, table.clientId)
      .where(sql`status <> 'cancelled'`),
    index("bookings_by_session").on(table.sessionId).with(unpacked),
    index("bookings_by_client").on(table.clientId, table.studioId).with(unpacked),
    index("bookings_unmarked")
      .on(table.clientId)
      .with(unpacked)
      .where(sql`status in ('pending', 'confirmed')`),
    index("bookings_visits")
      .on(table.clientId, table.seq, table.sessionId)
      .where(sql`status = 'attended'`),
    index("bookings_by_pass")
      .on(table.passId)
      .where(sql`pass_id is not null`),
    index("bookings_taken_ahead")
      .on(table.passId)
      .where(sql`pass_id is not null and status in ('pending', 'confirmed')`),
    index("bookings_kept")
      .on(table.sessionId)
      .where(sql`visit_kept`),
    index("bookings_by_studio").on(table.studioId, table.seq),
    index("bookings_pending")
      .on(table.studioId, table.sessionId)
      .where(sql`status = 'pending'`),
    index("bookings_attended")
      .on(table.sessionId, table.passShare, table.price)
      .where(sql`status = 'attended'`),
    index("bookings_cannot_come")
      .on(table.studioId)
      .where(sql`cannot_come_at is not null and status in ('pending', 'confirmed')`),
    index("bookings_owed")
      .on(table.studioId, table.clientId, table.owed, table.sessionId)
      .where(sql`owed > 0`),
    index("bookings_owed_by_session")
      .on(table.sessionId, table.clientId, table.owed)
      .where(sql`owed > 0`),
    index("bookings_to_refund")
      .on(table.studioId, table.clientId)
      .where(
        sql`paid > case when (status = 'cancelled' and not visit_kept) or pass_id is not null then 0 else price end`,
      ),
    check("bookings_price", sql`price >= 0`),
    check("bookings_paid", sql`paid >= 0 and waived >= 0`),
  ],
);

// Written as literals, so that prepared statements can use the partial indexes.
export const isActiveBooking = sql`${bookings.status} <> 'cancelled'`;
export const isPendingBooking = sql`${bookings.status} = 'pending'`;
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
    studioIndex("waitlist_entries", table, table.clientId),
    index("waitlist_by_client").on(table.clientId),
  ],
);
