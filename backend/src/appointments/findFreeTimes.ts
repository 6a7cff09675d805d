import type { DaySlots, FreeTime, SlotSearch } from "@studiolo/contract/appointments/routes";
import { timesOn } from "@studiolo/contract/appointments/timesOn";
import { limits } from "@studiolo/contract/limits";
import { addDays, type Day } from "@studiolo/contract/time";
import type { StudioContext } from "../db/studioContext";
import type { Actor } from "../platform/actor";
import { slotsByDay } from "./listSlots";
import { loadOffer } from "./loadOffer";

// Most searches end within days, so the rest of the range is read only when needed.
const searchWindows = [
  { first: 0, last: 3 },
  { first: 4, last: limits.rangeDays - 1 },
];

/** Each time of one day once, with the first person who is free then. */
function distinctTimes(slots: DaySlots[]): FreeTime[] {
  const [first] = slots;
  if (!first) return [];
  return timesOn(slots, first.date).map((time) => {
    const { trainerId, date } = slots.find(({ times }) => times.includes(time)) ?? first;
    return { trainerId, date, time };
  });
}

/** The free times of whole days, in order from `from` or today, until they are enough or 62 days have passed. */
export async function findFreeTimes(
  context: StudioContext,
  actor: Actor | null,
  { from = context.today, ...search }: SlotSearch & { from?: Day },
  areEnough: (times: FreeTime[]) => boolean,
): Promise<FreeTime[]> {
  const firstDay = from > context.today ? from : context.today;
  const times: FreeTime[] = [];
  for (const { first, last } of searchWindows) {
    const range = { from: addDays(firstDay, first), to: addDays(firstDay, last) };
    const offer = await loadOffer(context, actor, { ...search, ...range });
    for (const slots of slotsByDay(context, offer, range)) {
      times.push(...distinctTimes(slots));
      if (areEnough(times)) return times;
    }
  }
  return times;
}
