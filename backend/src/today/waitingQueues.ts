import type { StaffRole } from "@studiolo/contract/route";
import { unmarkedDays, type WaitingKind } from "@studiolo/contract/today/waiting";
import { or, sql, type SQL } from "drizzle-orm";
import { bookingsThenSessions } from "../attendance/bookingsThenSessions";
import { cardsOfTrainer } from "../cards/cardScope";
import { arg } from "../db/prepared";
import { isoText } from "../db/sqlParts";
import { bookings, isFlaggedBooking, isPendingBooking } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { passes } from "../db/tables/passes";
import { sessions } from "../db/tables/schedule";
import { services, staff } from "../db/tables/studios";
import {
  allDebtors,
  bookingToRefund,
  isToRefund,
  largestDebtFirst,
  trainersDebtors,
} from "../money/balances";
import { hasNoSuccessor, waysToBeNearTheEnd } from "../passes/passColumns";
import { isSessionInScope } from "../sessions/sessionScope";

export interface Queue {
  /** Every line, with no more than counting and ordering need. */
  lines: SQL;
  order: SQL;
  /** The select list for the lines that are shown. Names are looked up here, for those alone. */
  shown: SQL;
  /** Further pairs beside the count, over all lines. */
  totals?: SQL;
}

export function selectLines({ lines, order, shown }: Queue, bounds: SQL): SQL {
  return sql`select ${shown} from (select * from (${lines}) as line order by ${order} ${bounds}) as line
    order by ${order}`;
}

const today = sql`${arg("today")}::date`;
const isWithinAWeek = sql`date between ${today} - 7 and ${today} + 7`;
const person = sql`client_id as "clientId", (select name from ${clients} where id = line.client_id) as name`;
const inSession = sql`session_id as "sessionId", ${isoText(sql`start`)} as start,
  (select name from ${services} where id = line.service_id) as "serviceName"`;

const bookingFacts = sql`${bookings.id}, seq, client_id, session_id, series_id, service_id, start`;
const isInStudio = sql`${bookings.studioId} = ${arg("studioId")}`;

const passesWhere = (condition: SQL): SQL => sql`
  select id, seq, client_id, name, visits_left, expires_at, refunded from ${passes} where ${condition}`;

/** Where each role's lines come from. A trainer's start from their own sessions, however large the studio is. */
const sources = {
  manager: {
    pendingBookings: sql`${bookingsThenSessions} where ${isInStudio} and ${isPendingBooking}`,
    debtors: allDebtors,
    isTheirsToRefund: isToRefund,
    passesNearTheEnd: sql.join(
      waysToBeNearTheEnd.map((way) => passesWhere(sql`studio_id = ${arg("studioId")} and ${way}`)),
      sql` union all `,
    ),
  },
  trainer: {
    pendingBookings: sql`${sessions}, lateral (
      select * from ${bookings} where ${isInStudio} and session_id = ${sessions.id} and ${isPendingBooking} offset 0
    ) as ${bookings} where trainer_id = ${arg("scopeTrainerId")} and date >= ${today} - 2`,
    debtors: trainersDebtors,
    isTheirsToRefund: sql`false`,
    passesNearTheEnd: sql`
      select * from (
        ${passesWhere(sql`client_id = any(array(${cardsOfTrainer} and ${isWithinAWeek}))`)}
        offset 0
      ) as ${passes} where ${or(...waysToBeNearTheEnd)}`,
  },
};

/** Each kind's lines. They take `sessionScope`'s values, `now` and `today`. */
export function waitingQueues(role: StaffRole): Record<WaitingKind, Queue> {
  const { pendingBookings, debtors, isTheirsToRefund, passesNearTheEnd } = sources[role];
  const pending = sql`
    select ${bookingFacts} from ${pendingBookings} and not ${isFlaggedBooking} and ends_at > ${arg("now")}`;
  return {
    unconfirmed: {
      lines: sql`
        select * from (
          select *, array_agg(id) over together as ids, row_number() over together = 1 as is_first
          from (${pending}) as pending
          window together as (
            partition by client_id, coalesce(series_id, session_id) order by start
            rows between unbounded preceding and unbounded following
          )
        ) as pending where is_first`,
      order: sql`line.start, seq`,
      shown: sql`'unconfirmed' as kind, ids as "bookingIds", ${person}, ${inSession}`,
    },
    unmarked: {
      lines: sql`
        select id as session_id, service_id, trainer_id, start, unmarked_count as unmarked from ${sessions}
        where ${isSessionInScope} and status = 'scheduled' and not is_all_marked and unmarked_count > 0
          and ends_at <= ${arg("now")} and date between ${today} - ${unmarkedDays}::int and ${today}`,
      order: sql`line.start desc, session_id`,
      shown: sql`'unmarked' as kind, ${inSession}, unmarked as bookings,
        (select name from ${staff} where id = line.trainer_id) as "trainerName"`,
    },
    unpaid: {
      lines: debtors,
      order: largestDebtFirst,
      shown: sql`'unpaid' as kind, ${person}, amount`,
      totals: sql`, 'total', coalesce(sum(amount), 0)`,
    },
    refunds: {
      lines: sql`
        select ${bookingFacts}, ${bookingToRefund} as amount
        from ${bookingsThenSessions} where ${isInStudio} and ${isTheirsToRefund}`,
      order: sql`line.start, seq`,
      shown: sql`'refunds' as kind, id as "bookingId", ${person}, ${inSession}, amount`,
    },
    ending: {
      // Sorted first, so that a page looks for the successors of its own passes alone.
      lines: sql`
        select * from (${passesNearTheEnd} order by expires_at, id offset 0) as ${passes}
        where ${hasNoSuccessor} and (select not archived from ${clients} where id = ${passes.clientId})`,
      order: sql`expires_at, id`,
      shown: sql`'ending' as kind, ${person}, id as "passId",
        json_build_object('name', name, 'visitsLeft', visits_left, 'expiresAt', expires_at) as pass`,
    },
  };
}
