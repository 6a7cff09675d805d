import { chatLink } from "@studiolo/contract/bots/platforms";
import type { BotInvitation } from "@studiolo/contract/bots/routes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import { addMinutes, type Instant } from "@studiolo/contract/time";
import { and, eq, gt, isNull, or } from "drizzle-orm";
import type { Db } from "../db/connection";
import { botHandshakes, bots } from "../db/tables/bots";
import type { Runtime } from "../platform/runtime";
import { digest, randomSecret } from "../platform/secrets";
import type { BotChat } from "./chatLinks";

// Time to open the chat, give its code and confirm an e-mail.
const handshakeLifetimeMin = 30;

export async function startHandshake(
  { db, clock }: Runtime,
  botId: string,
  purpose: { secretHash: string } | { userId: string },
): Promise<BotInvitation> {
  const bot = found((await db.select().from(bots).where(eq(bots.id, botId)))[0], "bot");
  if (bot.problem) throw new Refusal("bot_stopped");
  const nonce = randomSecret();
  const expiresAt = addMinutes(clock.now(), handshakeLifetimeMin);
  await db.insert(botHandshakes).values({ ...purpose, botId, nonceHash: digest(nonce), expiresAt });
  return { nonce, link: chatLink(bot, nonce) };
}

/** Finds a nonce in a start command, in a pasted link or alone. */
export function nonceIn(text: string): string | undefined {
  return /(?<![\w-])[\w-]{43}(?![\w-])/.exec(text)?.[0];
}

/** Gives the handshake to the first chat that brings its nonce to its bot, and to no other. */
export async function claimHandshake(
  { db, now }: { db: Db; now: Instant },
  { botId, chatId }: BotChat,
  nonce: string,
): Promise<{ userId: string | null } | undefined> {
  const isThisOne = eq(botHandshakes.nonceHash, digest(nonce));
  const [handshake] = await db
    .update(botHandshakes)
    .set({ chatId })
    .where(
      and(
        isThisOne,
        eq(botHandshakes.botId, botId),
        gt(botHandshakes.expiresAt, now),
        or(isNull(botHandshakes.chatId), eq(botHandshakes.chatId, chatId)),
      ),
    )
    .returning({ userId: botHandshakes.userId });
  // A link is made at once, while a sign-in still needs its code.
  if (handshake?.userId) await db.delete(botHandshakes).where(isThisOne);
  return handshake;
}
