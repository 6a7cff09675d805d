import type { RefundRequest } from "@studiolo/contract/money/routes";
import type { Pass } from "@studiolo/contract/passes/shapes";
import { Refusal } from "@studiolo/contract/Refusal";
import { sql } from "drizzle-orm";
import { arg, namedStatement, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { payments } from "../db/tables/money";
import { passes } from "../db/tables/passes";
import { passLedger } from "../db/tables/passLedger";
import { together } from "../db/together";
import { heldForPass } from "../money/heldShares";
import { refundFrom } from "../money/refunds";
import { voidEntry } from "../money/voidPayment";
import type { StaffActor } from "../platform/actor";
import { changePass } from "./changePass";
import { takenAheadOf } from "./coverSql";
import { findPass, findUnrefundedPass } from "./findPass";
import { returnVisits } from "./visits";

const takenAhead = preparedSql<{ id: string }>(sql`select id from ${takenAheadOf(arg("passId"))}`);

const setRefunded = namedStatement(sql`
  update ${passes} set refunded = ${arg("refunded")} where id = ${arg("passId")} and studio_id = ${arg("studioId")}`);

const lastEnding = preparedSql<{ visits: number; refundIds: string[] }>(sql`
  select visits, array(
    select id from (select * from ${payments} where pass_id = ${arg("passId")} offset 0) as own
    where refund_of_id is not null and voided_at is null
  ) as "refundIds"
  from ${passLedger} where pass_id = ${arg("passId")} and kind = 'refunded' order by seq desc limit 1`);

/** Ends the pass: its visits go, those taken ahead too, nothing more is due, and up to what was paid goes back. */
export async function refundPass(
  tx: StudioTx,
  actor: StaffActor,
  request: RefundRequest & { passId: string },
): Promise<Pass> {
  const { passId, amount, reason } = request;
  const finding = findUnrefundedPass(tx, passId);
  tx.send(setRefunded({ passId, studioId: tx.studio.id, refunded: true }));
  const [{ visitsLeft }, held, ahead] = await together(
    finding,
    heldForPass(tx.db, { passId, now: tx.now }),
    takenAhead(tx.db, { passId }),
  );
  refundFrom(tx, actor, held, request);
  const bookingIds = ahead.map(({ id }) => id);
  await returnVisits(tx, bookingIds);
  const unused = visitsLeft === null ? 0 : visitsLeft + ahead.length;
  const line = { passId, kind: "refunded", visits: -unused, note: reason } as const;
  return changePass(tx, actor, amount > 0 ? "refunded" : "ended", line);
}

/** Undoes a mistaken `refundPass`. */
export async function restorePass(
  tx: StudioTx,
  actor: StaffActor,
  { passId, reason }: { passId: string; reason: string },
): Promise<Pass> {
  const [pass, endings] = await together(findPass(tx, passId), lastEnding(tx.db, { passId }));
  if (!pass.refunded) throw new Refusal("pass_not_refunded");

  const { refundIds, visits } = only(endings);
  tx.send(setRefunded({ passId, studioId: tx.studio.id, refunded: false }));
  const [, restored] = await together(
    together(...refundIds.map((paymentId) => voidEntry(tx, actor, { paymentId, reason }, ["pass"]))),
    changePass(tx, actor, "restored", { passId, kind: "restored", visits: -visits, note: reason }),
  );
  return restored;
}
