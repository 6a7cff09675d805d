import type { Day } from "../time";
import type { PayRate } from "./shapes";

/** The rate in force on a day. `rates` are in the order of their start. */
export function rateOn(rates: PayRate[], day: Day): PayRate | null {
  return rates.filter(({ from }) => from <= day).at(-1) ?? null;
}
