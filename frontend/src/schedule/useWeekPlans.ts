import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import { addDays, eachDay, type Day, type DayRange } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { useEffect, useMemo } from "react";
import type { Reading } from "../api/defineRead";
import { useFreeTime } from "../availability/api";
import { afterPaint } from "../components/afterPaint";
import { useSessions } from "../sessions/api";
import { useNow, useStudio } from "../store/hooks";
import { planDays, type DayPlan } from "./views/planDays";

const sevenDays = (from: Day): DayRange => ({ from, to: addDays(from, 6) });

/** The week's sessions and free slots. The weeks on either side are fetched ahead, so that turning is instant. */
export function useWeekPlans(
  from: Day,
  trainerId?: string,
): { plans: DayPlan[]; reading: Reading<List<ListedSession>> } {
  const zone = useStudio().studio.timeZone;
  const now = useNow();
  const reading = useSessions(sevenDays(from), { watchRefetch: true });
  const freeTime = useFreeTime(sevenDays(from)).data;
  const sessionsCache = useSessions.useCache();
  const freeTimeCache = useFreeTime.useCache();

  const isSettled = !reading.isFetching && !reading.failure;
  useEffect(() => {
    if (!isSettled) return;
    return afterPaint(() => {
      for (const week of [sevenDays(addDays(from, 7)), sevenDays(addDays(from, -7))]) {
        sessionsCache.prefetch(week);
        freeTimeCache.prefetch(week);
      }
    });
  }, [isSettled, from, sessionsCache, freeTimeCache]);

  const sessions = reading.data?.items;
  const plans = useMemo(
    () => planDays(eachDay(sevenDays(from)), { sessions: sessions ?? [], freeTime, trainerId, now, zone }),
    [from, sessions, freeTime, trainerId, now, zone],
  );
  return { plans, reading };
}
