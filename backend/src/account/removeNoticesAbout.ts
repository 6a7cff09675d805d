import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { conversations } from "../db/tables/inbox";
import { notices } from "../db/tables/notices";
import { passes } from "../db/tables/passes";
import { reviews } from "../db/tables/reviews";

// A session's notices are about many people, so there the card's name has to match too.
const deleteNotices = preparedSql(sql`
  with card as (select id, name from ${clients} where user_id = ${arg("userId")}),
  topic (id, words) as (
    select id, '' from ${conversations} where user_id = ${arg("userId")}
    union all select id, '' from ${reviews} where user_id = ${arg("userId")}
    union all select ${passes.id}, '' from ${passes} join card on card.id = client_id
    union all select session_id, card.name from ${bookings} join card on card.id = client_id
  )
  delete from ${notices} using topic
  where studio_id = ${arg("studioId")} and staff_id is not null
    and subject ->> 'id' = topic.id::text and strpos(title || ' ' || body, topic.words) > 0`);

/** What staff were told quotes the person's name, messages and reviews, so it goes with them. */
export async function removeNoticesAbout(tx: StudioTx, userId: string): Promise<void> {
  await deleteNotices(tx.db, { userId, studioId: tx.studio.id });
}
