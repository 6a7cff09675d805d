import { moneyText } from "../currency";
import type { Words } from "../vocabulary";
import type { PayRate } from "./shapes";

/** "€15.00 per class", "€10.00 per hour" or "40% of visits". */
export function rateText(
  { rateType, rate }: Pick<PayRate, "rateType" | "rate">,
  currency: string,
  words: Words,
): string {
  if (rateType === "percent") return `${rate}% of visits`;
  return `${moneyText(rate, currency)} per ${rateType === "hour" ? "hour" : words.session}`;
}
