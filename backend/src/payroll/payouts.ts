import { moneyText } from "@studiolo/contract/currency";
import type { NewPayout, Payout } from "@studiolo/contract/payroll/shapes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { monthText } from "@studiolo/contract/wording";
import { and, eq, sql } from "drizzle-orm";
import { arg, prepared, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { knownEarnings, payouts } from "../db/tables/payroll";
import type { StaffActor } from "../platform/actor";
import { payoutColumns } from "./columns";
import { countPayOf } from "./countPay";
import { logPayChange } from "./logPayChange";

const insertPayout = prepared((db) =>
  db
    .insert(payouts)
    .values({
      studioId: arg("studioId"),
      staffId: arg("staffId"),
      month: arg("month"),
      amount: arg("amount"),
      at: arg("now"),
    })
    .returning(payoutColumns),
);

const keepEarnings = preparedSql(sql`
  insert into ${knownEarnings} (studio_id, staff_id, month, earned, work)
  select ${arg("studioId")}, ${arg("staffId")}, month, earned, work
  from json_to_recordset(${arg("counted")}) as counted (month text, earned bigint, work json)
  on conflict do nothing`);

function payoutText({ studio }: StudioTx, { amount, month }: NewPayout): string {
  return `${moneyText(amount, studio.currency)} for ${monthText(month)}`;
}

/** The balance is counted under the studio's lock, so two payouts at once cannot pass it. */
export async function addPayout(tx: StudioTx, actor: StaffActor, input: NewPayout): Promise<Payout> {
  const { staffId, month, amount } = input;
  const { id: studioId, currency } = tx.studio;
  const { pay, counted } = await countPayOf(tx, staffId, month);
  if (amount > pay.balance) throw new Refusal("payout_over_balance", { balance: pay.balance, currency });

  const payout = only(await insertPayout(tx.db).execute({ studioId, staffId, month, amount, now: tx.now }));
  await keepEarnings(tx.db, { studioId, staffId, counted: JSON.stringify(counted) });
  logPayChange(tx, actor, staffId, `Paid out ${payoutText(tx, payout)}`);
  return payout;
}

export async function undoPayout(tx: StudioTx, actor: StaffActor, payoutId: string): Promise<Payout> {
  const isThisPayout = and(eq(payouts.id, payoutId), eq(payouts.studioId, tx.studio.id));
  const [row] = await tx.db.select(payoutColumns).from(payouts).where(isThisPayout);
  const payout = found(row, "payout");
  if (payout.undoneAt) return payout;

  await tx.db.update(payouts).set({ undoneAt: tx.now }).where(isThisPayout);
  logPayChange(tx, actor, payout.staffId, `Undid the payout of ${payoutText(tx, payout)}`);
  return { ...payout, undoneAt: tx.now };
}
