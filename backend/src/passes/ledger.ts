import type { LedgerKind } from "@studiolo/contract/passes/shapes";
import type { Day } from "@studiolo/contract/time";
import { sql } from "drizzle-orm";
import { arg, namedStatement } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { passes } from "../db/tables/passes";
import { passLedger } from "../db/tables/passLedger";

export interface NewLine {
  passId: string;
  kind: LedgerKind;
  visits?: number;
  days?: number;
  bookingId?: string;
  note?: string;
  /** The closed days that this line makes up for. One line at most may have them for each pass. */
  closedDays?: Day[];
}

const postLines = namedStatement(sql`
  with line as (
    select "passId" as pass_id, kind, coalesce(visits, 0) as visits, coalesce(days, 0) as days,
      "bookingId" as booking_id, coalesce(note, '') as note, "closedDays" as closed_days
    from json_to_recordset(${arg("lines")})
      as given("passId" uuid, kind text, visits int, days int, "bookingId" uuid, note text, "closedDays" date[])
  ), changed as (
    update ${passes} set visits_left = visits_left + total.visits, expires_at = expires_at + total.days,
      closed_days = ${passes.closedDays} || total.closed_days
    from (
      select pass_id, sum(visits)::int as visits, sum(days)::int as days, max(closed_days) as closed_days
      from line group by pass_id
    ) as total
    where ${passes.id} = total.pass_id and ${passes.id} = any(array(select pass_id from line))
  ), covered as (
    update ${bookings}
    set (pass_id, pass_share) = (
      select pass_id, (select price::numeric / visits from ${passes} where id = line.pass_id and type_id is not null)
      from line where booking_id = ${bookings.id} and kind = 'visit'
    )
    where ${bookings.id} = any(array(select booking_id from line))
  )
  insert into ${passLedger} (studio_id, at, pass_id, kind, visits, days, booking_id, note)
  select ${arg("studioId")}, ${arg("now")}, pass_id, kind, visits, days, booking_id, note from line`);

/** The one way to change a pass's visits or expiry, or which pass a booking has used: the lines are the change. */
export function writeLedger(tx: StudioTx, lines: NewLine[]): void {
  if (lines.length === 0) return;
  tx.send(postLines({ studioId: tx.studio.id, now: tx.now, lines: JSON.stringify(lines) }));
}

/** The first line of each pass in `made`, for the statement that inserts them. */
export const openingLines = sql`
  insert into ${passLedger} (studio_id, pass_id, kind, visits, days, at)
  select studio_id, id, case when type_id is null then 'imported' else 'sold' end,
    coalesce(visits, 0), expires_at - starts_on + 1, created_at
  from made`;
