import type { LimitedMail } from "@studiolo/contract/notices/mailLimits";
import { sql } from "drizzle-orm";
import { arg } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import { deliveries } from "../db/tables/notices";
import type { Mail } from "../platform/mail";
import { mailAllowance } from "./mailAllowance";
import { outboxStatement, queuedChannels } from "./outbox/outboxStatement";

const insertMail = outboxStatement(sql`
  with queued as (
    insert into ${deliveries} (studio_id, channel, address, content, counts_on, is_invitation)
    select ${arg("studioId")}, 'mail', ${arg("to")}, ${arg("content")},
      ${arg("today")}::date, kind = 'invitation'
    from (select ${arg("kind")}::text as kind) as mail
    where ${mailAllowance("typed")} > 0
      and (kind <> 'invitation' or ${mailAllowance("invitation")} > 0)
    returning channel
  )
  select ${queuedChannels}`);

/**
 * Sends the mail once the write has committed, with retries.
 * It counts against the studio's daily limit, past which nothing is queued and the answer is false.
 */
export async function queueMail(tx: StudioTx, { to, ...content }: Mail, kind: LimitedMail): Promise<boolean> {
  const { channels } = await insertMail(tx, { kind, to, content: JSON.stringify(content) });
  return channels.length > 0;
}
