import { found, Refusal } from "@studiolo/contract/Refusal";
import type { StudioTx } from "../db/studioTransaction";
import { refreshHolders } from "../money/refreshHolders";
import { obstacleTo, type CoverPass, type Wallet } from "./cover";
import { writeLedger, type NewLine, type NewStatuses } from "./ledger";
import { loadVisits, type BookedVisit, type VisitsWithWallet } from "./loadVisits";

/** A pass's id, null for no pass, or undefined to leave the choice to the rules. */
export type PassWish = string | null | undefined;

/** The pass that each booking has used, by the booking's id. */
export type UsedPasses = Map<string, string | null>;

function passFor(wallet: Wallet, visit: BookedVisit, wish: PassWish): CoverPass | undefined {
  if (wish === null) return undefined;
  if (wish === undefined) return visit.paysInMoney ? undefined : wallet.firstUsable(visit);

  const wished = wallet.find(visit.clientId, wish);
  const obstacle = obstacleTo(found(wished, "pass"), visit);
  if (obstacle) throw new Refusal("pass_unusable", { obstacle });
  return wished;
}

export function settleVisits(
  tx: StudioTx,
  { visits, wallet }: VisitsWithWallet,
  wish: PassWish,
  marks?: NewStatuses,
): UsedPasses {
  const used: UsedPasses = new Map(visits.map(({ bookingId, passId }) => [bookingId, passId]));
  const unsettled = visits.filter(({ passId }) => (wish === undefined ? passId === null : passId !== wish));
  const lines: (NewLine & { clientId: string })[] = [];

  for (const visit of unsettled) {
    const { bookingId, clientId } = visit;
    const pass = passFor(wallet, visit, wish);
    if (visit.passId) lines.push({ bookingId, clientId, passId: visit.passId, kind: "returned", visits: 1 });
    if (pass) {
      wallet.spend(pass);
      lines.push({ bookingId, clientId, passId: pass.id, kind: "visit", visits: -1 });
    }
    used.set(bookingId, pass?.id ?? null);
  }
  writeLedger(tx, lines, marks);
  const cardIds = lines.map(({ clientId }) => clientId);
  refreshHolders(tx, cardIds);
  return used;
}

/** Has each booking use one visit, however often it is called. */
export async function deductVisits(tx: StudioTx, bookingIds: string[], wish?: PassWish): Promise<UsedPasses> {
  if (bookingIds.length === 0) return new Map();
  return settleVisits(tx, await loadVisits(tx, bookingIds, wish), wish);
}

/** Gives back the visit of each booking that has used one. */
export async function returnVisits(tx: StudioTx, bookingIds: string[]): Promise<void> {
  await deductVisits(tx, bookingIds, null);
}
