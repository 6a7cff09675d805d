import { moneyTopics } from "@studiolo/contract/money/routes";
import type { StudioTx } from "../db/studioTransaction";

// Keeps an event well within the 8,000 bytes of one NOTIFY.
const cardsPerEvent = 100;

/** Has the apps of the cards' holders fetch their passes and dues again. */
export function refreshHolders(tx: StudioTx, cardIds: string[]): void {
  const distinct = [...new Set(cardIds)];
  for (let first = 0; first < distinct.length; first += cardsPerEvent) {
    const clientIds = distinct.slice(first, first + cardsPerEvent);
    tx.emit({ type: "studio.changed", topics: moneyTopics }, { clientIds });
  }
}
