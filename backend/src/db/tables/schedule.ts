import { repeatRules } from "@studiolo/contract/schedule/repeatDays";
import { sessionStatuses } from "@studiolo/contract/schedule/shapes";
import { sql } from "drizzle-orm";
import { boolean, check, date, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, sameStudioKey, sequence, unpacked } from "../columns";
import { clients } from "./clients";
import { owningStudio, services, staff } from "./studios";

/** The rule that a series was made with. Edits change its sessions, and not this. */
export const series = pgTable(
  "series",
  {
    id: primaryId(),
    studioId: owningStudio(),
    rule: text({ enum: repeatRules }).notNull(),
    weekdays: integer().array().notNull().default([]),
    until: date().notNull(),
  },
  (table) => [
    unique("series_in_studio").on(table.id, table.studioId),
    index("series_studio").on(table.studioId),
  ],
);

/** A custom migration adds the exclusion constraint that keeps a trainer in one session at a time. */
export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    studioId: owningStudio(),
    serviceId: uuid().notNull(),
    trainerId: uuid().notNull(),
    seriesId: uuid(),
    /** The start's day in the studio's zone. Passes and pay are judged on it. */
    date: date().notNull(),
    start: instant().notNull(),
    endsAt: instant().notNull(),
    durationMin: integer().notNull(),
    capacity: integer().notNull(),
    status: text({ enum: sessionStatuses }).notNull().default("scheduled"),
    isAppointment: boolean().notNull().default(false),
    /** Kept by triggers on bookings (the migration `count_booking_changes`), and written by nothing else. */
    takenCount: integer().notNull().default(0),
    unmarkedCount: integer().notNull().default(0),
    attendedCount: integer().notNull().default(0),
    bookedClientIds: uuid().array().notNull().default([]),
    /** It has bookings, and none of them is unmarked. */
    isAllMarked: boolean().notNull().default(false),
    /** Rises whenever anything but the capacity changes; calendars need it. */
    revision: integer().notNull().default(0),
    /** Its day in the series, once it has been moved. "This and following" measures from it. */
    movedFrom: date(),
    /** When staff or a closure last called it off. The bookings cancelled since then went with it. */
    calledOffAt: instant(),
    /** Reopening the day puts it back. */
    cancelledByClosure: boolean().notNull().default(false),
  },
  (table) => [
    unique("sessions_in_studio").on(table.id, table.studioId),
    sameStudioKey("sessions_service", table, table.serviceId, services),
    sameStudioKey("sessions_trainer", table, table.trainerId, staff),
    sameStudioKey("sessions_series", table, table.seriesId, series),
    index("sessions_by_day").on(table.studioId, table.date, table.start),
    // With a count in its condition, each booking would have to rewrite all of the session's index entries.
    index("sessions_to_mark")
      .on(table.studioId, table.date)
      .where(sql`status = 'scheduled' and not is_all_marked`),
    index("sessions_by_service").on(table.serviceId).with(unpacked),
    index("sessions_by_trainer").on(table.trainerId, table.date),
    index("sessions_by_series")
      .on(table.seriesId, table.date)
      .where(sql`series_id is not null`),
    check("sessions_capacity", sql`capacity >= 1`),
    check("sessions_length", sql`ends_at - start = make_interval(mins => duration_min)`),
  ],
);

export const closures = pgTable(
  "closures",
  {
    id: primaryId(),
    studioId: owningStudio(),
    from: date().notNull(),
    to: date().notNull(),
    note: text().notNull().default(""),
    extendPasses: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("closures_studio").on(table.studioId, table.to),
    check("closures_order", sql`"from" <= "to"`),
  ],
);

/** News that no message could bring to a card's person. Making the call deletes the row. */
export const calls = pgTable(
  "calls",
  {
    seq: sequence().primaryKey(),
    /** Checked and deleted through the card. */
    studioId: uuid().notNull(),
    clientId: uuid().notNull(),
    news: text().notNull(),
    /** The last day on which the news matters. */
    until: date().notNull(),
  },
  (table) => [
    sameStudioKey("calls_client", table, table.clientId, clients).onDelete("cascade"),
    index("calls_by_studio").on(table.studioId, table.until),
    index("calls_by_client").on(table.clientId),
  ],
);
