import type { LimitedMail } from "@studiolo/contract/notices/mailLimits";
import { sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { deliveries } from "../db/tables/notices";
import type { Mail } from "../platform/mail";
import { mailAllowance } from "./mailAllowance";
import { wakeQueuedChannels } from "./outbox/wakeChannels";

const insertMail = preparedSql<{ isQueued: boolean }>(sql`
  with queued as (
    insert into ${deliveries} (studio_id, channel, address, content, counts_on, is_invitation)
    select ${arg("studioId")}, 'mail', ${arg("to")}, ${arg("content")},
      case when kind <> 'proved' then ${arg("today")}::date end, kind = 'invitation'
    from (select ${arg("kind")}::text as kind) as mail
    where (kind = 'proved' or ${mailAllowance("typed")} > 0)
      and (kind <> 'invitation' or ${mailAllowance("invitation")} > 0)
    returning channel
  )
  select ${wakeQueuedChannels} > 0 as "isQueued"`);

/**
 * Sends the mail once the write has committed, with retries. Unless its owner has proved the address,
 * it counts against the studio's daily limit, past which nothing is queued and the answer is false.
 */
export async function queueMail(
  { db, studio, today }: StudioTx,
  { to, ...content }: Mail,
  kind: "proved" | LimitedMail,
): Promise<boolean> {
  const values = { studioId: studio.id, today, kind, to, content: JSON.stringify(content) };
  return only(await insertMail(db, values)).isQueued;
}
