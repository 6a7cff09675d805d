import type { Pass, PassFreeze } from "@studiolo/contract/passes/shapes";
import { holdsDay } from "@studiolo/contract/passes/terms";
import type { Day, DayRange } from "@studiolo/contract/time";

export type Standing = Pick<Pass, "status" | "frozenFrom" | "frozenTo">;

export interface StoredPass extends Omit<Pass, keyof Standing> {
  /** Earliest first. */
  freezes: PassFreeze[];
}

export function isUsedUp({ refunded, visitsLeft }: Pick<Pass, "refunded" | "visitsLeft">): boolean {
  return refunded || visitsLeft === 0;
}

/** Why the pass does not run on that day. */
export function lapseOn(
  day: Day,
  pass: { expiresAt: Day; freezes: DayRange[] },
): "expired" | "frozen" | null {
  if (pass.expiresAt < day) return "expired";
  return pass.freezes.some((freeze) => holdsDay(freeze, day)) ? "frozen" : null;
}

/** This is the only place that derives a status. */
export function standingOn(day: Day, pass: StoredPass): Standing {
  const nextFreeze = pass.freezes.find(({ to }) => to >= day);
  return {
    status: isUsedUp(pass) ? "used" : (lapseOn(day, pass) ?? "active"),
    frozenFrom: nextFreeze?.from ?? null,
    frozenTo: nextFreeze?.to ?? null,
  };
}

/** The pass as it stands on that day, without its list of freezes. */
export function passOn<Stored extends StoredPass>(
  day: Day,
  stored: Stored,
): Omit<Stored, "freezes"> & Standing {
  const { freezes: _freezes, ...pass } = stored;
  return Object.assign(pass, standingOn(day, stored));
}
