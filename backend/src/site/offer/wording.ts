import { moneyText } from "@studiolo/contract/currency";
import { zoneName } from "@studiolo/contract/wording";

export function priceText(amount: number, currency: string): string {
  return amount === 0 ? "Free" : moneyText(amount, currency);
}

/** A page cannot know the visitor's zone, so it always names the studio's. */
export function zoneSentence(timeZone: string): string {
  return `All times are ${zoneName(timeZone)}.`;
}
