import { staffRoles } from "@studiolo/contract/route";
import { serviceKinds } from "@studiolo/contract/services/routes";
import { fields } from "@studiolo/contract/vocabulary";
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
import { instant, primaryId, sequence } from "../columns";
import { users } from "./accounts";

export const studios = pgTable(
  "studios",
  {
    id: primaryId(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    searchKey: text().notNull(),
    field: text({ enum: fields }).notNull(),
    timeZone: text().notNull(),
    slug: text().notNull().unique(),
    currency: text().notNull(),
    country: text().notNull(),
    cancelHours: integer().notNull().default(12),
    autoConfirm: boolean().notNull().default(false),
    onlinePayment: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("studios_search").using("gin", table.searchKey.op("gin_trgm_ops")),
    index("studios_owner").on(table.ownerId),
  ],
);
export type StudioRow = typeof studios.$inferSelect;

/** Every table of a studio has this column, so deleting the studio deletes all of it. */
export const owningStudio = () =>
  uuid()
    .notNull()
    .references(() => studios.id, { onDelete: "cascade" });

export const staff = pgTable(
  "staff",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    /** Null until someone has proved the invited e-mail. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    email: text().notNull(),
    name: text().notNull(),
    role: text({ enum: staffRoles }).notNull(),
    createdAt: instant().notNull(),
    removedAt: instant(),
  },
  (table) => [
    unique("staff_in_studio").on(table.id, table.studioId),
    uniqueIndex("staff_email")
      .on(table.email, table.studioId)
      .where(sql`removed_at is null`),
    uniqueIndex("staff_account")
      .on(table.userId, table.studioId)
      .where(sql`removed_at is null`),
    index("staff_user").on(table.userId),
    index("staff_studio").on(table.studioId),
  ],
);

export const services = pgTable(
  "services",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    name: text().notNull(),
    description: text().notNull().default(""),
    kind: text({ enum: serviceKinds }).notNull().default("group"),
    durationMin: integer().notNull(),
    capacity: integer().notNull(),
    price: integer().notNull(),
    cleanupMin: integer().notNull().default(0),
    stepMin: integer().notNull().default(15),
    colour: integer().notNull().default(0),
    /** Empty means that all staff offer it. */
    staffIds: uuid().array().notNull().default([]),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    unique("services_in_studio").on(table.id, table.studioId),
    index("services_studio").on(table.studioId),
    check("services_price", sql`price >= 0`),
  ],
);
