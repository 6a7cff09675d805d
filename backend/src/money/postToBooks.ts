import { sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { bookings } from "../db/tables/bookings";
import { openingBalances, takingsByMethod, takingsByStaff } from "../db/tables/money";
import { passes } from "../db/tables/passes";
import { paymentColumns } from "./paymentColumns";

const settle = (table: PgTable): SQL => sql`
  update ${table} as line set paid = line.paid + share.amount, waived = line.waived + share.waived
  from share where line.id = share.id and line.id = any(array(select id from share))`;

/**
 * Ends a statement that has defined `entry`, a payment's row, and `share (id, amount, waived)`, with one row
 * for each line. Every stored total moves here, in the same statement as the entry.
 */
export const postToBooks = sql`
  visits as (${settle(bookings)}),
  sold_passes as (${settle(passes)}),
  balances as (${settle(openingBalances)}),
  by_method as (
    insert into ${takingsByMethod} as total (studio_id, date, method, amount)
    select studio_id, date, method, (select sum(amount) from share) from entry
    on conflict (studio_id, date, method) do update set amount = total.amount + excluded.amount
  ),
  by_staff as (
    insert into ${takingsByStaff} as total (studio_id, date, staff_id, amount)
    select studio_id, date, taken_by_id, (select sum(amount) from share) from entry where taken_by_id is not null
    on conflict (studio_id, date, staff_id) do update set amount = total.amount + excluded.amount
  )
  select ${paymentColumns} from entry as payments`;
