import { sql, type SQL } from "drizzle-orm";
import { arg } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { botLinks, bots } from "../db/tables/bots";
import { deliveries, mutedNotices, notices, pushTokens } from "../db/tables/notices";
import { emitInSql } from "../platform/realtime/broadcast";
import { outboxStatement, queuedChannels } from "./outbox/outboxStatement";
import type { PersonToCall } from "./peopleToCall";

// A notice that is switched off is stored as read, so it is listed but raises nothing.
const inOrder = sql`
  select *, (select count(*) > 0 from ${mutedNotices} where user_id = addressed.user_id and "group" = addressed."group")
    as is_read
  from addressed order by position`;

const storeNotices = sql`
  insert into ${notices}
    (id, studio_id, user_id, staff_id, needs_manager, kind, title, body, subject, booking_id, once_key, is_read, at)
  select id, ${arg("studioId")}, user_id, staff_id, needs_manager, kind, title, body, subject, "bookingId",
    "onceKey", is_read, ${arg("now")}
  from notice`;

const queueDeliveries = sql`
  insert into ${deliveries} (studio_id, notice_id, channel, address, bot_id, counts_on)
  select ${arg("studioId")}, notice.id, way.*
  from notice, lateral (
    select 'mail', mail_to, null::uuid, case when notice.user_id is null then ${arg("today")}::date end
    where mail_to is not null
    union all
    select 'push', notice.user_id::text, null, null
    where ${arg("hasPush")} and not is_read and exists (select from ${pushTokens} where user_id = notice.user_id)
    union all
    select bot.platform, link.chat_id, bot.id, null
    from ${botLinks} as link join ${bots} as bot on bot.id = link.bot_id
    where link.user_id = notice.user_id and bot.studio_id = ${arg("studioId")} and not link.is_blocked and not is_read
  ) as way
  returning channel`;

const recipient = {
  clientIds: sql`array_remove(array["clientId"], null)`,
  userIds: sql`case when "clientId" is null then array[user_id] else '{}' end`,
};

const tellSockets = sql`(
  select count(${emitInSql("notice.new", { noticeId: sql`id` }, recipient)}) from notice where user_id is not null
)`;

/**
 * One statement that stores notices, fills the outbox and tells the sockets.
 * `addressing` holds the common table expressions that lead from `draft` to `addressed`, which adds
 * `id`, `user_id`, `staff_id`, `needs_manager` and `mail_to` for each recipient.
 */
export function noticeWriter(
  addressing: SQL,
  toCall: SQL = sql`null`,
): (tx: StudioTx, values: Record<string, unknown>) => Promise<{ toCall: PersonToCall[] }> {
  const write = outboxStatement<{ toCall: PersonToCall[] }>(sql`
    with draft as (
      select * from json_to_recordset(${arg("drafts")}) as draft (
        position int, "clientId" uuid, "staffId" uuid, kind text, "group" text, "byMail" boolean,
        title text, body text, subject jsonb, "bookingId" uuid, "onceKey" text, until date
      )
    ), ${addressing}, notice as (${inOrder}), stored as (${storeNotices}), queued as (${queueDeliveries})
    select ${toCall} as "toCall", ${tellSockets}, ${queuedChannels}`);

  return (tx, values) => write(tx, { hasPush: tx.runtime.push !== undefined, ...values });
}
