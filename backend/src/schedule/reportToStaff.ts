import { groupBy } from "@studiolo/contract/groupBy";
import { hasEnded } from "@studiolo/contract/schedule/hasEnded";
import type { Session } from "@studiolo/contract/schedule/shapes";
import { logChanges } from "../db/logChanges";
import type { StudioTx } from "../db/studioTransaction";
import { notifyStaffMembers } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { messageBody, shortList } from "./messageBody";

/** Why the schedule changes. */
export interface Cause {
  /** The manager's words to everyone who is told. */
  note?: string;
  /** The trainer whose request it is. They hear of the decision instead. */
  askedBy?: string | null;
}

interface Report<Item> {
  happened: string;
  sessions: Item[];
  describe(session: Item): string;
}

/** One message for each trainer, about their sessions that are still to come. */
export function tellTrainers<Item extends Session>(
  tx: StudioTx,
  actor: Actor | null,
  { note, askedBy }: Cause,
  { happened, sessions, describe }: Report<Item>,
): void {
  const news = sessions.filter((session) => session.trainerId !== askedBy && !hasEnded(session, tx.now));
  const drafts = [...groupBy(news, ({ trainerId }) => trainerId)].map(([staffId, own]) => ({
    staffId,
    kind: "schedule_changed" as const,
    title: "Your schedule changed",
    body: messageBody(`${happened}: ${shortList(own.map(describe))}`, note),
  }));
  notifyStaffMembers(tx, actor, drafts);
}

/** Writes one line in the change log, and tells the trainers. */
export function reportToStaff<Item extends Session>(
  tx: StudioTx,
  actor: Actor | null,
  cause: Cause,
  report: Report<Item>,
): void {
  const [first, ...others] = report.sessions;
  if (!first) return;
  const more = others.length > 0 ? `, and ${others.length} more` : "";
  const summary = `${report.happened}: ${report.describe(first)}${more}`;
  logChanges(tx, actor, [{ about: "session", aboutId: first.id, summary }]);
  tellTrainers(tx, actor, cause, report);
}
