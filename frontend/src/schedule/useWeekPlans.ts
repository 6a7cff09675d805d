import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import { addDays, eachDay, type Day } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { useMemo, useState } from "react";
import type { Reading } from "../api/defineRead";
import { useFreeTime } from "../availability/api";
import { useAfterPaint } from "../components/useAfterPaint";
import { useIsShowing } from "../navigation/useIsShowing";
import { useSessions } from "../sessions/api";
import { useNow, useStudio } from "../store/hooks";
import { planDays, type DayPlan } from "./views/planDays";

export interface WeekPlans {
  from: Day;
  plans: DayPlan[];
  reading: Reading<List<ListedSession>>;
  /** Whether there is enough to draw it ahead. */
  isReady: boolean;
}

const weekMs = 7 * 24 * 60 * 60_000;

const isAwaited = ({ data, isFetching }: Reading<unknown>): boolean => isFetching && !data;

interface Outlook {
  shownFrom: Day;
  looksAhead: boolean;
  trainerId?: string;
}

function useOneWeek(from: Day, { shownFrom, looksAhead, trainerId }: Outlook): WeekPlans {
  const zone = useStudio().studio.timeZone;
  const now = useNow();
  const days = useMemo(() => ({ from, to: addDays(from, 6) }), [from]);
  const isAhead = from !== shownFrom;
  const request = isAhead && !looksAhead ? null : days;
  const reading = useSessions(request, { isAhead });
  const freeReading = useFreeTime(request, { isAhead });
  // A hidden week waits for both answers, so that it is planned and drawn once.
  const isReady = reading.data !== undefined && !isAwaited(freeReading);
  const [sessions, freeTime] = isAhead && !isReady ? [] : [reading.data?.items, freeReading.data];
  const plans = useMemo(
    () => planDays(eachDay(days), { sessions: sessions ?? [], freeTime, trainerId, now, zone }),
    [days, sessions, freeTime, trainerId, now, zone],
  );
  return { from, plans, reading, isReady };
}

/** A week and its neighbours, in an order in which a turn replaces one and leaves two in their places. */
function weeksAround(middle: Day): Day[] {
  const placeOf = (from: Day): number => Math.floor(Date.parse(from) / weekMs) % 3;
  return [addDays(middle, -7), middle, addDays(middle, 7)].sort(
    (one, other) => placeOf(one) - placeOf(other),
  );
}

/** The week's sessions and free slots. `nearby` adds the weeks on either side, which are fetched after it. */
export function useWeekPlans(from: Day, trainerId?: string): { week: WeekPlans; nearby: WeekPlans[] } {
  const beforeTheTurn = weeksAround(useAfterPaint(from));
  const [first = from, second = from, third = from] = beforeTheTurn.includes(from)
    ? beforeTheTurn
    : weeksAround(from);
  const [isAnswered, setIsAnswered] = useState(false);
  const looksAhead = useAfterPaint(useIsShowing() && isAnswered);
  const outlook = { shownFrom: from, looksAhead, trainerId };

  const nearby: [WeekPlans, ...WeekPlans[]] = [
    useOneWeek(first, outlook),
    useOneWeek(second, outlook),
    useOneWeek(third, outlook),
  ];
  const week = nearby.find((one) => one.from === from) ?? nearby[0];
  const hasAnswer = !week.reading.isFetching && !week.reading.failure;
  if (hasAnswer !== isAnswered) setIsAnswered(hasAnswer);
  return { week, nearby };
}
