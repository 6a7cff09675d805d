import { groupBy } from "@studiolo/contract/groupBy";
import { countText } from "@studiolo/contract/wording";
import { aboutBooking } from "../bookings/aboutBooking";
import type { FoundBooking } from "../bookings/findBooking";
import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { notifyStaff, notifyStaffMembers, type StaffNoticeDraft } from "../notices/notify";
import type { Actor } from "../platform/actor";
import { messageBody, shortList } from "../schedule/messageBody";
import { sessionText } from "../sessions/findSession";

/** Managers hear of all the cancelled bookings in one notice, and each trainer of their own. It names nobody. */
export function tellStaffOfLeaving(tx: StudioTx, actor: Actor, cancelled: FoundBooking[]): void {
  if (cancelled.length === 0) return;
  const draftFor = (places: FoundBooking[]): Required<StaffNoticeDraft> => ({
    kind: "client_cancelled",
    title: `${countText(places.length, "booking")} cancelled`,
    body: messageBody(
      `A ${tx.words.client} deleted their account.`,
      shortList(places.map(({ session }) => sessionText(tx, session))),
    ),
    ...aboutBooking(only(places)),
  });
  const byTrainer = groupBy(cancelled, ({ session }) => session.trainerId);
  notifyStaff(tx, actor, { ...draftFor(cancelled), staffId: undefined });
  notifyStaffMembers(tx, actor, [...byTrainer.values()].map(draftFor), { exceptRole: "manager" });
}
