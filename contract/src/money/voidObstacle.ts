import type { Role } from "../route";
import type { Day } from "../time";
import type { Payment } from "./shapes";

type Obstacle =
  "payment_voided" | "void_too_late" | "payment_was_online" | "refund_ended_pass" | "payment_has_refunds";

/** Why an entry within someone's reach cannot be voided by them, as a refusal's code. */
export function voidObstacle(payment: Payment, role: Role, today: Day): Obstacle | null {
  if (payment.voided) return "payment_voided";
  if (role !== "manager" && payment.date !== today) return "void_too_late";
  if (payment.takenById === null) return "payment_was_online";
  if (payment.refundOfId && payment.passId) return "refund_ended_pass";
  return payment.refunded > 0 ? "payment_has_refunds" : null;
}
