import { unmarkedDays, type WaitingKind } from "@studiolo/contract/today/waiting";
import { sql, type SQL } from "drizzle-orm";
import { bookingsThenSessions } from "../attendance/bookingsThenSessions";
import { isInScopeAmong, isUnscoped } from "../cards/cardScope";
import { arg } from "../db/prepared";
import { isoText } from "../db/sqlParts";
import { bookings, isFlaggedBooking, isPendingBooking } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { passes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { services, staff } from "../db/tables/studios";
import { allDebtors, bookingToRefund, isToRefund, trainersDebtors } from "../money/balances";
import { hasNoSuccessor, isNearItsEnd } from "../passes/passColumns";
import { isSessionInScope } from "../sessions/sessionScope";

interface Queue {
  /** Every line, with no more than counting and ordering need. */
  lines: SQL;
  order: SQL;
  /** The select list for the first lines. Names are looked up here, for those alone. */
  shown: SQL;
  /** Further pairs of the JSON object, over all lines. */
  totals?: SQL;
}

function queueJson({ lines, order, shown, totals = sql.empty() }: Queue): SQL {
  return sql`(
    with line as materialized (${lines})
    select json_build_object('count', count(*), 'items', (
      select coalesce(json_agg(item), '[]')
      from (select ${shown} from (select * from line order by ${order} limit ${arg("lines")}) as line) as item
    ) ${totals})
    from line
  )`;
}

const person = sql`client_id as "clientId", (select name from ${clients} where id = line.client_id) as name`;
const inSession = sql`session_id as "sessionId", ${isoText(sql`start`)} as start,
  (select name from ${services} where id = line.service_id) as "serviceName"`;

const bookingsWhere = (condition: SQL, amount: SQL = sql`0`): SQL => sql`
  select ${bookings.id}, seq, client_id, session_id, series_id, service_id, start, ${amount} as amount
  from ${bookingsThenSessions}
  where ${bookings.studioId} = ${arg("studioId")} and ${isSessionInScope} and ${condition}`;

const pending = bookingsWhere(
  sql`${isPendingBooking} and not (${isFlaggedBooking}) and ends_at > ${arg("now")}`,
);

/** Each kind as one JSON value. They take `sessionScope`'s values, `now`, `today`, and how many `lines` to show. */
export const waitingQueues: Record<WaitingKind, SQL> = {
  unconfirmed: queueJson({
    lines: sql`
      select * from (
        select *, array_agg(id) over together as ids, row_number() over together = 1 as is_first
        from (${pending}) as pending
        window together as (
          partition by client_id, coalesce(series_id, session_id) order by start
          rows between unbounded preceding and unbounded following
        )
      ) as pending where is_first`,
    order: sql`start, seq`,
    shown: sql`ids as "bookingIds", ${person}, ${inSession}`,
  }),
  unmarked: queueJson({
    lines: sql`
      select id as session_id, service_id, trainer_id, start, unmarked_count as unmarked from ${sessions}
      where ${isSessionInScope} and unmarked_count > 0 and ends_at <= ${arg("now")}
        and date between ${arg("today")}::date - ${unmarkedDays}::int and ${arg("today")}`,
    order: sql`start desc, session_id`,
    shown: sql`${inSession}, unmarked as bookings, (select name from ${staff} where id = line.trainer_id) as "trainerName"`,
  }),
  unpaid: queueJson({
    lines: sql`${allDebtors} and ${isUnscoped} union all ${trainersDebtors}`,
    order: sql`amount desc, client_id`,
    shown: sql`${person}, amount`,
    totals: sql`, 'total', coalesce(sum(amount), 0)`,
  }),
  // Only managers refund.
  refunds: queueJson({
    lines: bookingsWhere(sql`${isToRefund} and ${arg("scopeTrainerId")}::uuid is null`, bookingToRefund),
    order: sql`start, seq`,
    shown: sql`id as "bookingId", ${person}, ${inSession}, amount`,
  }),
  ending: queueJson({
    lines: sql`
      with near as (
        select id, seq, client_id, name, visits_left, expires_at from ${passes}
        where studio_id = ${arg("studioId")} and ${isNearItsEnd}
      )
      select * from (select * from near where ${isInScopeAmong(sql`near`)} offset 0) as ${passes}
      where ${hasNoSuccessor} and (select not archived from ${clients} where id = ${passes.clientId})`,
    order: sql`expires_at, id`,
    shown: sql`${person}, id as "passId",
      json_build_object('name', name, 'visitsLeft', visits_left, 'expiresAt', expires_at) as pass`,
  }),
};
