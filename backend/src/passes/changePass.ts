import type { Pass } from "@studiolo/contract/passes/shapes";
import { visitsLeftText } from "@studiolo/contract/passes/wording";
import { dateText } from "@studiolo/contract/wording";
import { logChanges, type Change } from "../db/logChanges";
import type { StudioTx } from "../db/studioTransaction";
import { refreshHolders } from "../money/refreshHolders";
import { notifyClients, type NoticeDraft } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { findPass } from "./findPass";
import { writeLedger, type NewLine } from "./ledger";

export interface PassNews {
  /** As it is after the change. */
  pass: Pick<Pass, "id" | "clientId" | "name" | "visitsLeft" | "expiresAt" | "refunded">;
  /** Follows the word "Pass": "extended by 5 days". */
  happened: string;
}

function asChange({ pass, happened }: PassNews): Change {
  return {
    about: "pass",
    aboutId: pass.id,
    clientId: pass.clientId,
    summary: `Pass ${happened}: ${pass.name}`,
  };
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

export function logPassNews(tx: StudioTx, actor: Actor | null, news: PassNews[]): void {
  const cardIds = news.map(({ pass }) => pass.clientId);
  logChanges(tx, actor, news.map(asChange));
  refreshHolders(tx, cardIds);
}

export function announcePass(tx: StudioTx, actor: Actor | null, news: PassNews): void {
  logPassNews(tx, actor, [news]);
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
