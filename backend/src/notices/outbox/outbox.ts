import type { NoticeKind } from "@studiolo/contract/notices/kinds";
import type { PushPayload } from "@studiolo/contract/push";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../../db/prepared";
import { bots } from "../../db/tables/bots";
import { deliveries, notices, type DeliveryRow } from "../../db/tables/notices";
import { studios } from "../../db/tables/studios";
import { isStillTheirs } from "../noticeScope";
import { isReminderStillTrue } from "../reminderKey";
import { deliveryJobPrefix } from "./outboxStatement";

export interface OutgoingNotice extends PushPayload {
  kind: NoticeKind;
  hasAccount: boolean;
}

/** A row of the outbox that this process has claimed. It carries a notice or content of its own. */
export type Delivery<Content> = Pick<DeliveryRow, "seq" | "address" | "botId" | "attempts"> & {
  studio: { name: string; slug: string };
  isOutdated: boolean;
} & ({ notice: OutgoingNotice; content: null } | { notice: null; content: Content });

// One person's notices go out one at a time and in order, also after an outage.
const isNextInLine = sql`waiting.channel = ${arg("channel")} and waiting.outcome is null
  and (waiting.notice_id is null or not exists (
    select from ${deliveries} as earlier
    where earlier.address = waiting.address and earlier.seq < waiting.seq and earlier.outcome is null
      and earlier.notice_id is not null and earlier.bot_id is not distinct from waiting.bot_id
  ))
  and not exists (
    select from ${bots} where id = waiting.bot_id and (problem is not null or paused_until > now())
  )`;

/** Claiming moves a row's due time past any send, so what a killed process held comes due again by itself. */
export const claimDeliveries = preparedSql<Delivery<unknown>>(sql`
  with claimed as (
    update ${deliveries} set attempts = attempts + 1, due_at = now() + interval '90 seconds'
    where seq = any(array(
      select seq from ${deliveries} as waiting where ${isNextInLine} and due_at <= now()
      order by due_at limit 10 for update skip locked
    ))
    returning *
  )
  select claimed.seq, address, bot_id as "botId", attempts, content,
    (select json_build_object('name', name, 'slug', slug) from ${studios} where id = claimed.studio_id) as studio,
    expires_at < now() or not coalesce(about.is_current, true) as "isOutdated", about.notice
  from claimed left join lateral (
    select ${isStillTheirs(notices.userId)} and (kind <> 'reminder' or ${isReminderStillTrue}) as is_current,
      json_build_object(
        'noticeId', id, 'studioId', studio_id, 'forStaff', staff_id is not null, 'kind', kind,
        'title', title, 'body', body, 'subject', subject, 'hasAccount', user_id is not null
      ) as notice
    from ${notices} where id = claimed.notice_id
  ) as about on true`);

export const finishDelivery = preparedSql(sql`
  update ${deliveries} set outcome = ${arg("outcome")}, content = null where seq = ${arg("seq")}`);

export const postponeDelivery = preparedSql(sql`
  update ${deliveries} set due_at = now() + make_interval(secs => ${arg("seconds")}) where seq = ${arg("seq")}`);

/** Runs the channel's job again when its next row comes due or a bot's pause ends. Equal wishes make one job. */
export const scheduleNextRound = preparedSql(sql`
  select graphile_worker.add_job(job, run_at => due_at, job_key => job || ' ' || due_at)
  from (
    select ${deliveryJobPrefix}::text || ${arg("channel")} as job, least(
      (select due_at from ${deliveries} as waiting where ${isNextInLine} order by due_at limit 1),
      (select min(paused_until) from ${bots} where platform = ${arg("channel")} and paused_until > now())
    ) as due_at
    offset 0
  ) as round
  where due_at is not null`);
