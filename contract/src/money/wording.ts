import { moneyText } from "../currency";
import type { Bill, PaymentMethod } from "./shapes";

export const methodLabels: Record<PaymentMethod, string> = {
  cash: "Cash",
  card: "Card",
  transfer: "Transfer",
  online: "Online",
};

/** "8 visits · 3 left", "€8.00 due", "Paid", or nothing where no money is involved. */
export function billText({ paid, due, toRefund, cover }: Bill, currency: string): string {
  if (toRefund > 0) return `${moneyText(toRefund, currency)} to refund`;
  if (cover) return cover.visitsLeft === null ? cover.name : `${cover.name} · ${cover.visitsLeft} left`;
  if (due > 0) return `${moneyText(due, currency)} due`;
  return paid > 0 ? "Paid" : "";
}
