import type { ImportTotals } from "@studiolo/contract/imports/routes";
import { countText } from "@studiolo/contract/wording";

/** "4 cards, 2 passes, 1 balance"; empty where nothing is added. */
export function totalsText({ newCards, passes, balances }: ImportTotals): string {
  const parts = [
    newCards > 0 && countText(newCards, "card"),
    passes > 0 && countText(passes, "pass", "passes"),
    balances > 0 && countText(balances, "balance"),
  ];
  return parts.filter(Boolean).join(", ");
}
