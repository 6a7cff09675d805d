import type { Bill } from "@studiolo/contract/money/shapes";
import type { PassChoice } from "@studiolo/contract/passes/shapes";
import { found, Refusal } from "@studiolo/contract/Refusal";
import type { List } from "@studiolo/contract/values";
import { dayText } from "@studiolo/contract/wording";
import { isWithinReach } from "../cards/isWithinReach";
import { logChanges } from "../db/logChanges";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { StudioTx } from "../db/studioTransaction";
import { refreshHolders } from "../money/refreshHolders";
import type { StaffActor } from "../platform/actor";
import { billsOf } from "./bills";
import { obstacleTo } from "./cover";
import { loadVisits, type BookedVisit } from "./loadVisits";
import { savePassChoice } from "./savePassChoice";
import { settleVisits } from "./visits";

function ownVisit(actor: StaffActor, visits: BookedVisit[]): BookedVisit {
  const visit = visits.find(({ trainerId }) => isWithinReach(actor, null, trainerId));
  return found(visit, "booking");
}

export async function listPassChoices(
  context: StudioContext,
  actor: StaffActor,
  { bookingId }: { bookingId: string },
): Promise<List<PassChoice>> {
  const { visits, wallet } = await loadVisits(context, [bookingId]);
  const visit = ownVisit(actor, visits);
  const usable = wallet.heldBy(visit.clientId).filter((pass) => !obstacleTo(pass, visit));
  return {
    items: usable.map(({ id, name, visitsLeft, expiresAt }) => ({ id, name, visitsLeft, expiresAt })),
  };
}

/** Paying by pass deducts a visit and makes no payment. */
export async function payByPass(
  tx: StudioTx,
  actor: StaffActor,
  { bookingId, passId, isUndo }: { bookingId: string; passId: string | null; isUndo?: boolean },
): Promise<Bill> {
  const loaded = await loadVisits(tx, [bookingId], passId);
  const visit = ownVisit(actor, loaded.visits);
  if (visit.status === "cancelled" && passId) throw new Refusal("booking_cancelled");

  if (!isUndo) savePassChoice(tx, [bookingId], passId);
  const losesCover = passId === null && !isUndo && !visit.paysInMoney;
  if (visit.passId !== passId || losesCover) {
    settleVisits(tx, loaded, passId);
    if (visit.passId === passId) refreshHolders(tx, [visit.clientId]);
    const withoutPass = visit.passId ? "Took the pass off" : "Chose no pass for";
    const summary = `${passId ? "Used a pass for" : withoutPass} the visit of ${dayText(visit.date)}`;
    logChanges(tx, actor, [{ about: "booking", aboutId: bookingId, clientId: visit.clientId, summary }]);
  }
  const bills = await billsOf(tx.db, [bookingId]);
  return only([...bills.values()]);
}
