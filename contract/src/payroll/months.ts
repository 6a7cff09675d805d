import { addMonths, type Day } from "../time";

/** `YYYY-MM` */
export type Month = string;

export function toMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function monthsLater(month: Month, months: number): Month {
  return toMonth(addMonths(`${month}-01`, months));
}
