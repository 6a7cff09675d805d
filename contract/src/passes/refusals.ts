import { moneyText } from "../currency";
import { refusalRule } from "../refusalRule";
import type { DayRange } from "../time";
import { countText, rangeText } from "../wording";

const obstacles = {
  used: "This pass has no visits left.",
  expired: "This pass expires before the day of the visit.",
  frozen: "This pass is frozen on the day of the visit.",
  service: "This pass does not cover that service.",
};
export type PassObstacle = keyof typeof obstacles;

export const passesRefusals = {
  pass_type_archived: refusalRule(409, "This pass is no longer sold.", "typeId"),
  pass_unusable: refusalRule<{ obstacle: PassObstacle }>(
    409,
    ({ obstacle }) => obstacles[obstacle],
    "passId",
  ),
  pass_overpaid: refusalRule<{ price: number; currency: string }>(
    409,
    ({ price, currency }) => `The pass costs only ${moneyText(price, currency)}.`,
    "payment.amount",
  ),
  pass_used_up: refusalRule(409, "This pass has no visits left. Add visits, or sell a new one."),
  pass_refunded: refusalRule(409, "This pass was refunded."),
  pass_not_refunded: refusalRule(409, "This pass has no refund to undo."),
  pass_unlimited: refusalRule(409, "An unlimited pass has no visits to adjust.", "visits"),
  too_few_visits: refusalRule<{ visitsLeft: number }>(
    409,
    ({ visitsLeft }) => `This pass has only ${countText(visitsLeft, "visit")} left.`,
    "visits",
  ),
  freeze_outside_validity: refusalRule<DayRange>(
    409,
    (validity) => `Start the freeze while the pass is valid: ${rangeText(validity)}.`,
    "from",
  ),
  freeze_overlaps: refusalRule<DayRange>(
    409,
    (other) => `This pass is already frozen ${rangeText(other)}.`,
    "from",
  ),
  freeze_is_over: refusalRule(409, "The freeze is already over by that day.", "backOn"),
  later_freeze_depends: refusalRule<DayRange>(
    409,
    (later) => `The pass would expire before its freeze of ${rangeText(later)}. End that one first.`,
    "backOn",
  ),
};
