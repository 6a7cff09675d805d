import { countText, rangeText } from "@studiolo/contract/wording";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import type { SeriesPlace } from "./restOfSeries";

/** "Yoga, 15 classes, 7 Sep – 21 Dec 2027" */
export function datesText({ words }: StudioContext, places: SeriesPlace[]): string {
  const [first, last] = [only(places).session, only(places.slice(-1)).session];
  const count = countText(places.length, words.session, words.sessions);
  return `${first.serviceName}, ${count}, ${rangeText({ from: first.date, to: last.date })}`;
}
