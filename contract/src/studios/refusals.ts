import { refusalRule } from "../refusalRule";

export const studiosRefusals = {
  slug_taken: refusalRule<{ suggestion: string }>(
    409,
    ({ suggestion }) => `This address is taken. "${suggestion}" is free.`,
    "slug",
  ),
  currency_locked: refusalRule(409, "The currency cannot change after the first payment.", "currency"),
  no_payment_provider: refusalRule(
    409,
    "Online payment needs a payment provider, and this server has none.",
    "onlinePayment",
  ),
};
