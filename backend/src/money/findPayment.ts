import type { Payment, PaymentDetail } from "@studiolo/contract/money/shapes";
import { found } from "@studiolo/contract/Refusal";
import { sql, type SQL } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { payments, paymentShares } from "../db/tables/money";
import { trainerScope, type StaffActor } from "../platform/actor";
import { lineOfShare, linesJson } from "./lines";
import { isPaymentInScope, paymentColumns, paymentsJson } from "./paymentColumns";

type Finder<Row> = (context: StudioContext, actor: StaffActor, paymentId: string) => Promise<Row>;

function finder<Row extends object>(columns: SQL): Finder<Row> {
  const query = preparedSql<Row>(sql`
    select ${columns} from ${payments} where ${payments.id} = ${arg("paymentId")} and ${isPaymentInScope}`);
  return async ({ db, studio }, actor, paymentId) => {
    const [row] = await query(db, { paymentId, studioId: studio.id, scopeTrainerId: trainerScope(actor) });
    return found(row, "payment");
  };
}

const paidLines = linesJson(sql`
  select ${lineOfShare}, ${paymentShares.amount} from ${paymentShares}
  where ${paymentShares.paymentId} = ${arg("paymentId")}`);
const refunds = paymentsJson(
  sql`${payments.refundOfId} = ${arg("paymentId")} and ${isPaymentInScope}`,
  sql`all`,
);

export const findPayment = finder<Payment>(paymentColumns);

export const getPayment = finder<PaymentDetail>(
  sql`${paymentColumns}, ${paidLines} as lines, ${refunds} as refunds`,
);
