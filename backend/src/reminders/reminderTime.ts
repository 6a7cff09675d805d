import { cancelDeadline } from "@studiolo/contract/bookings/deadlines";
import { addDays, addMinutes, dayOf, timeOf, toInstant, type Instant } from "@studiolo/contract/time";

const leadHours = 3;
const morning = "08:00";
const evening = "20:00";

/** The lead, a night, and an hour for a change of the clocks. */
export const longestLeadHours = leadHours + 13;

export function isDaytime(instant: Instant, zone: string): boolean {
  const time = timeOf(instant, zone);
  return time >= morning && time <= evening;
}

/** Three hours before the cancel deadline, or the evening before where that would be at night. */
export function reminderTime(start: Instant, cancelHours: number, zone: string): Instant {
  const wanted = addMinutes(cancelDeadline(start, cancelHours), -leadHours * 60);
  if (isDaytime(wanted, zone)) return wanted;
  const day = dayOf(wanted, zone);
  return toInstant(timeOf(wanted, zone) < morning ? addDays(day, -1) : day, evening, zone);
}
