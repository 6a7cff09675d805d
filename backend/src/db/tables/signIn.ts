import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, sequence } from "../columns";
import { users } from "./accounts";
import { owningBot } from "./bots";
import { studios } from "./studios";

export const signIns = pgTable(
  "sign_ins",
  {
    id: primaryId(),
    tokenHash: text().notNull().unique("sign_ins_token"),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** `bot` opens the client role in `studioId` alone; `site` is the websites' cookie. */
    kind: text({ enum: ["email", "bot", "site"] }).notNull(),
    studioId: uuid().references(() => studios.id, { onDelete: "cascade" }),
    botId: owningBot(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("sign_ins_user").on(table.userId),
    index("sign_ins_bot")
      .on(table.botId)
      .where(sql`bot_id is not null`),
    index("sign_ins_studio")
      .on(table.studioId)
      .where(sql`studio_id is not null`),
    check("sign_ins_bot_has_studio", sql`(kind = 'bot') = (studio_id is not null)`),
  ],
);

/** `subject` is whom the code went to: an e-mail address or a bot chat. */
export const signInCodes = pgTable(
  "sign_in_codes",
  {
    seq: sequence().primaryKey(),
    subject: text().notNull(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index("sign_in_codes_subject").on(table.subject)],
);

export const signInFailures = pgTable("sign_in_failures", {
  subject: text().primaryKey(),
  count: integer().notNull(),
  lastAt: instant().notNull(),
});
