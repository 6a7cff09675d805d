import type { TeamFreeTime } from "@studiolo/contract/availability/routes";
import type { Day } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";

/** How an answer for a range of days comes apart, and goes together again. */
export interface DaySplit<Answer = unknown> {
  dayOf(answer: Answer, day: Day): Answer;
  join(days: Answer[]): Answer;
}

export const datedItems: DaySplit<List<{ date: Day }>> = {
  dayOf: ({ items }, day) => ({ items: items.filter(({ date }) => date === day) }),
  join: (days) => ({ items: days.flatMap(({ items }) => items) }),
};

export const freeTime: DaySplit<TeamFreeTime> = {
  dayOf: ({ items, closedDays, timeOff }, day) => ({
    items: items.filter(({ date }) => date === day),
    closedDays: closedDays.filter((date) => date === day),
    timeOff: timeOff.filter(({ from, to }) => from <= day && day <= to),
  }),
  join(days) {
    const timeOffById = new Map(
      days.flatMap(({ timeOff }) => timeOff).map((stretch) => [stretch.id, stretch]),
    );
    return {
      items: days.flatMap(({ items }) => items),
      closedDays: days.flatMap(({ closedDays }) => closedDays),
      timeOff: [...timeOffById.values()],
    };
  },
};
