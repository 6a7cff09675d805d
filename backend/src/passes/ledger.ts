import type { BookingStatus } from "@studiolo/contract/bookings/routes";
import type { LedgerKind } from "@studiolo/contract/passes/shapes";
import type { Day } from "@studiolo/contract/time";
import { sql, type SQL } from "drizzle-orm";
import { newId } from "../db/columns";
import { arg, byShape, namedStatement } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { passes } from "../db/tables/passes";
import { closureLines, passLedger } from "../db/tables/passLedger";

export interface NewLine {
  passId: string;
  kind: LedgerKind;
  visits?: number;
  days?: number;
  bookingId?: string;
  note?: string;
}

/** By the booking's id. Cancelling does more than set a status: see `releaseBookings`. */
export type NewStatuses = Record<string, Exclude<BookingStatus, "cancelled">>;

const statuses = sql`${arg("statuses")}::jsonb`;

const markAndCover = sql`
  update ${bookings}
  set status = coalesce(${statuses} ->> id::text, status), (pass_id, pass_share) = (
    select pass_id, (select price::numeric / visits from ${passes} where id = line.pass_id and type_id is not null)
    from line where booking_id = ${bookings.id} and kind = 'visit'
    union all
    select pass_id, pass_share where not exists (select from line where booking_id = ${bookings.id})
  )
  where ${bookings.id} = any(array(select booking_id from line) || ${arg("markedIds")}::uuid[])`;

const linesStatement = (touchesBookings: boolean): SQL => sql`
  with line as (
    select "passId" as pass_id, kind, coalesce(visits, 0) as visits, coalesce(days, 0) as days,
      "bookingId" as booking_id, coalesce(note, '') as note
    from json_to_recordset(${arg("lines")})
      as given("passId" uuid, kind text, visits int, days int, "bookingId" uuid, note text)
  ), changed as (
    update ${passes} set visits_left = visits_left + total.visits, expires_at = expires_at + total.days
    from (select pass_id, sum(visits)::int as visits, sum(days)::int as days from line group by pass_id) as total
    where ${passes.id} = total.pass_id and ${passes.id} = any(array(select pass_id from line))
  ), covered as (${touchesBookings ? markAndCover : sql`select`})
  insert into ${passLedger} (studio_id, at, pass_id, kind, visits, days, booking_id, note)
  select ${arg("studioId")}, ${arg("now")}, pass_id, kind, visits, days, booking_id, note from line`;

const postLines = byShape((touchesBookings: boolean) => namedStatement(linesStatement(touchesBookings)));

/**
 * Only this file changes a pass's visits or expiry, or which pass a booking has used: the lines are the change.
 * Attendance marks go with them, so that a booking's row is written once.
 */
export function writeLedger(tx: StudioTx, lines: NewLine[], marks: NewStatuses = {}): void {
  const markedIds = Object.keys(marks);
  if (lines.length + markedIds.length === 0) return;
  const changes = { lines: JSON.stringify(lines), statuses: JSON.stringify(marks), markedIds };
  const touchesBookings = markedIds.length > 0 || lines.some(({ bookingId }) => bookingId);
  tx.send(postLines(touchesBookings)({ studioId: tx.studio.id, now: tx.now, ...changes }));
}

interface ClosureLine {
  passIds: string[];
  /** The closed days that it makes up for. Frozen ones count too: ending a freeze must not take them away. */
  closedDays: Day[];
  days: number;
  note: string;
}

const postClosureLines = namedStatement(sql`
  with line as (
    select case when days > 0 then ${newId} end as id, *
    from json_to_recordset(${arg("lines")}) as given("passIds" uuid[], "closedDays" date[], days int, note text)
  ), stored as (
    insert into ${closureLines} (id, seq, studio_id, days, note, at)
    select id, nextval(pg_get_serial_sequence('pass_ledger', 'seq')), ${arg("studioId")}, days, note, ${arg("now")}
    from line where id is not null
  )
  update ${passes} set expires_at = expires_at + days, closed_days = closed_days || "closedDays",
    closure_line_ids = array_remove(closure_line_ids || line.id, null)
  from line where ${passes.id} = any("passIds")`);

export function writeClosureLines(tx: StudioTx, lines: ClosureLine[]): void {
  if (lines.length === 0) return;
  tx.send(postClosureLines({ studioId: tx.studio.id, now: tx.now, lines: JSON.stringify(lines) }));
}

/** Follows `from`: every line of the `passes` row in scope. */
export const linesOfPass = sql`(
  select id, seq, kind, visits, days, booking_id, note, at from ${passLedger} where pass_id = ${passes.id}
  union all
  select id, seq, 'closure', 0, days, null, note, at from ${closureLines} where id = any(${passes.closureLineIds})
) as ${passLedger}`;

/** The first line of each pass in `made`, for the statement that inserts them. */
export const openingLines = sql`
  insert into ${passLedger} (studio_id, pass_id, kind, visits, days, at)
  select studio_id, id, case when type_id is null then 'imported' else 'sold' end,
    coalesce(visits, 0), expires_at - starts_on + 1, created_at
  from made`;
