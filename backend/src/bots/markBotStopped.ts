import { botProblemText, platformNames, type BotProblem } from "@studiolo/contract/bots/platforms";
import { and, eq, isNull } from "drizzle-orm";
import { studioTransaction } from "../db/studioTransaction";
import { bots, type BotRow } from "../db/tables/bots";
import { notifyStaff } from "../notices/notify";
import type { Runtime } from "../platform/runtime";

/** Holds the bot's messages until it is connected again, and tells the managers once. */
export function markBotStopped(runtime: Runtime, bot: BotRow, problem: BotProblem): Promise<void> {
  return studioTransaction(runtime, { studioId: bot.studioId, topics: ["bots"] }, async (tx) => {
    // Each connection seals its token anew, so a bot that was connected again meanwhile is left alone.
    const isUnchanged = and(eq(bots.id, bot.id), eq(bots.sealedToken, bot.sealedToken), isNull(bots.problem));
    const stopped = await tx.db.update(bots).set({ problem }).where(isUnchanged).returning({ id: bots.id });
    if (stopped.length === 0) return;
    notifyStaff(tx, null, {
      kind: "bot_stopped",
      title: `Your ${platformNames[bot.platform]} bot has stopped`,
      body: botProblemText(bot.platform, problem),
      subject: { type: "bot", id: bot.id },
    });
  });
}
