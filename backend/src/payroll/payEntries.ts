import { moneyText } from "@studiolo/contract/currency";
import type { NewPayEntry, PayEntry } from "@studiolo/contract/payroll/shapes";
import { found } from "@studiolo/contract/Refusal";
import { dateText, durationText } from "@studiolo/contract/wording";
import { and, eq } from "drizzle-orm";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { payEntries } from "../db/tables/payroll";
import type { StaffActor } from "../platform/actor";
import { findStaffRecord } from "../staff/findStaffRecord";
import { entryColumns } from "./columns";
import { logPayChange } from "./logPayChange";

function entryText({ studio }: StudioTx, { kind, date, minutes, amount }: PayEntry): string {
  if (kind === "desk") return `${durationText(minutes)} at the desk on ${dateText(date)}`;
  return `a ${kind} of ${moneyText(amount, studio.currency)} on ${dateText(date)}`;
}

export async function addPayEntry(
  tx: StudioTx,
  actor: StaffActor,
  input: NewPayEntry & { staffId: string },
): Promise<PayEntry> {
  await findStaffRecord(tx, input.staffId);
  const values = { ...input, studioId: tx.studio.id };
  const entry = only(await tx.db.insert(payEntries).values(values).returning(entryColumns));
  logPayChange(tx, actor, input.staffId, `Added ${entryText(tx, entry)}`);
  return entry;
}

export async function removePayEntry(tx: StudioTx, actor: StaffActor, entryId: string): Promise<void> {
  const [row] = await tx.db
    .delete(payEntries)
    .where(and(eq(payEntries.id, entryId), eq(payEntries.studioId, tx.studio.id)))
    .returning();
  const removed = found(row, "entry");
  logPayChange(tx, actor, removed.staffId, `Removed ${entryText(tx, removed)}`);
}
