import type { Session } from "@studiolo/contract/schedule/shapes";
import { addMinutes, timeOf } from "@studiolo/contract/time";
import type { Words } from "@studiolo/contract/vocabulary";
import { countText } from "@studiolo/contract/wording";

/** "18:00–19:00" */
export function hoursText(
  { start, durationMin }: Pick<Session, "start" | "durationMin">,
  zone: string,
): string {
  return `${timeOf(start, zone)}–${timeOf(addMinutes(start, durationMin), zone)}`;
}

/** "3 of 10 booked" */
export function bookedText({ capacity, freePlaces }: Pick<Session, "capacity" | "freePlaces">): string {
  return `${capacity - freePlaces} of ${capacity} booked`;
}

/** "1 class", "7 classes" */
export function sessionCountText(count: number, words: Words): string {
  return countText(count, words.session, words.sessions);
}
