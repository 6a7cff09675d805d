import { requestStatuses, type SessionBefore, type Wish } from "@studiolo/contract/requests/shapes";
import { sql } from "drizzle-orm";
import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, sameStudioKey, sequence } from "../columns";
import { owningStudio, staff } from "./studios";

export const changeRequests = pgTable(
  "change_requests",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    trainerId: uuid().notNull(),
    status: text({ enum: requestStatuses }).notNull().default("pending"),
    wish: jsonb().$type<Wish>().notNull(),
    /** The session as its trainer last saw it: when they asked, and again at the decision. */
    before: jsonb().$type<SessionBefore>(),
    note: text().notNull().default(""),
    reply: text().notNull().default(""),
    problem: text(),
    createdAt: instant().notNull(),
    decidedAt: instant(),
  },
  (table) => [
    sameStudioKey("change_requests_trainer", table, table.trainerId, staff),
    index("change_requests_by_studio").on(table.studioId, table.seq),
    index("change_requests_pending")
      .on(table.studioId, table.seq)
      .where(sql`status = 'pending'`),
  ],
);

/** Written as a literal, so that prepared statements can use the partial index. */
export const isPendingRequest = sql`${changeRequests.status} = 'pending'`;
