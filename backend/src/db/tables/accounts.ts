import { boolean, pgTable, text } from "drizzle-orm/pg-core";
import { instant, primaryId } from "../columns";

export const users = pgTable("users", {
  id: primaryId(),
  email: text().notNull().unique(),
  name: text().notNull().default(""),
  phone: text(),
  lockEnabled: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});
