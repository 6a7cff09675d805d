import { reviewStatuses } from "@studiolo/contract/reviews/routes";
import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, sameStudioKey, sequence } from "../columns";
import { users } from "./accounts";
import { bookings } from "./bookings";
import { owningStudio } from "./studios";

export const reviews = pgTable(
  "reviews",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    bookingId: uuid().notNull().unique("reviews_one_per_booking"),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Copied at writing, so that renaming the account puts no unread text on the website. */
    firstName: text().notNull(),
    rating: integer().notNull(),
    text: text().notNull(),
    status: text({ enum: reviewStatuses }).notNull().default("pending"),
    revision: integer().notNull().default(0),
    at: instant().notNull(),
  },
  (table) => [
    sameStudioKey("reviews_booking", table, table.bookingId, bookings).onDelete("cascade"),
    // With the rating, the website's average reads the index alone.
    index("reviews_by_status").on(table.studioId, table.status, table.seq, table.rating),
    index("reviews_by_author").on(table.userId),
    check("reviews_rating", sql`rating between 1 and 5`),
  ],
);
