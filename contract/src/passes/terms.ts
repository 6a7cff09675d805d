import { groupBy } from "../groupBy";
import { addDays, daysBetween, type Day, type DayRange } from "../time";
import type { PassDetail } from "./shapes";

/** The start is day 1. */
export function lastValidDay(startsOn: Day, validDays: number): Day {
  return addDays(startsOn, validDays - 1);
}

export function holdsDay({ from, to }: DayRange, day: Day): boolean {
  return from <= day && day <= to;
}

/** How far a freeze moves the expiry. Both ends count, but not a day that a closure already gave back. */
export function frozenDayCount(freeze: DayRange, closedDays: Day[]): number {
  const givenBack = closedDays.filter((day) => holdsDay(freeze, day));
  return daysBetween(freeze.from, freeze.to) + 1 - givenBack.length;
}

/** How far coming back early moves it back again. */
export function thawedDayCount({ from, to }: DayRange, backOn: Day, closedDays: Day[]): number {
  return Math.max(0, frozenDayCount({ from: backOn > from ? backOn : from, to }, closedDays));
}

export type Pauses = Pick<PassDetail, "expiresAt" | "freezes" | "closedDays" | "closures">;

/** All the days that ending a freeze takes off the expiry, and the closed days that then lie past the validity. */
export function planThaw(pass: Pauses, freeze: DayRange, backOn: Day): { days: number; lapsedDays: Day[] } {
  const staysFrozen = (day: Day): boolean =>
    holdsDay(freeze, day) ? day < backOn : pass.freezes.some((other) => holdsDay(other, day));
  const givenBack = pass.closedDays.filter((day) => !staysFrozen(day));
  const byClosure = groupBy(givenBack, (day) => pass.closures.find((range) => holdsDay(range, day)) ?? day);
  const thawed = thawedDayCount(freeze, backOn, pass.closedDays);

  // From the expiry without any closure, each is applied again in its turn.
  let expiresAt = addDays(pass.expiresAt, -thawed - givenBack.length);
  const lapsedDays: Day[] = [];
  for (const days of byClosure.values()) {
    const lapsed = days.filter((day) => day > expiresAt);
    lapsedDays.push(...lapsed);
    expiresAt = addDays(expiresAt, days.length - lapsed.length);
  }
  return { days: thawed + lapsedDays.length, lapsedDays };
}

type Usage = Pick<PassDetail, "visits" | "visitsLeft" | "visitsAhead" | "startsOn"> &
  Omit<Pauses, "closures">;

/** From that day to the expiry, without frozen and closed days. */
function usableDaysFrom(day: Day, { expiresAt, freezes, closedDays }: Usage): number {
  const closed = closedDays.filter((closedDay) => closedDay >= day).length;
  const frozen = freezes.reduce((total, freeze) => total + thawedDayCount(freeze, day, closedDays), 0);
  return daysBetween(day, expiresAt) + 1 - closed - frozen;
}

function unusedShare(pass: Usage, today: Day): number {
  const { visits, visitsLeft, visitsAhead, startsOn } = pass;
  if (visitsLeft !== null) return visits ? (visitsLeft + visitsAhead) / visits : 0;
  return usableDaysFrom(today, pass) / usableDaysFrom(startsOn, pass);
}

/** What was paid, less the price of the part used: visits, or days on an unlimited pass. */
export function suggestedRefund(pass: Usage & { price: number; paid: number }, today: Day): number {
  const usedShare = 1 - Math.min(1, Math.max(0, unusedShare(pass, today)));
  return Math.max(0, pass.paid - Math.round(pass.price * usedShare));
}
