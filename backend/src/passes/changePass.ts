import type { Pass } from "@studiolo/contract/passes/shapes";
import { visitsLeftText } from "@studiolo/contract/passes/wording";
import { dateText } from "@studiolo/contract/wording";
import { logChanges } from "../db/logChanges";
import type { StudioTx } from "../db/studioTransaction";
import { refreshHolders } from "../money/refreshHolders";
import { notifyClients, type NoticeDraft } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { findPass } from "./findPass";
import { writeLedger, type NewLine } from "./ledger";

interface PassNews {
  /** As it is after the change. */
  pass: Pick<Pass, "id" | "clientId" | "name" | "visitsLeft" | "expiresAt" | "refunded">;
  /** Follows the word "Pass": "extended by 5 days". */
  happened: string;
}

export function passLogText(happened: string, { name }: { name: string }): string {
  return `Pass ${happened}: ${name}`;
}

function asNotice({ pass, happened }: PassNews): NoticeDraft & { clientId: string } {
  const standing = `${visitsLeftText(pass)}, valid until ${dateText(pass.expiresAt)}`;
  return {
    kind: "pass_changed",
    clientId: pass.clientId,
    title: `Pass ${happened}`,
    body: pass.refunded ? `${pass.name} can no longer be used.` : `${pass.name}: ${standing}.`,
    subject: { type: "pass", id: pass.id },
  };
}

export function announcePass(tx: StudioTx, actor: Actor | null, news: PassNews): void {
  const { id: aboutId, clientId } = news.pass;
  logChanges(tx, actor, [
    { about: "pass", aboutId, clientId, summary: passLogText(news.happened, news.pass) },
  ]);
  refreshHolders(tx, [clientId]);
  notifyClients(tx, [asNotice(news)]);
}

/** Reads the pass as a change has left it, and tells the change log and the holder. */
export async function announceChange(
  tx: StudioTx,
  actor: Actor,
  happened: string,
  passId: string,
): Promise<Pass> {
  const pass = await findPass(tx, passId);
  announcePass(tx, actor, { pass, happened });
  return pass;
}

/** A change that is one ledger line. */
export async function changePass(tx: StudioTx, actor: Actor, happened: string, line: NewLine): Promise<Pass> {
  writeLedger(tx, [line]);
  return announceChange(tx, actor, happened, line.passId);
}
