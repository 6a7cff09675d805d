import type { HeldShare } from "./heldShares";
import type { Entry } from "./recordPayment";
import { spread } from "./spread";

/** Takes first what is shown as "to refund", and only then other money. */
function amountsToReturn(amount: number, held: HeldShare[]): Map<HeldShare, number> {
  const urgent = held.map((source) => ({ source, amount: Math.min(source.toRefund, source.line.amount) }));
  const rest = urgent.map((part) => ({ ...part, amount: part.source.line.amount - part.amount }));
  const returned = new Map<HeldShare, number>();
  for (const part of spread(amount, [...urgent, ...rest])) {
    returned.set(part.source, (returned.get(part.source) ?? 0) + part.amount);
  }
  return returned;
}

/** One negative entry for each payment that is touched. What would turn back into debt is waived. */
export function planRefund(amount: number, held: HeldShare[]): Entry[] {
  const unearnedLeft = new Map(held.map(({ line, unearned }) => [line.id, unearned]));
  const entries = new Map<string, Entry>();
  for (const [{ paymentId, clientId, method, line }, returned] of amountsToReturn(amount, held)) {
    const unearned = unearnedLeft.get(line.id) ?? 0;
    unearnedLeft.set(line.id, Math.max(0, unearned - returned));

    const entry = entries.get(paymentId) ?? { refundOfId: paymentId, clientId, method, shares: [] };
    entry.shares.push({ ...line, amount: -returned, waived: Math.max(0, returned - unearned) });
    entries.set(paymentId, entry);
  }
  return [...entries.values()];
}
