import type { NewClient } from "@studiolo/contract/clients/routes";
import { sql, type SQL } from "drizzle-orm";
import { arg, prepared } from "../db/prepared";
import { searchKey } from "../db/searchKey";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { users } from "../db/tables/accounts";
import { clients, type CardRow } from "../db/tables/clients";
import { phoneOrRefuse } from "../platform/phones";

/** An account exists only once its address has been proved by a code. */
export function accountThatProved(email: string | SQL | null | undefined): SQL | null {
  return email ? sql`(select id from ${users} where email = ${email})` : null;
}

const insertCard = prepared((db) =>
  db
    .insert(clients)
    .values({
      studioId: arg("studioId"),
      name: arg("name"),
      searchKey: arg("searchKey"),
      phone: arg("phone"),
      email: arg("email"),
      note: arg("note"),
      userId: accountThatProved(arg("email")),
      madeByStaff: true,
      createdAt: arg("now"),
    })
    .returning(),
);

/** A card made by staff. It attaches at once to an account that has already proved its e-mail. */
export async function createCard(tx: StudioTx, { name, phone, email, note }: NewClient): Promise<CardRow> {
  const values = {
    studioId: tx.studio.id,
    name,
    searchKey: searchKey(name),
    phone: phoneOrRefuse(phone, tx.studio.country),
    email,
    note: note ?? "",
    now: tx.now,
  };
  const card = only(await insertCard(tx.db).execute(values));
  if (card.userId) tx.emit({ type: "membership.changed" }, { userIds: [card.userId] });
  return card;
}
