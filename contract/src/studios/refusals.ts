import { refusalRule } from "../refusalRule";
import type { Day } from "../time";
import { dateText } from "../wording";

export const studiosRefusals = {
  slug_taken: refusalRule<{ suggestion: string }>(
    409,
    ({ suggestion }) => `This address is taken. "${suggestion}" is free.`,
    "slug",
  ),
  currency_locked: refusalRule(409, "The currency cannot change after the first payment.", "currency"),
  time_zone_clash: refusalRule<{ date: Day }>(
    409,
    ({ date }) =>
      `In this zone a clock change makes the schedule overlap on ${dateText(date)}. Change that day first.`,
    "timeZone",
  ),
  no_payment_provider: refusalRule(
    409,
    "Online payment needs a payment provider, and this server has none.",
    "onlinePayment",
  ),
};
