import { refusalRule } from "../refusalRule";

export const regularsRefusals = {
  not_a_series: refusalRule(409, (_, words) => `This ${words.session} does not repeat.`),
  nothing_to_enrol: refusalRule(409, "Every remaining date is full or already booked."),
  nothing_to_leave: refusalRule(409, "No booking from this date on can still be cancelled."),
  can_still_cancel: refusalRule(409, "The deadline has not passed, so you can still cancel for free."),
  coming_after_all: refusalRule<{ name: string }>(409, ({ name }) => `${name} is still planning to come.`),
};
