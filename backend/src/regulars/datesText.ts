import { countText, rangeText } from "@studiolo/contract/wording";
import type { StudioContext } from "../db/studioContext";
import type { SeriesSession } from "./restOfSeries";

/** "Yoga, 15 classes, 7 Sep – 21 Dec 2027" */
export function datesText({ words }: StudioContext, first: SeriesSession, later: SeriesSession[]): string {
  const count = countText(later.length + 1, words.session, words.sessions);
  return `${first.serviceName}, ${count}, ${rangeText({ from: first.date, to: (later.at(-1) ?? first).date })}`;
}
