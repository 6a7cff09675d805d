import type { PaymentFilter } from "@studiolo/contract/money/routes";
import type { Payment } from "@studiolo/contract/money/shapes";
import type { List } from "@studiolo/contract/values";
import { sql, type SQL } from "drizzle-orm";
import { pageById, type PageWish } from "../db/paging";
import { arg, preparedSql } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import { payments } from "../db/tables/money";
import { trainerScope, type StaffActor } from "../platform/actor";
import { isPaymentInScope, newestPayments } from "./paymentColumns";

const ofLastShown = (column: SQL): SQL =>
  sql`(select ${column} from ${payments} as shown where shown.id = ${arg("after")})`;

const pageWhere = (narrowed: SQL) =>
  preparedSql<Payment>(
    newestPayments(
      sql`${isPaymentInScope} and ${narrowed}
        and ${payments.date} between ${arg("from")} and least(${arg("to")}, ${ofLastShown(sql`shown.date`)})
        and coalesce((${payments.date}, ${payments.seq}) < ${ofLastShown(sql`shown.date, shown.seq`)}, true)
        and ${payments.method} = coalesce(${arg("method")}, ${payments.method})`,
      arg("limit"),
    ),
  );

// One statement for each index.
const isTakenBy = sql`${payments.takenById} = ${arg("takenById")}`;
const ofStudio = pageWhere(sql`true`);
const ofStaffMember = pageWhere(isTakenBy);
const ofClient = pageWhere(
  sql`${payments.clientId} = ${arg("clientId")} and (${arg("takenById")}::uuid is null or ${isTakenBy})`,
);

export function listPayments(
  { db, studio }: StudioContext,
  actor: StaffActor,
  { clientId, method, after, limit, ...filter }: PaymentFilter & PageWish,
): Promise<List<Payment>> {
  const scopeTrainerId = trainerScope(actor);
  const { from = "-infinity", to = "infinity", takenById = scopeTrainerId } = filter;
  const wider = takenById ? ofStaffMember : ofStudio;
  const values = { studioId: studio.id, scopeTrainerId, clientId, takenById, method, from, to };
  const query = clientId ? ofClient : wider;
  return pageById({ after, limit }, (bounds) => query(db, { ...values, ...bounds }));
}
