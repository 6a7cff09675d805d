import { found } from "@studiolo/contract/Refusal";
import { and, eq, sql } from "drizzle-orm";
import { arg, prepared, preparedSql } from "../db/prepared";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { bots } from "../db/tables/bots";
import { signIns } from "../db/tables/signIn";
import { broadcast } from "../platform/realtime/broadcast";
import { releaseWebhook } from "./botClient";

const isStudiosBot = and(eq(bots.id, arg("botId")), eq(bots.studioId, arg("studioId")));
const studioBot = prepared((db) => db.select().from(bots).where(isStudiosBot));

const deleteBot = preparedSql<{ userIds: string[] }>(sql`
  delete from ${bots} where ${isStudiosBot}
  returning array(select distinct user_id from ${signIns} where bot_id = ${bots.id}) as "userIds"`);

/** The call to the platform, which comes before the studio is locked. */
export async function unregisterBot(context: StudioContext, botId: string): Promise<string> {
  const [bot] = await studioBot(context.db).execute({ botId, studioId: context.studio.id });
  if (bot) await releaseWebhook(context.runtime, bot);
  return botId;
}

/** Its sign-ins, links and waiting messages go with it. */
export async function removeBot(tx: StudioTx, botId: string): Promise<void> {
  const [deleted] = await deleteBot(tx.db, { botId, studioId: tx.studio.id });
  const signedOut = found(deleted, "bot").userIds.map((signedOutUserId) => ({ signedOutUserId }));
  await broadcast(tx.db, signedOut);
}
