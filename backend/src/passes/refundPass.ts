import type { RefundRequest } from "@studiolo/contract/money/routes";
import type { Pass } from "@studiolo/contract/passes/shapes";
import { Refusal } from "@studiolo/contract/Refusal";
import { and, desc, eq, isNotNull, isNull } from "drizzle-orm";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { payments } from "../db/tables/money";
import { passes } from "../db/tables/passes";
import { passLedger } from "../db/tables/passLedger";
import { heldForPass } from "../money/heldShares";
import { refundFrom } from "../money/refunds";
import { voidPayment } from "../money/voidPayment";
import type { StaffActor } from "../platform/actor";
import { changePass } from "./changePass";
import { findPass, findUnrefundedPass } from "./findPass";

/** Ends the pass: its visits go, nothing more is due on it, and up to what was paid goes back. */
export async function refundPass(
  tx: StudioTx,
  actor: StaffActor,
  request: RefundRequest & { passId: string },
): Promise<Pass> {
  const { passId, amount, reason } = request;
  const { visitsLeft } = await findUnrefundedPass(tx, passId);
  await tx.db.update(passes).set({ refunded: true }).where(eq(passes.id, passId));
  await refundFrom(tx, actor, await heldForPass(tx.db, { passId }), request);

  const line = { passId, kind: "refunded", visits: -(visitsLeft ?? 0), note: reason } as const;
  return changePass(tx, actor, amount > 0 ? "refunded" : "ended", line);
}

/** Undoes a mistaken `refundPass`. */
export async function restorePass(
  tx: StudioTx,
  actor: StaffActor,
  { passId, reason }: { passId: string; reason: string },
): Promise<Pass> {
  const pass = await findPass(tx, passId);
  if (!pass.refunded) throw new Refusal("pass_not_refunded");

  const refunds = await tx.db
    .select({ paymentId: payments.id })
    .from(payments)
    .where(and(eq(payments.passId, passId), isNotNull(payments.refundOfId), isNull(payments.voidedAt)));
  for (const { paymentId } of refunds) await voidPayment(tx, actor, { paymentId, reason });

  const endings = await tx.db
    .select({ visits: passLedger.visits })
    .from(passLedger)
    .where(and(eq(passLedger.passId, passId), eq(passLedger.kind, "refunded")))
    .orderBy(desc(passLedger.seq));
  await tx.db.update(passes).set({ refunded: false }).where(eq(passes.id, passId));
  const visits = -only(endings).visits;
  return changePass(tx, actor, "restored", { passId, kind: "restored", visits, note: reason });
}
