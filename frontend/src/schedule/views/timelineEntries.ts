import { groupBy } from "@studiolo/contract/groupBy";
import { hourOf, type DayPlan, type Entry, type SessionEntry } from "./planDays";

export interface Hours {
  first: number;
  last: number;
}

const usualHours: Hours = { first: 8, last: 22 };
/** Drawn to scale, a shorter gap is too low for a thumb. */
const shortestFreeMinutes = 30;

/** The hours that hold everything, and one before, as the timeline's first hour has no label. */
export function hoursAround(plans: DayPlan[]): Hours {
  const entries = plans.flatMap(({ sessions, free }) => [...sessions, ...free]);
  const first = entries.reduce((hour, { from }) => Math.min(hour, hourOf(from)), usualHours.first);
  const last = entries.reduce((hour, { to }) => Math.max(hour, Math.ceil(to / 60)), usualHours.last);
  return { first: Math.max(first - 1, 0), last };
}

/** Sessions chained by overlaps, which the timeline draws side by side, with the end of each lane. */
function clustersOf(sessions: SessionEntry[]): { sessions: SessionEntry[]; laneEnds: number[] }[] {
  const clusters: ReturnType<typeof clustersOf> = [];
  for (const session of sessions) {
    const open = clusters.at(-1);
    if (open?.laneEnds.some((end) => end > session.from)) {
      const freeLane = open.laneEnds.findIndex((end) => end <= session.from);
      open.laneEnds[freeLane < 0 ? open.laneEnds.length : freeLane] = session.to;
      open.sessions.push(session);
    } else {
      clusters.push({ sessions: [session], laneEnds: [session.to] });
    }
  }
  return clusters;
}

function foldByHour(crowded: SessionEntry[]): Entry[] {
  return [...groupBy(crowded, ({ from }) => hourOf(from))].map(([hour, sessions]): Entry => {
    const [first] = sessions;
    const to = (hour + 1) * 60;
    if (sessions.length === 1) return { ...first, to: Math.min(first.to, to) };
    return { kind: "crowd", date: first.date, from: hour * 60, to, sessions, shownApart: 0 };
  });
}

/** Sessions that would need more lanes than can be read fold into one tile for each hour. */
export function timelineEntries(
  { date, sessions, free, shut }: DayPlan,
  hours: Hours,
  lanes: number,
): Entry[] {
  if (shut && sessions.length === 0)
    return [{ kind: "shut", date, from: hours.first * 60, to: hours.last * 60 }];
  const drawn = clustersOf(sessions).flatMap((cluster) =>
    cluster.laneEnds.length > lanes ? foldByHour(cluster.sessions) : cluster.sessions,
  );
  return [...drawn, ...free.filter(({ from, to }) => to - from >= shortestFreeMinutes)];
}
