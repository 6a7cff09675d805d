import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import { addDays, eachDay, type Day } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { useDeferredValue, useMemo } from "react";
import type { Reading } from "../api/defineRead";
import { useFreeTime } from "../availability/api";
import { useSessions } from "../sessions/api";
import { useNow, useStudio } from "../store/hooks";
import { planDays, type DayPlan } from "./views/planDays";

interface WeekPlans {
  plans: DayPlan[];
  reading: Reading<List<ListedSession>>;
}

function useOneWeek(from: Day, trainerId: string | undefined, isWanted: boolean = true): WeekPlans {
  const zone = useStudio().studio.timeZone;
  const now = useNow();
  const days = useMemo(() => ({ from, to: addDays(from, 6) }), [from]);
  const reading = useSessions(isWanted ? days : null, { watchRefetch: true });
  const freeTime = useFreeTime(isWanted ? days : null).data;
  const sessions = reading.data?.items;
  const plans = useMemo(
    () => planDays(eachDay(days), { sessions: sessions ?? [], freeTime, trainerId, now, zone }),
    [days, sessions, freeTime, trainerId, now, zone],
  );
  return { plans, reading };
}

/** The week's sessions and free slots. The weeks on either side are made ready ahead, so that turning only draws. */
export function useWeekPlans(from: Day, trainerId?: string): WeekPlans {
  const turnedFrom = useDeferredValue(from);
  const middle = [addDays(from, -7), addDays(from, 7)].includes(turnedFrom) ? turnedFrom : from;
  const week = useOneWeek(middle, trainerId);
  const isSettled = useDeferredValue(!week.reading.isFetching && !week.reading.failure, false);
  const earlier = useOneWeek(addDays(middle, -7), trainerId, isSettled || from < middle);
  const later = useOneWeek(addDays(middle, 7), trainerId, isSettled || from > middle);
  if (from === middle) return week;
  return from < middle ? earlier : later;
}
