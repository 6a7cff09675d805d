import { sql } from "drizzle-orm";
import { logChanges } from "../db/logChanges";
import { arg, preparedSql } from "../db/prepared";
import { searchKey } from "../db/searchKey";
import { isOneOf } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { clients } from "../db/tables/clients";
import { conversations } from "../db/tables/inbox";
import { orders, passes } from "../db/tables/passes";
import { wholeDebtOf } from "../money/balances";
import { isLivePass } from "../passes/passColumns";
import type { ClientActor } from "../platform/actor";

// A pass whose payment is still being checked counts as live.
const isSettled = sql`${wholeDebtOf(clients.id)} = 0
  and not exists (select from ${passes} where ${passes.clientId} = ${clients.id} and ${isLivePass})
  and not exists (select from ${orders} where ${orders.clientId} = ${clients.id} and ${orders.status} = 'pending')`;

// An enquiry that staff linked to the card would still say whose it was.
const blankSettledCards = preparedSql(sql`
  with blanked as (
    update ${clients}
    set name = ${arg("name")}, search_key = ${arg("searchKey")}, phone = null, email = null, note = '', archived = true
    where ${isOneOf(clients.id, arg("cardIds"))} and not ${clients.madeByStaff} and ${isSettled}
    returning id
  )
  delete from ${conversations} where source = 'website' and client_id in (select id from blanked)`);

/** A card that staff made, or that has debt or a live pass, stays as the studio's record. The others lose their person. */
export async function releaseCards(tx: StudioTx, actor: ClientActor, cardIds: string[]): Promise<void> {
  const name = `Deleted ${tx.words.client}`;
  await blankSettledCards(tx.db, { cardIds, name, searchKey: searchKey(name), today: tx.today });
  await tx.db.update(clients).set({ userId: null, relation: null }).where(isOneOf(clients.id, cardIds));
  logChanges(
    tx,
    actor,
    cardIds.map((id) => ({ about: "client", aboutId: id, clientId: id, summary: "Account deleted" })),
  );
}
