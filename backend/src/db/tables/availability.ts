import type { WorkingDay } from "@studiolo/contract/availability/workingWeek";
import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { check, date, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { primaryId, sameStudioKey } from "../columns";
import { sessions } from "./schedule";
import { owningStudio, staff, studios } from "./studios";

/** A person without a row has the usual week. */
export const workingHours = pgTable(
  "working_hours",
  {
    staffId: uuid().primaryKey(),
    studioId: owningStudio(),
    week: jsonb().$type<WorkingDay[]>().notNull(),
  },
  (table) => [
    sameStudioKey("working_hours_staff", table, table.staffId, staff),
    index("working_hours_studio").on(table.studioId),
  ],
);

/** Kept on the wall clock, so that it follows a corrected time zone as sessions do. */
export const timeOff = pgTable(
  "time_off",
  {
    id: primaryId(),
    studioId: owningStudio(),
    staffId: uuid().notNull(),
    from: date().notNull(),
    to: date().notNull(),
    fromTime: text(),
    /** Null for the end of the day, never "00:00". */
    toTime: text(),
    note: text().notNull().default(""),
  },
  (table) => [
    sameStudioKey("time_off_staff", table, table.staffId, staff),
    index("time_off_by_staff").on(table.staffId, table.to),
    index("time_off_by_studio").on(table.studioId, table.to),
    check("time_off_order", sql`"from" <= "to"`),
  ],
);

function onWallClock(instant: SQLWrapper): SQL {
  return sql`${instant} at time zone (select ${studios.timeZone} from ${studios} where ${eq(studios.id, timeOff.studioId)})`;
}

/** Joins time off with its person's sessions that it overlaps. */
export const timeOffOverlapsSession = and(
  eq(timeOff.staffId, sessions.trainerId),
  sql`${sessions.date} between ${timeOff.from} - 1 and ${timeOff.to}`,
  sql`${onWallClock(sessions.start)} < ${timeOff.to} + coalesce(${timeOff.toTime}, '24:00')::time`,
  sql`${onWallClock(sessions.endsAt)} > ${timeOff.from} + coalesce(${timeOff.fromTime}, '00:00')::time`,
);

/** A condition on sessions: the trainer has time off during this one. */
export const isInTimeOff = sql<boolean>`exists (select from ${timeOff} where ${timeOffOverlapsSession})`;
