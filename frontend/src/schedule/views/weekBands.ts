import { minutesPerDay } from "@studiolo/contract/availability/wallRange";
import { hourOf, type DayPlan, type Entry, type FreeEntry } from "./planDays";

/** One row of the stacked week, with a cell for each day. */
export interface Band {
  from: number;
  to: number;
  cells: Entry[][];
}

const tilesInCell = 3;

/** The first slot, run together with those that follow it without a gap. */
function firstFreeRun([first, ...later]: FreeEntry[]): FreeEntry[] {
  if (!first) return [];
  return [{ ...first, to: later.reduce((end, slot) => (slot.from === end ? slot.to : end), first.to) }];
}

function cellOf({ date, ...plan }: DayPlan, from: number, to: number): Entry[] {
  const startsHere = (entry: Entry): boolean => from <= entry.from && entry.from < to;
  const sessions = plan.sessions.filter(startsHere);
  if (sessions.length > tilesInCell) {
    const shownApart = tilesInCell - 1;
    return [...sessions.slice(0, shownApart), { kind: "crowd", date, from, to, sessions, shownApart }];
  }
  if (sessions.length > 0) return sessions;
  return plan.shut ? [{ kind: "shut", date, from, to }] : firstFreeRun(plan.free.filter(startsHere));
}

/** Each hour in which a session starts is a row. The hours between them fold into one row of free time. */
export function weekBands(plans: DayPlan[]): Band[] {
  const busyHours = plans.flatMap(({ sessions }) => sessions.map(({ from }) => hourOf(from)));
  const edges = new Set([0, ...busyHours.flatMap((hour) => [hour * 60, (hour + 1) * 60])]);
  return [...edges]
    .sort((one, other) => one - other)
    .map((from, index, all): Band => {
      const to = all[index + 1] ?? minutesPerDay;
      return { from, to, cells: plans.map((plan) => cellOf(plan, from, to)) };
    })
    .filter(
      ({ cells }, _index, bands) => bands.length === 1 || cells.flat().some(({ kind }) => kind !== "shut"),
    );
}
