import { found, Refusal } from "@studiolo/contract/Refusal";
import { eq, inArray, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { arg, preparedSql } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { clients } from "../db/tables/clients";
import { importedItems, imports } from "../db/tables/imports";
import { openingBalances } from "../db/tables/money";
import { passes } from "../db/tables/passes";
import { cardFingerprint } from "./commitImport";
import { isImport } from "./findUpload";

// A pass or debt can be on a card that the import did not make: one that was there already, or took it in a merge.
const cardHasChangedSince = (holding: PgTable): SQL => sql`exists (
  select from change_log where client_id = ${holding}.client_id
    and at >= (select created_at from imports where id = ${arg("importId")}) offset 0)`;

const firstTouchedCard = preparedSql<{ name: string }>(sql`
  with item as (
    select item_id as id, fingerprint from imported_items where import_id = ${arg("importId")}
  ), touched (client_id) as (
    select id from clients join item using (id) where fingerprint <> ${cardFingerprint}
    union all select client_id from bookings where client_id in (select id from item)
    union all select client_id from waitlist_entries where client_id in (select id from item)
    union all select client_id from payments where client_id in (select id from item)
    union all select client_id from conversations where client_id in (select id from item)
    union all select client_id from orders where client_id in (select id from item)
    union all select client_id from change_log where client_id in (select id from item)
    union all select client_id from passes left join item using (id)
      where item.id is null and client_id in (select id from item)
    union all select client_id from opening_balances left join item using (id)
      where item.id is null and client_id in (select id from item)
    union all select client_id from passes join item using (id)
      where closure_line_ids <> '{}' or exists (select from pass_ledger where pass_id = passes.id and kind <> 'imported')
        or ${cardHasChangedSince(passes)}
    union all select client_id from opening_balances join item using (id) where ${cardHasChangedSince(openingBalances)}
    union all select client_id from opening_balances join item using (id) join payments using (client_id)
  )
  select name from clients where id = (select client_id from touched limit 1)`);

/** Removes what an import made, as long as none of it has been used or changed. */
export async function undoImport(tx: StudioTx, importId: string): Promise<void> {
  const [stored] = await tx.db.select({ totals: imports.totals }).from(imports).where(isImport(tx, importId));
  if (!found(stored, "import").totals) throw new Refusal("import_not_done");
  const [touched] = await firstTouchedCard(tx.db, { importId });
  if (touched) throw new Refusal("import_in_use", touched);

  const made = tx.db
    .select({ id: importedItems.itemId })
    .from(importedItems)
    .where(eq(importedItems.importId, importId));
  for (const table of [passes, openingBalances, clients]) {
    await tx.db.delete(table).where(inArray(table.id, made));
  }
  await tx.db.delete(imports).where(isImport(tx, importId));
}
