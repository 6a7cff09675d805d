import { minorDigits } from "@studiolo/contract/currency";
import { limits } from "@studiolo/contract/limits";
import { Refusal } from "@studiolo/contract/Refusal";
import { and, eq, isNull, ne, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { openingBalances, payments } from "../db/tables/money";
import { orders, passes, passTypes } from "../db/tables/passes";
import { payEntries, payouts, payRates } from "../db/tables/payroll";
import { services } from "../db/tables/studios";

async function hasMovedMoney({ db, studio }: StudioTx): Promise<boolean> {
  const rowsOf = (table: typeof payments | typeof payouts | typeof orders, which?: SQL) =>
    db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.studioId, studio.id), which));
  const moved = await rowsOf(payments)
    .unionAll(rowsOf(payouts, isNull(payouts.undoneAt)))
    .unionAll(rowsOf(orders, eq(orders.status, "pending")))
    .limit(1);
  return moved.length > 0;
}

/** Allowed until money has moved. Amounts keep their figure: 15.00 EUR becomes 15 JPY, not 1,500. */
export async function changeCurrency(tx: StudioTx, currency: string): Promise<void> {
  if (await hasMovedMoney(tx)) throw new Refusal("currency_locked");
  const { db, studio } = tx;
  const factor = 10 ** (minorDigits(currency) - minorDigits(studio.currency));
  if (factor === 1) return;

  const rescaled = (amount: SQLWrapper): SQL =>
    sql`least(ceil(${amount} * ${factor}::numeric), ${limits.amount})`;
  for (const table of [services, passTypes, passes, bookings, openingBalances]) {
    await db
      .update(table)
      .set({ price: rescaled(table.price) })
      .where(eq(table.studioId, studio.id));
  }
  await db
    .update(bookings)
    .set({ passShare: sql`${bookings.passShare} * ${factor}` })
    .where(eq(bookings.studioId, studio.id));
  await db
    .update(payRates)
    .set({ rate: rescaled(payRates.rate) })
    .where(and(eq(payRates.studioId, studio.id), ne(payRates.rateType, "percent")));
  await db
    .update(payEntries)
    .set({ amount: rescaled(payEntries.amount) })
    .where(and(eq(payEntries.studioId, studio.id), ne(payEntries.kind, "desk")));
}
