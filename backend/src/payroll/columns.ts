import { getTableColumns } from "drizzle-orm";
import { payEntries, payouts, payRates } from "../db/tables/payroll";

/** Selects a `PayRate`. */
export const rateColumns = {
  id: payRates.id,
  rateType: payRates.rateType,
  rate: payRates.rate,
  from: payRates.from,
};

/** Selects a `PayEntry`. */
export const entryColumns = {
  id: payEntries.id,
  kind: payEntries.kind,
  date: payEntries.date,
  minutes: payEntries.minutes,
  amount: payEntries.amount,
  reason: payEntries.reason,
};

const { seq: _seq, studioId: _studioId, ...ofPayout } = getTableColumns(payouts);

/** Selects a `Payout`. */
export const payoutColumns = ofPayout;
