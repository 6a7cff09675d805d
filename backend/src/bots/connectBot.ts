import type { BotPlatform } from "@studiolo/contract/bots/platforms";
import type { StudioBot } from "@studiolo/contract/bots/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { and, eq, sql } from "drizzle-orm";
import { endSignIns } from "../auth/signOut";
import { arg, prepared, preparedSql } from "../db/prepared";
import { only, selectList } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { botHandshakes, bots, type BotRow } from "../db/tables/bots";
import { signIns } from "../db/tables/signIn";
import { deliveryJobPrefix } from "../notices/outbox/outboxStatement";
import { clientWithToken, messengers } from "./botClient";
import { hookFor, sealToken, webhookOf } from "./botSecrets";
import { disconnectBot } from "./disconnectBot";
import { studioBotColumns } from "./listBots";
import { MessengerFault } from "./messengers/Messenger";
import { releaseWebhook } from "./releaseWebhook";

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

const botOfAnotherStudio = preparedSql(sql`
  select from ${bots}
  where platform = ${arg("platform")} and external_id = ${arg("externalId")} and studio_id <> ${arg("studioId")}`);

const presentBot = prepared((db) =>
  db
    .select()
    .from(bots)
    .where(and(eq(bots.studioId, arg("studioId")), eq(bots.platform, arg("platform")))),
);

const storeBot = preparedSql<StudioBot>(sql`
  insert into ${bots} (studio_id, platform, external_id, username, sealed_token, hook, checked_at)
  values (${arg("studioId")}, ${arg("platform")}, ${arg("externalId")}, ${arg("username")},
    ${arg("sealedToken")}, ${arg("hook")}, ${arg("now")})
  on conflict (studio_id, platform) do update
  set username = excluded.username, sealed_token = excluded.sealed_token, hook = excluded.hook,
    checked_at = excluded.checked_at, problem = null, paused_until = null
  returning ${selectList(studioBotColumns)}`);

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

  const [taken] = await botOfAnotherStudio(db, { studioId: studio.id, platform, ...identity });
  if (taken) throw new Refusal("bot_taken");

  const hook = hookFor(runtime.settings, studio.id, token);
  await client
    .addWebhook(identity, webhookOf(runtime.settings, { platform, hook }))
    .catch(refuseAs("bot_webhook_refused", platform));
  return { ...identity, platform, hook, sealedToken: sealToken(runtime.settings, studio.id, token) };
}

/** A new token for the same bot keeps its links. Sign-ins end either way, as the old token could forge them. */
async function retire(tx: StudioTx, former: BotRow, successor: CheckedBot): Promise<void> {
  if (former.externalId !== successor.externalId) return disconnectBot(tx, former.id);
  await endSignIns(tx.db, eq(signIns.botId, former.id));
  await tx.db.delete(botHandshakes).where(eq(botHandshakes.botId, former.id));
  if (former.hook !== successor.hook) await releaseWebhook.enqueue(tx.db, [former]);
}

export async function saveBot(tx: StudioTx, checked: CheckedBot): Promise<StudioBot> {
  const values = { studioId: tx.studio.id, now: tx.now, ...checked };
  const [former] = await presentBot(tx.db).execute(values);
  if (former) await retire(tx, former, checked);
  // What waited while the bot was stopped goes out now.
  tx.jobsToWake.add(deliveryJobPrefix + checked.platform);
  return only(await storeBot(tx.db, values));
}
