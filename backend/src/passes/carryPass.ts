import { only } from "../db/sqlParts";
import type { StudioTx } from "../db/studioTransaction";
import { obstacleTo } from "./cover";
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
