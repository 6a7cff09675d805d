import { countText } from "../wording";
import type { LedgerKind, PassTerms } from "./shapes";

/** "3 visits left" */
export function visitsLeftText({ visitsLeft }: { visitsLeft: number | null }): string {
  return visitsLeft === null ? "Unlimited visits" : `${countText(visitsLeft, "visit")} left`;
}

/** "8 visits · 30 days" */
export function termsText({ visits, validDays }: Pick<PassTerms, "visits" | "validDays">): string {
  const allowance = visits === null ? "Unlimited visits" : countText(visits, "visit");
  return `${allowance} · ${countText(validDays, "day")}`;
}

/** "+5 days", "−1 visit" */
export function gainText(count: number, unit: string): string {
  return `${count < 0 ? "−" : "+"}${countText(Math.abs(count), unit)}`;
}

export const ledgerLabels: Record<LedgerKind, string> = {
  sold: "Bought",
  imported: "Carried over",
  visit: "Visit",
  returned: "Visit given back",
  adjusted: "Visits adjusted",
  frozen: "Frozen",
  unfrozen: "Freeze ended early",
  extended: "Extended",
  closure: "Extended for closed days",
  shared: "Shared with the family",
  unshared: "No longer shared",
  refunded: "Refunded and ended",
  restored: "Refund undone",
};
