import { addMinutes } from "@studiolo/contract/time";
import { and, inArray, isNull, lt } from "drizzle-orm";
import { botHandshakes, bots, botUpdates, type BotRow } from "../db/tables/bots";
import { defineJob } from "../platform/jobs";
import type { Runtime } from "../platform/runtime";
import { botClient } from "./botClient";
import { webhookOf } from "./botSecrets";
import { markBotStopped } from "./markBotStopped";
import { MessengerFault } from "./messengers/Messenger";

const checkEveryMin = 60;
const checkedTogether = 50;
// Twice as long as any platform repeats an update.
const updateMemoryMin = 48 * 60;

async function checkBot(runtime: Runtime, bot: BotRow): Promise<void> {
  try {
    const isListening = await botClient(runtime, bot).hasWebhook(bot, webhookOf(runtime.settings, bot));
    if (!isListening) await markBotStopped(runtime, bot, "webhook_lost");
  } catch (error) {
    if (!(error instanceof MessengerFault)) throw error;
    if (error.code === "token_revoked") await markBotStopped(runtime, bot, error.code);
  }
}

/** Finds a revoked token or a lost webhook also while a bot has nothing to send. */
export const checkBots = defineJob({
  name: "checkBots",
  every: "* * * * *",
  async run(runtime) {
    const { db, clock } = runtime;
    const longestUnchecked = db
      .select({ id: bots.id })
      .from(bots)
      .where(and(isNull(bots.problem), lt(bots.checkedAt, addMinutes(clock.now(), -checkEveryMin))))
      .orderBy(bots.checkedAt)
      .limit(checkedTogether);
    const due = await db
      .update(bots)
      .set({ checkedAt: clock.now() })
      .where(inArray(bots.id, longestUnchecked))
      .returning();
    await Promise.all(due.map((bot) => checkBot(runtime, bot)));
  },
});

export const forgetOldBotRows = defineJob({
  name: "forgetOldBotRows",
  every: "29 * * * *",
  async run({ db, clock }) {
    await db.delete(botHandshakes).where(lt(botHandshakes.expiresAt, clock.now()));
    await db.delete(botUpdates).where(lt(botUpdates.at, addMinutes(clock.now(), -updateMemoryMin)));
  },
});
