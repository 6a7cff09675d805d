import type { BotInvitation } from "@studiolo/contract/bots/routes";
import { Refusal } from "@studiolo/contract/Refusal";
import { and, eq, gt, type SQL } from "drizzle-orm";
import { botHandshakes, bots } from "../db/tables/bots";
import { spendQuota } from "../platform/quotas";
import type { Runtime } from "../platform/runtime";
import { digest, randomSecret } from "../platform/secrets";
import { startHandshake } from "./botHandshakes";
import { codeSubjectOf, findChatOwner, linkChat } from "./chatLinks";
import { spendCode } from "./codes";

function isHandshakeOf({ clock }: Runtime, secret: string): SQL | undefined {
  return and(eq(botHandshakes.secretHash, digest(secret)), gt(botHandshakes.expiresAt, clock.now()));
}

/** The secret stays in the app and the nonce goes to the chat, so whoever sees only the chat cannot sign in. */
export async function startBotSignIn(
  runtime: Runtime,
  botId: string,
  networkAddress: string,
): Promise<BotInvitation & { secret: string }> {
  await spendQuota(runtime, "codesPerNetwork", networkAddress);
  const secret = randomSecret();
  return { secret, ...(await startHandshake(runtime, botId, { secretHash: digest(secret) })) };
}

/** The account of the chat whose code this is. A chat without one is remembered as proved, and refused. */
export async function proveChat(
  runtime: Runtime,
  secret: string,
  code: string,
): Promise<{ userId: string; studioId: string; botId: string }> {
  const { db } = runtime;
  const [handshake] = await db
    .select({ botId: bots.id, studioId: bots.studioId, chatId: botHandshakes.chatId })
    .from(botHandshakes)
    .innerJoin(bots, eq(bots.id, botHandshakes.botId))
    .where(isHandshakeOf(runtime, secret));
  if (!handshake?.chatId) throw new Refusal("wrong_code");
  const { botId, studioId, chatId } = handshake;
  await spendCode(runtime, codeSubjectOf({ botId, chatId }), code);

  const owner = await findChatOwner(db, { botId, chatId });
  // Giving a name is an account setting, so an account that still lacks one needs its e-mail too.
  if (!owner?.name) {
    await db.update(botHandshakes).set({ isChatProved: true }).where(isHandshakeOf(runtime, secret));
    throw new Refusal("chat_not_linked");
  }
  await db.delete(botHandshakes).where(isHandshakeOf(runtime, secret));
  return { userId: owner.userId, studioId, botId };
}

/** Links the chat that this secret's holder has proved, if any, to the account whose e-mail they have proved. */
export async function linkProvedChat(runtime: Runtime, secret: string, userId: string): Promise<void> {
  const [proved] = await runtime.db
    .delete(botHandshakes)
    .where(and(isHandshakeOf(runtime, secret), botHandshakes.isChatProved))
    .returning();
  if (proved?.chatId) await linkChat(runtime.db, { botId: proved.botId, chatId: proved.chatId }, userId);
}
