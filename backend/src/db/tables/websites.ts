import { pgTable, text } from "drizzle-orm/pg-core";
import { owningStudio } from "./studios";

/** A studio has a row once its manager has edited the website. */
export const websites = pgTable("websites", {
  studioId: owningStudio().primaryKey(),
  tagline: text(),
  about: text(),
  address: text(),
  hours: text(),
  /** E.164 */
  phone: text(),
  email: text(),
  link: text(),
});
