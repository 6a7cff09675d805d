import type { Day } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { passes } from "../db/tables/passes";
import { openingLines } from "./ledger";

interface ImportedPass {
  id: string;
  clientId: string;
  name: string;
  /** Null means unlimited. */
  visitsLeft: number | null;
  expiresAt: Day;
  startsOn?: Day;
}

/** They were paid for elsewhere, so they have no price and add nothing to the revenue. */
export async function addImportedPasses(tx: StudioTx, imported: ImportedPass[]): Promise<void> {
  if (imported.length === 0) return;
  await tx.db.execute(sql`
    with made as (
      insert into ${passes}
        (id, studio_id, client_id, name, visits, visits_left, price, sold_on, starts_on, expires_at, created_at)
      select id, ${tx.studio.id}, "clientId", name, "visitsLeft", "visitsLeft", 0, ${tx.today},
        least(coalesce("startsOn", ${tx.today}), "expiresAt"), "expiresAt", ${tx.now}
      from json_to_recordset(${JSON.stringify(imported)})
        as imported(id uuid, "clientId" uuid, name text, "visitsLeft" int, "expiresAt" date, "startsOn" date)
      returning *
    ) ${openingLines}`);
}
