import { claimHandshake, nonceIn } from "../auth/botHandshakes";
import { isLinkOf, linkChat, removeLinks, type KnownChat } from "../auth/chatLinks";
import type { StudioTx } from "../db/studioTransaction";
import { say, type BotReply } from "./queueReplies";

function announceLinkChange(tx: StudioTx, userId: string): void {
  tx.emit({ type: "studio.changed", topics: ["bots"] }, { userIds: [userId], staff: [] });
}

async function answerNonce(tx: StudioTx, chat: KnownChat, nonce: string): Promise<BotReply> {
  const handshake = await claimHandshake(tx, chat, nonce);
  if (!handshake) return say("This link has expired or was already used. Start again in Studiolo.");
  const { userId } = handshake;
  if (!userId) return { type: "code" };

  // Otherwise a link passed on by someone else would take over this chat's sign-ins.
  const { owner } = chat;
  if (owner && owner.userId !== userId) {
    return say(
      "This chat is linked to another account. Send /stop to unlink it, then start again in Studiolo.",
    );
  }
  await linkChat(tx.db, chat, userId);
  announceLinkChange(tx, userId);
  return say(`Linked. News from ${tx.studio.name} will arrive here. Send /stop to unlink this chat.`);
}

async function answerStop(tx: StudioTx, chat: KnownChat): Promise<BotReply> {
  const { owner } = chat;
  if (!owner) return say("This chat is not linked, so nothing is sent here.");
  await removeLinks(tx.db, isLinkOf(chat));
  announceLinkChange(tx, owner.userId);
  return say(`Unlinked. News from ${tx.studio.name} will no longer arrive here.`);
}

/** Null where the message is for the studio's people to answer. */
export async function answerText(
  tx: StudioTx,
  chat: KnownChat,
  text: string,
  isReadByStaff: boolean,
): Promise<BotReply | null> {
  if (/^\/stop\b/i.test(text)) return answerStop(tx, chat);
  const nonce = nonceIn(text);
  if (nonce) return answerNonce(tx, chat, nonce);
  if (isReadByStaff && !text.startsWith("/start")) return null;
  return say(
    `This bot sends reminders and news from ${tx.studio.name}. ` +
      `To link it, book or write to the studio, open Studiolo: ${tx.runtime.settings.publicUrl}/app`,
  );
}
