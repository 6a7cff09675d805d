import { useIsFocused } from "@react-navigation/native";
import { lruMemoize } from "@reduxjs/toolkit";
import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import { addDays, eachDay, type Day, type DayRange } from "@studiolo/contract/time";
import type { List } from "@studiolo/contract/values";
import { useDeferredValue, useState } from "react";
import { shallowEqual } from "react-redux";
import type { Reading } from "../api/defineRead";
import { useFreeTime } from "../availability/api";
import { useSessions } from "../sessions/api";
import { useNow, useStudio } from "../store/hooks";
import { planDays, type DayPlan, type Sources } from "./views/planDays";

interface WeekPlans {
  plans: DayPlan[];
  reading: Reading<List<ListedSession>>;
}

const noSessions: ListedSession[] = [];
const sevenDays = (from: Day): DayRange => ({ from, to: addDays(from, 6) });

type WeekSources = Sources & { from: Day };

/** It remembers the last few weeks, so that a week keeps its drawn tiles as it becomes the middle one. */
function weekPlanner(): (sources: WeekSources) => DayPlan[] {
  return lruMemoize((sources: WeekSources) => planDays(eachDay(sevenDays(sources.from)), sources), {
    equalityCheck: shallowEqual,
    maxSize: 6,
  });
}

function useOneWeek(from: Day, isWanted: boolean, plan: (sources: WeekSources) => DayPlan[]): WeekPlans {
  const zone = useStudio().studio.timeZone;
  const now = useNow();
  const days = isWanted ? sevenDays(from) : null;
  const reading = useSessions(days, { watchRefetch: true });
  const freeTime = useFreeTime(days).data;
  return { reading, plans: plan({ from, sessions: reading.data?.items ?? noSessions, freeTime, now, zone }) };
}

/** The week's sessions and free slots. The weeks on either side are made ready ahead, so that turning only draws. */
export function useWeekPlans(from: Day, trainerId?: string): WeekPlans {
  const turnedFrom = useDeferredValue(from);
  const middle = [addDays(from, -7), addDays(from, 7)].includes(turnedFrom) ? turnedFrom : from;
  const [planWeek] = useState(weekPlanner);
  const plan = (sources: WeekSources): DayPlan[] => planWeek({ ...sources, trainerId });

  const week = useOneWeek(middle, true, plan);
  const isSettled = !week.reading.isFetching && !week.reading.failure;
  const looksAhead = useDeferredValue(useIsFocused() && isSettled, false);
  const earlier = useOneWeek(addDays(middle, -7), looksAhead || from < middle, plan);
  const later = useOneWeek(addDays(middle, 7), looksAhead || from > middle, plan);
  if (from === middle) return week;
  return from < middle ? earlier : later;
}
