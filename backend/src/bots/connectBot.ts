import type { BotPlatform } from "@studiolo/contract/bots/platforms";
import type { StudioBot } from "@studiolo/contract/bots/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { and, eq, ne } from "drizzle-orm";
import { endSignIns } from "../auth/signOut";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { botHandshakes, bots, type BotRow } from "../db/tables/bots";
import { signIns } from "../db/tables/signIn";
import { scheduleNextRound } from "../notices/outbox/outbox";
import { clientWithToken, messengers, releaseWebhook } from "./botClient";
import { hookFor, sealToken, webhookOf } from "./botSecrets";
import { studioBotColumns } from "./listBots";
import { MessengerFault } from "./messengers/Messenger";

type CheckedBot = Pick<BotRow, "platform" | "externalId" | "username" | "sealedToken" | "hook">;

function refuseAs(
  usual: "bot_token_refused" | "bot_webhook_refused",
  platform: BotPlatform,
): (fault: unknown) => never {
  return (fault) => {
    if (!(fault instanceof MessengerFault)) throw fault;
    if (fault.code === "lacks_rights") throw new Refusal("bot_lacks_rights");
    const isPassing = fault.code === "unavailable" || fault.code === "too_fast";
    throw new Refusal(isPassing ? "messenger_unavailable" : usual, { platform });
  };
}

async function presentBot({ db, studio }: StudioContext, platform: BotPlatform): Promise<BotRow | undefined> {
  const [bot] = await db
    .select()
    .from(bots)
    .where(and(eq(bots.studioId, studio.id), eq(bots.platform, platform)));
  return bot;
}

/** Checks the token and registers the webhook. Nothing is stored yet, so a failure leaves the present bot as it is. */
export async function registerBot(
  context: StudioContext,
  { platform, token: pasted }: { platform: BotPlatform; token: string },
): Promise<CheckedBot> {
  const { db, studio, runtime } = context;
  const token = messengers[platform].tokenPattern.exec(pasted)?.[0];
  if (!token) throw new Refusal("bot_token_refused", { platform });
  const client = clientWithToken(runtime, platform, token);
  const identity = await client.identify().catch(refuseAs("bot_token_refused", platform));

  const isSameBot = and(eq(bots.platform, platform), eq(bots.externalId, identity.externalId));
  if ((await db.$count(bots, and(isSameBot, ne(bots.studioId, studio.id)))) > 0)
    throw new Refusal("bot_taken");

  const hook = hookFor(runtime.settings, studio.id, token);
  await client
    .addWebhook(identity, webhookOf(runtime.settings, { platform, hook }))
    .catch(refuseAs("bot_webhook_refused", platform));

  const former = await presentBot(context, platform);
  if (former && former.hook !== hook) {
    await releaseWebhook(runtime, former, former.externalId === identity.externalId ? client : undefined);
  }
  return { ...identity, platform, hook, sealedToken: sealToken(runtime.settings, studio.id, token) };
}

/** A new token for the same bot keeps its links. Sign-ins end either way, as the old token could forge them. */
export async function saveBot(tx: StudioTx, checked: CheckedBot): Promise<StudioBot> {
  const { db, studio, now } = tx;
  const former = await presentBot(tx, checked.platform);
  if (former) {
    await endSignIns(db, eq(signIns.botId, former.id));
    await db.delete(botHandshakes).where(eq(botHandshakes.botId, former.id));
    if (former.externalId !== checked.externalId) await db.delete(bots).where(eq(bots.id, former.id));
  }
  const state = { ...checked, problem: null, pausedUntil: null, checkedAt: now };
  const saved = await db
    .insert(bots)
    .values({ ...state, studioId: studio.id })
    .onConflictDoUpdate({ target: [bots.studioId, bots.platform], set: state })
    .returning(studioBotColumns);
  // What waited while the bot was stopped goes out now.
  await scheduleNextRound(db, { channel: checked.platform });
  return only(saved);
}
