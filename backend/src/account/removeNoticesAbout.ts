import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { conversations } from "../db/tables/inbox";
import { notices } from "../db/tables/notices";
import { passes } from "../db/tables/passes";
import { reviews } from "../db/tables/reviews";

const deleteNotices = preparedSql(sql`
  with card as (select id from ${clients} where user_id = ${arg("userId")}),
  topic (id, booking_id) as (
    select session_id, ${bookings.id} from ${bookings} join card on card.id = client_id
    union all select id, null from ${conversations} where user_id = ${arg("userId")}
    union all select ${conversations.id}, null from ${conversations} join card on card.id = client_id
      where source = 'website'
    union all select id, null from ${reviews} where user_id = ${arg("userId")}
    union all select ${passes.id}, null from ${passes} join card on card.id = client_id
  )
  delete from ${notices} using topic
  where studio_id = ${arg("studioId")} and staff_id is not null
    and subject ->> 'id' = topic.id::text and ${notices.bookingId} is not distinct from topic.booking_id`);

/** What staff were told quotes the person's name, messages and reviews, so it goes with them. */
export async function removeNoticesAbout(tx: StudioTx, userId: string): Promise<void> {
  await deleteNotices(tx.db, { userId, studioId: tx.studio.id });
}
