import { groupBy } from "@studiolo/contract/groupBy";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { notifyStaff, notifyStaffMembers, type NoticeDraft } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { datesText } from "./datesText";
import type { SeriesPlace } from "./restOfSeries";

/** Managers hear of all the card's dates in one notice, and each trainer of their own. */
export function tellStaffOfDates(
  tx: StudioTx,
  actor: Actor,
  places: SeriesPlace[],
  { name, ...news }: Pick<NoticeDraft, "kind" | "title"> & { name: string },
): void {
  const draftFor = (dates: SeriesPlace[]): NoticeDraft => ({
    ...news,
    body: `${name}: ${datesText(tx, dates)}`,
    subject: { type: "session", id: only(dates).booking.sessionId },
  });
  const byTrainer = groupBy(places, ({ session }) => session.trainerId);
  if (byTrainer.size === 1) {
    notifyStaff(tx, actor, { ...draftFor(places), trainerId: only(places).session.trainerId });
    return;
  }
  notifyStaff(tx, actor, draftFor(places));
  const drafts = [...byTrainer].map(([staffId, own]) => ({ ...draftFor(own), staffId }));
  notifyStaffMembers(tx, actor, drafts, { exceptRole: "manager" });
}
