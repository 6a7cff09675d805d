import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { refreshHolders } from "../money/refreshHolders";
import { obstacleTo } from "./cover";
import { writeLedger } from "./ledger";
import { loadVisits } from "./loadVisits";
import { settleVisits } from "./visits";

export interface PassToCarry {
  bookingId: string;
  passId: string;
}

/** Applies a cancelled booking's pass to the one that replaces it. Gives null where the pass cannot cover that. */
export async function carryPass(tx: StudioTx, { bookingId, passId }: PassToCarry): Promise<string | null> {
  const loaded = await loadVisits(tx, [bookingId], passId);
  const visit = only(loaded.visits);
  const pass = loaded.wallet.find(visit.clientId, passId);
  if (!pass || obstacleTo(pass, visit)) return null;
  settleVisits(tx, loaded, passId);
  return passId;
}

/** Moves a used visit to another booking of the card, whatever has become of the pass. */
export function moveUsedVisit(
  tx: StudioTx,
  { clientId, passId, fromId, toId }: { clientId: string; passId: string; fromId: string; toId: string },
): void {
  writeLedger(tx, [
    { passId, bookingId: fromId, kind: "returned", visits: 1 },
    { passId, bookingId: toId, kind: "visit", visits: -1 },
  ]);
  refreshHolders(tx, [clientId]);
}
