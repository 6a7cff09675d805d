import { groupBy } from "@studiolo/contract/groupBy";
import { aboutBooking } from "../bookings/aboutBooking";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { notifyStaff, notifyStaffMembers, type StaffNoticeDraft } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { datesText } from "./datesText";
import type { SeriesPlace } from "./restOfSeries";

/** Managers hear of all the card's dates in one notice, and each trainer of their own. */
export function tellStaffOfDates(
  tx: StudioTx,
  actor: Actor,
  places: SeriesPlace[],
  { name, ...news }: Pick<StaffNoticeDraft, "kind" | "title"> & { name: string },
): void {
  const draftFor = (dates: SeriesPlace[]): Required<StaffNoticeDraft> => ({
    ...news,
    body: `${name}: ${datesText(tx, dates)}`,
    ...aboutBooking(only(dates)),
  });
  const byTrainer = groupBy(places, ({ session }) => session.trainerId);
  if (byTrainer.size === 1) {
    notifyStaff(tx, actor, draftFor(places));
    return;
  }
  notifyStaff(tx, actor, { ...draftFor(places), staffId: undefined });
  notifyStaffMembers(tx, actor, [...byTrainer.values()].map(draftFor), { exceptRole: "manager" });
}
