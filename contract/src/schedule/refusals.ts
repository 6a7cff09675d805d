import { refusalRule } from "../refusalRule";
import type { Day } from "../time";
import { countText, dayText } from "../wording";
import { clashesText, type Clash } from "./clashes";

export const scheduleRefusals = {
  /** `remaining` is how many sessions `skipClashes` would still make or change. */
  schedule_clash: refusalRule<{ clashes: Clash[]; remaining: number }>(409, ({ clashes }, words) =>
    clashesText(clashes, words),
  ),
  capacity_below_bookings: refusalRule<{ date: Day; booked: number }>(
    409,
    ({ date, booked }) =>
      `${dayText(date)} has ${countText(booked, "booking")}, so it needs that many places.`,
    "capacity",
  ),
  appointment_has_one_place: refusalRule(409, "A one-to-one visit has one place.", "capacity"),
  no_following_sessions: refusalRule(
    409,
    (_, words) => `Every ${words.session} from this one on is cancelled or already marked.`,
  ),
};
