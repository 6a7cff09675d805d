import { sql } from "drizzle-orm";
import { codeLifetimeMin } from "../auth/codes";
import { arg } from "../db/prepared";
import type { StudioTx } from "../db/studioTransaction";
import type { BotRow } from "../db/tables/bots";
import { deliveries } from "../db/tables/notices";
import { outboxStatement, queuedChannels } from "../notices/outbox/outboxStatement";
import type { BotMessage } from "./messengers/Messenger";

/** A sign-in code is made only as it is sent, so that it is never stored in the clear. */
export type BotReply =
  ({ type: "message" } & BotMessage) | { type: "code" } | { type: "pressSeen"; pressId: string };

export function say(text: string, button?: BotMessage["button"]): BotReply {
  return { type: "message", text, button };
}

// Nobody waits longer for an answer than a code lives.
const insertReplies = outboxStatement(sql`
  with queued as (
    insert into ${deliveries} (studio_id, channel, bot_id, address, content, expires_at)
    select ${arg("studioId")}, ${arg("platform")}, ${arg("id")}, ${arg("chatId")}, reply,
      now() + make_interval(mins => ${codeLifetimeMin})
    from jsonb_array_elements(${arg("replies")}) as reply
    returning channel
  )
  select ${queuedChannels}`);

export function queueReplies(tx: StudioTx, bot: BotRow, chatId: string, replies: BotReply[]): void {
  if (replies.length > 0) void insertReplies(tx, { chatId, replies: JSON.stringify(replies), ...bot });
}
