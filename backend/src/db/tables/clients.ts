import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, unique, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, sameStudioKey, searchKeyText, sequence } from "../columns";
import { users } from "./accounts";
import { owningStudio } from "./studios";

/** Client cards. A card is the studio's record; an account may hold several. */
export const clients = pgTable(
  "clients",
  {
    id: primaryId(),
    seq: sequence(),
    studioId: owningStudio(),
    name: text().notNull(),
    searchKey: searchKeyText().notNull(),
    /** E.164 */
    phone: text(),
    email: text(),
    note: text().notNull().default(""),
    /** The account that holds the card. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** The holder's answer to "Is this you?", or null before they have given one. */
    relation: text({ enum: ["own", "family"] }),
    /** False after an unlinking, so that the same e-mail does not take the card back. */
    claimable: boolean().notNull().default(true),
    madeByStaff: boolean().notNull(),
    archived: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("clients_in_studio").on(table.id, table.studioId),
    index("clients_by_name").on(table.studioId, table.searchKey, table.id, table.archived),
    index("clients_archived")
      .on(table.studioId, table.searchKey, table.id)
      .where(sql`archived`),
    index("clients_by_phone").on(table.studioId, table.phone),
    // The studio as text, so that a search can ask for it in a way that only this index answers.
    index("clients_search").using(
      "gin",
      sql`(studio_id::text)`,
      table.searchKey.op("gin_trgm_ops"),
      table.phone.op("gin_trgm_ops"),
    ),
    index("clients_holder")
      .on(table.userId, table.studioId)
      .where(sql`user_id is not null`),
    index("clients_unclaimed")
      .on(table.email)
      .where(sql`user_id is null`),
    uniqueIndex("clients_one_own")
      .on(table.userId, table.studioId)
      .where(sql`relation = 'own'`),
  ],
);
export type CardRow = typeof clients.$inferSelect;

export const cardInvitations = pgTable(
  "card_invitations",
  {
    secretHash: text().primaryKey(),
    studioId: owningStudio(),
    clientId: uuid().notNull(),
    /** Accepting one of a card's invitations brings this forward for them all. */
    expiresAt: instant().notNull(),
  },
  (table) => [
    sameStudioKey("card_invitations_client", table, table.clientId, clients).onDelete("cascade"),
    index("card_invitations_by_client").on(table.clientId),
    index("card_invitations_by_expiry").on(table.studioId, table.expiresAt),
  ],
);
