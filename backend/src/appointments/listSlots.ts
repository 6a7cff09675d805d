import type { DaySlots, SlotSearch } from "@studiolo/contract/appointments/routes";
import type { DayRange } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { clockDays } from "../availability/ClockDay";
import { minuteOf } from "../availability/spans";
import type { StudioContext } from "../db/studioContext";
import type { Actor } from "../platform/actor";
import { loadOffer, type Offer } from "./loadOffer";
import { offeredTimes } from "./offeredTimes";

/** Each day's slots in turn, so that a search can stop at the first days that have any. */
export function* slotsByDay(
  { studio, now }: StudioContext,
  { service, diaries }: Offer,
  range: DayRange,
): Generator<DaySlots[]> {
  const present = minuteOf(now);
  for (const day of clockDays(range, studio.timeZone)) {
    const slots = diaries.map((diary) => ({
      trainerId: diary.staffId,
      date: day.date,
      times: offeredTimes(diary, day, service, present),
    }));
    yield slots.filter(({ times }) => times.length > 0);
  }
}

/** A null actor is a visitor to the website. A trainer gets only their own times. */
export async function listSlots(
  context: StudioContext,
  actor: Actor | null,
  search: SlotSearch & DayRange,
): Promise<List<DaySlots>> {
  const offer = await loadOffer(context, actor, search);
  return { items: [...slotsByDay(context, offer, search)].flat() };
}
