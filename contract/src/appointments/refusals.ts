import { refusalRule } from "../refusalRule";
import { freeTimeText } from "./freeTimeText";
import type { FreeTime } from "./routes";

export const appointmentsRefusals = {
  time_not_free: refusalRule<{ nearest: FreeTime[] }>(409, ({ nearest }) =>
    nearest.length === 0
      ? "This time is not free, and nothing near it is."
      : `This time is not free. Nearest free: ${nearest.map(freeTimeText).join("; ")}.`,
  ),
  service_is_for_groups: refusalRule(
    409,
    "This is a group service, so it is booked from the schedule and has no free times.",
    "serviceId",
  ),
  service_not_offered_by: refusalRule(
    409,
    (_, words) => `This ${words.trainer} does not offer this service.`,
    "trainerId",
  ),
};
