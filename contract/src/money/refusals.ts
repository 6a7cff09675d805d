import { moneyText } from "../currency";
import { refusalRule } from "../refusalRule";

interface Ceiling {
  most: number;
  currency: string;
}

export const moneyRefusals = {
  overpayment: refusalRule<Ceiling>(
    409,
    ({ most, currency }) => (most === 0 ? "Nothing is due." : `Only ${moneyText(most, currency)} is due.`),
    "amount",
  ),
  refund_too_large: refusalRule<Ceiling>(
    409,
    ({ most, currency }) =>
      most === 0 ? "Nothing is left to refund." : `At most ${moneyText(most, currency)} can be refunded.`,
    "amount",
  ),
  payment_voided: refusalRule(409, "This entry was voided."),
  payment_has_refunds: refusalRule(409, "This payment has a refund. Void the refund first."),
  payment_was_online: refusalRule(409, "This was paid online, so it cannot be voided. Refund it instead."),
  refund_ended_pass: refusalRule(409, "This refund ended a pass. Open the pass and undo the refund there."),
  void_too_late: refusalRule(409, "Only a manager can void an entry of an earlier day."),
};
