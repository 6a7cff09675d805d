import { minorDigits } from "@studiolo/contract/currency";
import { limits } from "@studiolo/contract/limits";
import { Refusal } from "@studiolo/contract/Refusal";
import { eq, sql } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { payments } from "../db/tables/money";
import { passes, passTypes } from "../db/tables/passes";
import { services } from "../db/tables/studios";

/** Allowed until the first payment. Prices keep their figure: 15.00 EUR becomes 15 JPY, not 1,500. */
export async function changeCurrency(tx: StudioTx, currency: string): Promise<void> {
  const [payment] = await tx.db
    .select({ id: payments.id })
    .from(payments)
    .where(eq(payments.studioId, tx.studio.id))
    .limit(1);
  if (payment) throw new Refusal("currency_locked");

  const factor = 10 ** (minorDigits(currency) - minorDigits(tx.studio.currency));
  if (factor === 1) return;
  for (const table of [services, passTypes, passes, bookings]) {
    await tx.db
      .update(table)
      .set({ price: sql`least(round(${table.price} * ${factor}::numeric), ${limits.amount})` })
      .where(eq(table.studioId, tx.studio.id));
  }
}
