import { moneyText } from "@studiolo/contract/currency";
import { countText, zoneName } from "@studiolo/contract/wording";

export function priceText(amount: number, currency: string): string {
  return amount === 0 ? "Free" : moneyText(amount, currency);
}

export function placesLeftText(freePlaces: number): string {
  return freePlaces > 0 ? `${countText(freePlaces, "place")} left` : "Full";
}

/** A page cannot know the visitor's zone, so it always names the studio's. */
export function zoneSentence(timeZone: string): string {
  return `All times are ${zoneName(timeZone)}.`;
}
