import { found } from "@studiolo/contract/Refusal";
import { and, eq } from "drizzle-orm";
import { endSignIns } from "../auth/signOut";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { bots, type BotRow } from "../db/tables/bots";
import { signIns } from "../db/tables/signIn";
import { releaseWebhook } from "./botClient";

async function studioBot({ db, studio }: StudioContext, botId: string): Promise<BotRow | undefined> {
  const [bot] = await db
    .select()
    .from(bots)
    .where(and(eq(bots.id, botId), eq(bots.studioId, studio.id)));
  return bot;
}

/** The call to the platform, which comes before the studio is locked. */
export async function unregisterBot(context: StudioContext, botId: string): Promise<string> {
  const bot = await studioBot(context, botId);
  if (bot) await releaseWebhook(context.runtime, bot);
  return botId;
}

/** Its links and waiting messages go with it. */
export async function removeBot(tx: StudioTx, botId: string): Promise<void> {
  const { id } = found(await studioBot(tx, botId), "bot");
  await endSignIns(tx.db, eq(signIns.botId, id));
  await tx.db.delete(bots).where(eq(bots.id, id));
}
