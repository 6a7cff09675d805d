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
