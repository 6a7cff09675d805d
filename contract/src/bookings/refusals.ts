import { refusalRule } from "../refusalRule";
import { countText } from "../wording";

export const bookingsRefusals = {
  session_full: refusalRule(409, (_, words) => `This ${words.session} is full.`),
  session_cancelled: refusalRule(409, (_, words) => `This ${words.session} was cancelled.`),
  session_started: refusalRule(409, (_, words) => `This ${words.session} has already started.`),
  cannot_add_place: refusalRule(
    403,
    (_, words) =>
      `Only a manager can add a place, or the ${words.trainer} once the ${words.session} has started.`,
  ),
  session_has_places: refusalRule(409, "There is a free place, so you can book it now."),
  already_booked: refusalRule<{ name: string }>(
    409,
    ({ name }, words) => `${name} is already booked into this ${words.session}.`,
  ),
  already_waiting: refusalRule<{ name: string }>(409, ({ name }) => `${name} is already on the waitlist.`),
  no_waitlist: refusalRule(409, "An appointment has no waitlist."),
  booking_cancelled: refusalRule(409, "This booking was cancelled."),
  booking_marked: refusalRule(409, "This visit is already marked. The studio has to undo that first."),
  cancel_too_late: refusalRule<{ hours: number }>(409, ({ hours }, words) =>
    hours === 0
      ? `It is too late to cancel: this ${words.session} has started.`
      : `It is too late to cancel: cancelling closes ${countText(hours, "hour")} before the start.`,
  ),
};
