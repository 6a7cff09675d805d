import type { NoticeKind, NoticeSubject } from "@studiolo/contract/notices/kinds";
import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, sequence } from "../columns";
import { users } from "./accounts";
import { signIns } from "./signIn";
import { owningStudio } from "./studios";

export const notices = pgTable(
  "notices",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    /** Null for a card that no account holds. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    /** Set when the notice goes by e-mail too. */
    mailTo: text(),
    kind: text().$type<NoticeKind>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    subject: jsonb().$type<NoticeSubject>(),
    at: instant().notNull(),
  },
  (table) => [
    index("notices_by_user").on(table.userId, table.seq),
    index("notices_by_studio").on(table.studioId, table.at),
  ],
);

export const pushTokens = pgTable(
  "push_tokens",
  {
    token: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Signing out on a device ends its pushes. */
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: "cascade" }),
  },
  (table) => [index("push_tokens_user").on(table.userId), index("push_tokens_sign_in").on(table.signInId)],
);
