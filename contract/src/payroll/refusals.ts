import { moneyText } from "../currency";
import { refusalRule } from "../refusalRule";

export const payrollRefusals = {
  payout_over_balance: refusalRule<{ balance: number; currency: string }>(
    409,
    ({ balance, currency }) =>
      balance > 0
        ? `A payout cannot be more than the balance of ${moneyText(balance, currency)}.`
        : "Nothing is left to pay for this month.",
    "amount",
  ),
};
