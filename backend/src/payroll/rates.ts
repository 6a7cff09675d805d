import { rateText } from "@studiolo/contract/payroll/rateText";
import type { NewRate, PayRate } from "@studiolo/contract/payroll/shapes";
import { found } from "@studiolo/contract/Refusal";
import { dateText } from "@studiolo/contract/wording";
import { and, eq } from "drizzle-orm";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { payRates } from "../db/tables/payroll";
import type { StaffActor } from "../platform/actor";
import { findStaffRecord } from "../staff/findStaffRecord";
import { rateColumns } from "./columns";
import { logPayChange } from "./logPayChange";

function datedRateText({ studio, words }: StudioTx, rate: PayRate): string {
  return `${rateText(rate, studio.currency, words)} from ${dateText(rate.from)}`;
}

/** Work before `from` keeps the rate that it had. */
export async function addRate(
  tx: StudioTx,
  actor: StaffActor,
  { staffId, rateType, rate, from }: NewRate & { staffId: string },
): Promise<PayRate> {
  await findStaffRecord(tx, staffId);
  const added = only(
    await tx.db
      .insert(payRates)
      .values({ studioId: tx.studio.id, staffId, rateType, rate, from })
      .onConflictDoUpdate({ target: [payRates.staffId, payRates.from], set: { rateType, rate } })
      .returning(rateColumns),
  );
  logPayChange(tx, actor, staffId, `Set the rate to ${datedRateText(tx, added)}`);
  return added;
}

export async function removeRate(tx: StudioTx, actor: StaffActor, rateId: string): Promise<void> {
  const [row] = await tx.db
    .delete(payRates)
    .where(and(eq(payRates.id, rateId), eq(payRates.studioId, tx.studio.id)))
    .returning();
  const removed = found(row, "rate");
  logPayChange(tx, actor, removed.staffId, `Removed the rate of ${datedRateText(tx, removed)}`);
}
