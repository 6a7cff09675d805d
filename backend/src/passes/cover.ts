import type { PassObstacle } from "@studiolo/contract/passes/refusals";
import type { Pass } from "@studiolo/contract/passes/shapes";
import type { Day, DayRange } from "@studiolo/contract/time";
import { isUsedUp, lapseOn } from "./standing";

type PassFacts = Pick<
  Pass,
  "id" | "name" | "serviceIds" | "startsOn" | "expiresAt" | "visitsLeft" | "refunded"
>;

export interface CoverPass extends PassFacts {
  /** The cards that may use it. */
  clientIds: string[];
  freezes: DayRange[];
}

export interface Visit {
  bookingId: string;
  clientId: string;
  serviceId: string;
  date: Day;
}

/** Why the visit's day or service is outside the pass's terms. Staff may apply a pass before its start. */
export function obstacleInTerms(pass: CoverPass, visit: Visit): PassObstacle | null {
  const coversService = pass.serviceIds.length === 0 || pass.serviceIds.includes(visit.serviceId);
  return lapseOn(visit.date, pass) ?? (coversService ? null : "service");
}

/** Why staff cannot apply the pass to the visit. */
export function obstacleTo(pass: CoverPass, visit: Visit): PassObstacle | null {
  return isUsedUp(pass) ? "used" : obstacleInTerms(pass, visit);
}

/** Counts visits off passes in memory, so that marking and the forecast of cover follow one rule. */
export class Wallet {
  private readonly byCard = new Map<string, CoverPass[]>();

  /** Takes the passes in the order in which they expire. */
  constructor(passes: CoverPass[]) {
    for (const original of passes) {
      const pass = { ...original };
      for (const clientId of new Set(pass.clientIds)) {
        this.byCard.set(clientId, [...this.heldBy(clientId), pass]);
      }
    }
  }

  heldBy(clientId: string): CoverPass[] {
    return this.byCard.get(clientId) ?? [];
  }

  find(clientId: string, passId: string): CoverPass | undefined {
    return this.heldBy(clientId).find(({ id }) => id === passId);
  }

  firstUsable(visit: Visit): CoverPass | undefined {
    return this.heldBy(visit.clientId).find(
      (pass) => pass.startsOn <= visit.date && !obstacleTo(pass, visit),
    );
  }

  spend(pass: CoverPass): void {
    if (pass.visitsLeft !== null) pass.visitsLeft -= 1;
  }
}
