import { eq, sql } from "drizzle-orm";
import type { StudioTx } from "../db/studioTransaction";
import { payments, takingsByMethod, takingsByStaff } from "../db/tables/money";

/** Puts each payment on its day in another zone, and counts the daily takings again. */
export async function redatePayments({ db, studio }: StudioTx, timeZone: string): Promise<void> {
  const newDate = sql`(${payments.at} at time zone ${timeZone})::date`;
  await db
    .update(payments)
    .set({ date: newDate })
    .where(sql`${payments.studioId} = ${studio.id} and ${payments.date} <> ${newDate}`);

  const counted = sql`${payments} where studio_id = ${studio.id} and voided_at is null`;
  await db.delete(takingsByMethod).where(eq(takingsByMethod.studioId, studio.id));
  await db.execute(sql`
    insert into ${takingsByMethod} (studio_id, date, method, amount)
    select studio_id, date, method, sum(amount) from ${counted} group by 1, 2, 3`);
  await db.delete(takingsByStaff).where(eq(takingsByStaff.studioId, studio.id));
  await db.execute(sql`
    insert into ${takingsByStaff} (studio_id, date, staff_id, amount)
    select studio_id, date, taken_by_id, sum(amount) from ${counted} and taken_by_id is not null group by 1, 2, 3`);
}
