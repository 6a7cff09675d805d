import type { FreeDay, TeamFreeTime } from "@studiolo/contract/availability/routes";
import { minuteOfDay, minutesPerDay } from "@studiolo/contract/availability/wallRange";
import { groupBy } from "@studiolo/contract/groupBy";
import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import { dayOf, timeOf, type Day, type Instant, type WallTime } from "@studiolo/contract/time";

/** Minutes on the studio's wall clock. */
export interface Stretch {
  date: Day;
  from: number;
  to: number;
}

export type SessionEntry = Stretch & { kind: "session"; session: ListedSession };
export type FreeEntry = Stretch & { kind: "free"; trainerId: string };
/** More sessions than there is room for. The first `shownApart` of them have tiles of their own. */
export type CrowdEntry = Stretch & { kind: "crowd"; sessions: SessionEntry[]; shownApart: number };
export type ShutEntry = Stretch & { kind: "shut" };
export type Entry = SessionEntry | FreeEntry | CrowdEntry | ShutEntry;

export interface DayPlan {
  date: Day;
  sessions: SessionEntry[];
  free: FreeEntry[];
  cancelled: ListedSession[];
  shut: "Closed" | "Time off" | null;
}

export interface Sources {
  sessions: ListedSession[];
  /** Missing while it loads, and offline. */
  freeTime?: TeamFreeTime;
  trainerId?: string;
  now: Instant;
  zone: string;
}

const shortestSlotMin = 15;
const fullHours = Array.from({ length: 24 }, (_, hour) => hour * 60);

export const hourOf = (minute: number): number => Math.floor(minute / 60);

const twoDigits = (part: number): string => String(part).padStart(2, "0");

export function clockText(minute: number): WallTime {
  return `${twoDigits(hourOf(minute))}:${twoDigits(minute % 60)}`;
}

function sessionEntry(session: ListedSession, from: number): SessionEntry {
  return {
    kind: "session",
    session,
    date: session.date,
    from,
    to: Math.min(from + session.durationMin, minutesPerDay),
  };
}

function sessionEntries(sessions: ListedSession[], zone: string): SessionEntry[] {
  return [...groupBy(sessions, ({ start }) => start)].flatMap(([start, sameTime]) => {
    const from = minuteOfDay(timeOf(start, zone));
    return sameTime.map((session) => sessionEntry(session, from));
  });
}

/** Where someone is free and nothing else is drawn, cut at each full hour so that a tap names a time. */
function freeEntries(date: Day, people: FreeDay[], taken: Pick<Stretch, "from" | "to">[]): FreeEntry[] {
  const ranges = people.flatMap(({ trainerId, free }) =>
    free.map(({ from, to }) => ({ trainerId, from: minuteOfDay(from), to: minuteOfDay(to) })),
  );
  const edges = new Set(fullHours);
  for (const { from, to } of [...ranges, ...taken]) edges.add(from).add(to);
  const inOrder = [...edges].sort((one, other) => one - other);

  const slots: FreeEntry[] = [];
  inOrder.forEach((from, index) => {
    const holdsIt = (range: Pick<Stretch, "from" | "to">): boolean => range.from <= from && from < range.to;
    const trainerId = !taken.some(holdsIt) && ranges.find(holdsIt)?.trainerId;
    if (!trainerId) return;
    const to = inOrder[index + 1] ?? minutesPerDay;
    const last = slots.at(-1);
    if (last?.to === from && from % 60 !== 0) last.to = to;
    else slots.push({ kind: "free", date, from, to, trainerId });
  });
  return slots.filter(({ from, to }) => to - from >= shortestSlotMin);
}

function minutesGone(date: Day, { now, zone }: Sources): number {
  const today = dayOf(now, zone);
  if (date !== today) return date < today ? minutesPerDay : 0;
  return Math.ceil(minuteOfDay(timeOf(now, zone)) / shortestSlotMin) * shortestSlotMin;
}

function shutReason(date: Day, { freeTime, trainerId }: Sources): DayPlan["shut"] {
  if (freeTime?.closedDays.includes(date)) return "Closed";
  const isAway = freeTime?.timeOff.some(
    ({ staffId, from, to }) => staffId === trainerId && from <= date && date <= to,
  );
  const hasFreeTime =
    isAway && freeTime?.items.some((day) => day.trainerId === trainerId && day.date === date);
  return isAway && !hasFreeTime ? "Time off" : null;
}

/** What each day shows, for one trainer or for everyone. */
export function planDays(days: Day[], sources: Sources): DayPlan[] {
  const isShown = (item: { trainerId: string }): boolean =>
    !sources.trainerId || item.trainerId === sources.trainerId;
  const scheduled = sources.sessions.filter((session) => session.status === "scheduled" && isShown(session));
  const sessionsOn = groupBy(scheduled, ({ date }) => date);
  // A cancelled appointment is only free time again.
  const calledOff = sources.sessions.filter(
    (session) => session.status === "cancelled" && !session.isAppointment && isShown(session),
  );
  const peopleFreeOn = groupBy(sources.freeTime?.items.filter(isShown) ?? [], ({ date }) => date);

  return days.map((date) => {
    const sessions = sessionEntries(sessionsOn.get(date) ?? [], sources.zone);
    const taken = [...sessions, { from: 0, to: minutesGone(date, sources) }];
    const free = freeEntries(date, peopleFreeOn.get(date) ?? [], taken);
    const cancelled = calledOff.filter((session) => session.date === date);
    return { date, sessions, free, cancelled, shut: shutReason(date, sources) };
  });
}
