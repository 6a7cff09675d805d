import { Refusal } from "@studiolo/contract/Refusal";
import type { Studio, StudioChanges } from "@studiolo/contract/studios/routes";
import { eq, sql } from "drizzle-orm";
import { searchKey } from "../db/searchKey";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { sessions } from "../db/tables/schedule";
import { studios } from "../db/tables/studios";
import { changeCurrency } from "./changeCurrency";
import { checkRegion } from "./checkRegion";
import { describeStudio } from "./describeStudio";
import { reserveSlug } from "./slugs";

/** The timetable was entered by the wall clock, so 18:00 stays 18:00 in the corrected zone. */
async function keepWallClock(tx: StudioTx, timeZone: string): Promise<void> {
  const start = sql`((${sessions.start} at time zone ${tx.studio.timeZone}) at time zone ${timeZone})`;
  await tx.db
    .update(sessions)
    .set({
      start,
      endsAt: sql`${start} + make_interval(mins => ${sessions.durationMin})`,
      revision: sql`${sessions.revision} + 1`,
    })
    .where(eq(sessions.studioId, tx.studio.id));
}

export async function updateStudio(tx: StudioTx, changes: StudioChanges): Promise<Studio> {
  const next = { ...tx.studio, ...changes };
  checkRegion(changes);
  if (changes.onlinePayment && !tx.runtime.payments) throw new Refusal("no_payment_provider");
  if (next.slug !== tx.studio.slug) await reserveSlug(tx.db, next.slug);
  if (next.currency !== tx.studio.currency) await changeCurrency(tx, next.currency);
  if (next.timeZone !== tx.studio.timeZone) await keepWallClock(tx, next.timeZone);

  const rows = await tx.db
    .update(studios)
    .set({ ...changes, searchKey: searchKey(next.name) })
    .where(eq(studios.id, tx.studio.id))
    .returning();
  return describeStudio(tx.runtime.settings, only(rows));
}
