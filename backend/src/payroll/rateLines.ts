import { rateOn } from "@studiolo/contract/payroll/rateOn";
import type { PayRate, RateLine } from "@studiolo/contract/payroll/shapes";
import type { Day } from "@studiolo/contract/time";

type Quantities = Pick<RateLine, "sessions" | "minutes" | "visitValue">;

/** A day's counted sessions, or one entry of desk hours. */
export interface Work extends Quantities {
  date: Day;
}

export function sumOf<Key extends string>(rows: Record<Key, number>[], key: Key): number {
  return rows.reduce((sum, row) => sum + row[key], 0);
}

function exactPay({ rateType, rate }: PayRate, { sessions, minutes, visitValue }: Quantities): number {
  switch (rateType) {
    case "session":
      return rate * sessions;
    case "hour":
      return (rate * minutes) / 60;
    case "percent":
      return (rate * visitValue) / 100;
  }
}

/** Thirds of a cent can add up to a hair under a half, which must still round up. */
function toMinorUnits(exact: number): number {
  return Math.round(Number(exact.toFixed(6)));
}

/** A month's work, in the order of its days, as one line for each rate. The lines add up to the month rounded once. */
export function rateLines(rates: PayRate[], work: Work[]): RateLine[] {
  const inForce = work.map(({ date }) => rateOn(rates, date));
  const lines: RateLine[] = [];
  let exactSoFar = 0;
  for (const rate of new Set(inForce)) {
    const done = work.filter((_, position) => inForce[position] === rate);
    const quantities = {
      sessions: sumOf(done, "sessions"),
      minutes: sumOf(done, "minutes"),
      visitValue: sumOf(done, "visitValue"),
    };
    exactSoFar += rate ? exactPay(rate, quantities) : 0;
    lines.push({ rate, ...quantities, amount: toMinorUnits(exactSoFar) - sumOf(lines, "amount") });
  }
  return lines;
}
