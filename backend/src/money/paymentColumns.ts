import type { Payment } from "@studiolo/contract/money/shapes";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { isUnscoped } from "../cards/cardScope";
import { arg } from "../db/prepared";
import { isoText, selectList } from "../db/sqlParts";
import { clients } from "../db/tables/clients";
import { payments } from "../db/tables/money";
import { staff } from "../db/tables/studios";

const staffName = (id: SQLWrapper): SQL =>
  sql`(select ${staff.name} from ${staff} where ${staff.id} = ${id})`;

/** Selects a `Payment`. */
export const paymentColumns = selectList({
  id: payments.id,
  clientId: payments.clientId,
  clientName: sql`(select ${clients.name} from ${clients} where ${clients.id} = ${payments.clientId})`,
  amount: payments.amount,
  method: payments.method,
  purpose: payments.purpose,
  bookingId: payments.bookingId,
  passId: payments.passId,
  at: isoText(payments.at),
  date: payments.date,
  takenById: payments.takenById,
  takenByName: staffName(payments.takenById),
  refundOfId: payments.refundOfId,
  reason: payments.reason,
  refunded: sql`(
    select coalesce(-sum(refund.amount), 0) from ${payments} as refund
    where refund.refund_of_id = ${payments.id} and refund.voided_at is null)`,
  voided: sql`case when ${payments.voidedAt} is not null then json_build_object(
    'at', ${isoText(payments.voidedAt)}, 'byName', ${staffName(payments.voidedById)},
    'reason', ${payments.voidReason}) end`,
});

/** A trainer reaches only the entries that they took. */
export const isPaymentInScope = sql`${payments.studioId} = ${arg("studioId")}
  and (${isUnscoped} or ${payments.takenById} = ${arg("scopeTrainerId")})`;

export function newestPayments(where: SQL, limit: SQL): SQL {
  return sql`
    select ${paymentColumns} from ${payments} where ${where}
    order by ${payments.date} desc, ${payments.seq} desc limit ${limit}`;
}

export function paymentsJson(where: SQL, limit: SQL): SQL<Payment[]> {
  return sql`(select coalesce(json_agg(entry), '[]') from (${newestPayments(where, limit)}) as entry)`;
}
