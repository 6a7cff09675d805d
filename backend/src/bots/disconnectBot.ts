import { found } from "@studiolo/contract/Refusal";
import { getTableColumns, sql } from "drizzle-orm";
import { arg, preparedSql } from "../db/prepared";
import { selectList } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { bots, type BotRow } from "../db/tables/bots";
import { signIns } from "../db/tables/signIn";
import { together } from "../db/together";
import { broadcast } from "../platform/realtime/broadcast";
import { releaseWebhook } from "./releaseWebhook";

const deleteBot = preparedSql<BotRow & { userIds: string[] }>(sql`
  delete from ${bots} where id = ${arg("botId")} and studio_id = ${arg("studioId")}
  returning ${selectList(getTableColumns(bots))},
    array(select distinct user_id from ${signIns} where bot_id = ${bots.id}) as "userIds"`);

/** Its sign-ins, links and waiting messages go with it. */
export async function disconnectBot({ db, studio }: StudioTx, botId: string): Promise<void> {
  const [deleted] = await deleteBot(db, { botId, studioId: studio.id });
  const { userIds, ...bot } = found(deleted, "bot");
  const signedOut = userIds.map((signedOutUserId) => ({ signedOutUserId }));
  await together(broadcast(db, signedOut), releaseWebhook.enqueue(db, [bot]));
}
