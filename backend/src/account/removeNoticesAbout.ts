import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { bookings } from "../db/tables/bookings";
import { clients } from "../db/tables/clients";
import { conversations } from "../db/tables/inbox";
import { notices } from "../db/tables/notices";
import { passes } from "../db/tables/passes";
import { reviews } from "../db/tables/reviews";

// A session's notices each begin with a card's name. Going by the others' names also catches a card that was renamed.
const namesSomeoneElse = sql`exists (
  select from ${bookings} join ${clients} as other on other.id = client_id
  where session_id = topic.id and other.user_id is distinct from ${arg("userId")}
    and starts_with(${notices.body}, other.name || ':'))`;

const deleteNotices = preparedSql(sql`
  with card as (select id from ${clients} where user_id = ${arg("userId")}),
  topic (id) as (
    select id from ${conversations} where user_id = ${arg("userId")}
    union all select id from ${reviews} where user_id = ${arg("userId")}
    union all select ${passes.id} from ${passes} join card on card.id = client_id
    union all select session_id from ${bookings} join card on card.id = client_id
  )
  delete from ${notices} using topic
  where studio_id = ${arg("studioId")} and staff_id is not null
    and subject ->> 'id' = topic.id::text and not ${namesSomeoneElse}`);

/** What staff were told quotes the person's name, messages and reviews, so it goes with them. */
export async function removeNoticesAbout(tx: StudioTx, userId: string): Promise<void> {
  await deleteNotices(tx.db, { userId, studioId: tx.studio.id });
}
