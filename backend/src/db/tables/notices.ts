import { botPlatforms } from "@studiolo/contract/bots/platforms";
import { noticeGroups, type NoticeKind, type NoticeSubject } from "@studiolo/contract/notices/kinds";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, primaryId, sameStudioKey, sequence, unpacked } from "../columns";
import { users } from "./accounts";
import { owningBot } from "./bots";
import { signIns } from "./signIn";
import { owningStudio, staff } from "./studios";

const owningUser = () => uuid().references(() => users.id, { onDelete: "cascade" });

export const notices = pgTable(
  "notices",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    /** Null for a card that no account holds. */
    userId: owningUser(),
    /** The seat that a staff notice belongs to. It can be read only from that seat. */
    staffId: uuid(),
    needsManager: boolean().notNull().default(false),
    kind: text().$type<NoticeKind>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    subject: jsonb().$type<NoticeSubject>(),
    /** Whose booking a staff notice tells of, where its subject is the whole session. */
    bookingId: uuid(),
    /** Keeps a periodic job from telling the same thing twice. */
    onceKey: text(),
    isRead: boolean().notNull().default(false),
    at: instant().notNull(),
  },
  (table) => [
    sameStudioKey("notices_staff", table, table.staffId, staff).onDelete("cascade"),
    index("notices_by_user").on(table.userId, table.seq),
    index("notices_unread")
      .on(table.userId, table.seq)
      .where(sql`not is_read`),
    index("notices_by_subject").on(table.studioId, sql`(subject ->> 'id')`),
    uniqueIndex("notices_once")
      .on(table.onceKey)
      .where(sql`once_key is not null`),
  ],
);

/** The outbox: one row for each message on each channel. Its times are the database's, as jobs' are. */
export const deliveries = pgTable(
  "deliveries",
  {
    seq: sequence().primaryKey(),
    studioId: owningStudio(),
    /** A `confirmation` is the mail for a booking on the website. */
    channel: text({ enum: ["push", "mail", "confirmation", ...botPlatforms] }).notNull(),
    /** An account id for push, an e-mail address or a chat id. */
    address: text().notNull(),
    botId: owningBot(),
    noticeId: uuid().references(() => notices.id, { onDelete: "cascade" }),
    /** What to send where there is no notice. It is erased with the outcome, as it can hold a private link. */
    content: jsonb(),
    /** The studio's day whose mail limit this counts against. */
    countsOn: date(),
    isInvitation: boolean().notNull().default(false),
    attempts: integer().notNull().default(0),
    dueAt: instant()
      .notNull()
      .default(sql`now()`),
    expiresAt: instant()
      .notNull()
      .default(sql`now() + interval '2 days'`),
    outcome: text({ enum: ["sent", "refused", "outdated"] }),
  },
  (table) => [
    index("deliveries_due")
      .on(table.channel, table.dueAt)
      .where(sql`outcome is null`),
    index("deliveries_in_line")
      .on(table.address, table.seq)
      .where(sql`outcome is null`),
    index("deliveries_by_studio").on(table.studioId, table.countsOn).with(unpacked),
    index("deliveries_by_notice").on(table.noticeId),
    index("deliveries_by_bot")
      .on(table.botId)
      .where(sql`bot_id is not null`),
  ],
);
export type DeliveryRow = typeof deliveries.$inferSelect;

/** The switches that a person has turned off. */
export const mutedNotices = pgTable(
  "muted_notices",
  { userId: owningUser().notNull(), group: text({ enum: noticeGroups }).notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.group] })],
);

export const pushTokens = pgTable(
  "push_tokens",
  {
    token: text().primaryKey(),
    userId: owningUser().notNull(),
    /** Signing out on a device ends its pushes. */
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: "cascade" }),
  },
  (table) => [index("push_tokens_user").on(table.userId), index("push_tokens_sign_in").on(table.signInId)],
);
