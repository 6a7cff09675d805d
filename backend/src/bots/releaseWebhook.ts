import { and, eq } from "drizzle-orm";
import { bots, type BotRow } from "../db/tables/bots";
import { defineJob } from "../platform/jobs";
import type { Runtime } from "../platform/runtime";
import { botClient } from "./botClient";
import { webhookOf } from "./botSecrets";

async function presentRowOf({ db }: Runtime, { platform, externalId }: BotRow): Promise<BotRow | undefined> {
  const [bot] = await db
    .select()
    .from(bots)
    .where(and(eq(bots.platform, platform), eq(bots.externalId, externalId)));
  return bot;
}

async function release(runtime: Runtime, former: BotRow): Promise<void> {
  const present = await presentRowOf(runtime, former);
  if (present?.hook === former.hook) return;
  // A new token usually means that the former one has been revoked.
  await botClient(runtime, present ?? former).removeWebhook(former, webhookOf(runtime.settings, former));

  const connectedMeanwhile = !present && (await presentRowOf(runtime, former));
  if (connectedMeanwhile) {
    const webhook = webhookOf(runtime.settings, connectedMeanwhile);
    await botClient(runtime, connectedMeanwhile).addWebhook(connectedMeanwhile, webhook);
  }
}

/** A courtesy to the platform once a bot has been removed or replaced. It is not worth keeping the token for a retry. */
export const releaseWebhook = defineJob<BotRow>({
  name: "releaseWebhook",
  run: (runtime, former) =>
    release(runtime, former).catch((error: unknown) =>
      runtime.log.debug({ err: error, platform: former.platform }, "webhook not removed"),
    ),
});
