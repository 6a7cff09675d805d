import { Refusal } from "@studiolo/contract/Refusal";
import type { Studio, StudioChanges } from "@studiolo/contract/studios/routes";
import { eq } from "drizzle-orm";
import { searchKey } from "../db/searchKey";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { studios } from "../db/tables/studios";
import { changeCurrency } from "./changeCurrency";
import { changeTimeZone } from "./changeTimeZone";
import { checkRegion } from "./checkRegion";
import { describeStudio } from "./describeStudio";
import { reserveSlug } from "./slugs";

export async function updateStudio(tx: StudioTx, changes: StudioChanges): Promise<Studio> {
  const next = { ...tx.studio, ...changes };
  checkRegion(changes);
  if (changes.onlinePayment && !tx.runtime.payments) throw new Refusal("no_payment_provider");
  if (next.slug !== tx.studio.slug) await reserveSlug(tx.db, next.slug);
  if (next.currency !== tx.studio.currency) await changeCurrency(tx, next.currency);
  if (next.timeZone !== tx.studio.timeZone) await changeTimeZone(tx, next.timeZone);

  const rows = await tx.db
    .update(studios)
    .set({ ...changes, searchKey: searchKey(next.name) })
    .where(eq(studios.id, tx.studio.id))
    .returning();
  return describeStudio(tx.runtime.settings, only(rows));
}
