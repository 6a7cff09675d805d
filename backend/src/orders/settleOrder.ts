import { moneyText } from "@studiolo/contract/currency";
import { and, eq } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { clients } from "../db/tables/clients";
import { orders } from "../db/tables/passes";
import { refreshHolders } from "../money/refreshHolders";
import { notifyClients, notifyStaff } from "../notices/notify";
import { issuePass } from "../passes/issuePass";
import type { ReceiptCheck } from "../platform/payments";

type OrderRow = typeof orders.$inferSelect;
type Verdict = Exclude<ReceiptCheck, { status: "pending" }>;
type Charge = Extract<ReceiptCheck, { status: "paid" }>;

async function paysFor({ db, studio }: StudioTx, charge: Charge, order: OrderRow): Promise<boolean> {
  const isSameCurrency =
    charge.currency.toUpperCase() === order.currency && order.currency === studio.currency;
  if (charge.orderId !== order.id || charge.amount !== order.price || !isSameCurrency) return false;
  return (await db.$count(orders, eq(orders.chargeId, charge.chargeId))) === 0;
}

async function fulfil(tx: StudioTx, order: OrderRow, buyerName: string, { chargeId }: Charge): Promise<void> {
  const payment = { method: "online", amount: order.price } as const;
  const pass = issuePass(tx, null, { ...order, startsOn: tx.today, shared: false, payment });
  await tx.db
    .update(orders)
    .set({ status: "paid", chargeId, passId: pass.id })
    .where(eq(orders.id, order.id));
  notifyStaff(tx, null, {
    kind: "pass_bought",
    title: "Pass bought online",
    body: `${buyerName}: ${order.name}, ${moneyText(order.price, order.currency)}`,
    subject: { type: "pass", id: pass.id },
  });
}

async function turnDown(tx: StudioTx, order: OrderRow, status: "declined" | "mismatch"): Promise<void> {
  const { id, clientId, name } = order;
  await tx.db.update(orders).set({ status }).where(eq(orders.id, id));
  const cause = status === "declined" ? "was declined" : "did not match the order";
  const body = `${name}: the payment ${cause}, so no pass was issued.`;
  notifyClients(tx, [{ kind: "pass_changed", clientId, title: "Pass not bought", body }]);
  refreshHolders(tx, [clientId]);
}

/** Acts on the provider's word once: a second check of the same receipt finds the order settled. */
export async function settleOrder(
  tx: StudioTx,
  { orderId, receipt }: { orderId: string; receipt: string },
  verdict: Verdict,
): Promise<void> {
  const [row] = await tx.db
    .select({ order: orders, buyerName: clients.name })
    .from(orders)
    .innerJoin(clients, eq(clients.id, orders.clientId))
    .where(and(eq(orders.id, orderId), eq(orders.status, "pending"), eq(orders.receipt, receipt)));
  if (!row) return;

  const { order, buyerName } = row;
  if (verdict.status === "declined") await turnDown(tx, order, "declined");
  else if (await paysFor(tx, verdict, order)) await fulfil(tx, order, buyerName, verdict);
  else await turnDown(tx, order, "mismatch");
}
