import type { Topic } from "@studiolo/contract/events";
import { useEffect } from "react";
import { useAppDispatch, useIsOffline } from "../store/hooks";
import type { AppThunk } from "../store/thunk";
import { isFailure } from "./failure";
import { watchStale } from "./staleTopics";

/** It may resolve to the milliseconds to rest before the next run. */
export type Sync = AppThunk<Promise<number | void>>;

const firstRetryMs = 500;
const longestRetryMs = 60_000;

/** Runs `sync` at first, and after a reconnect, a failure or a change to its topics. Changes during a run make one more. */
export function useBackgroundSync(sync: Sync | null, topics: readonly Topic[], delayMs: number): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!sync || isOffline) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isBusy = false;
    let isStale = true;
    let isStopped = false;
    let failures = 0;

    const runIfStale = (): void => {
      isBusy = isStale;
      if (isStale) timer = setTimeout(run, delayMs);
    };
    const run = async (): Promise<void> => {
      isStale = false;
      let restMs = 0;
      try {
        restMs = (await dispatch(sync)) ?? 0;
        failures = 0;
      } catch (error) {
        if (!isFailure(error)) throw error;
        isStale ||= error.kind !== "refused";
        restMs = Math.min(firstRetryMs * 2 ** failures++, longestRetryMs);
      } finally {
        if (!isStopped) timer = setTimeout(runIfStale, restMs);
      }
    };

    runIfStale();
    const stopWatching = watchStale((changed) => {
      isStale ||= changed.some((topic) => topics.includes(topic));
      if (!isBusy) runIfStale();
    });
    return () => {
      isStopped = true;
      clearTimeout(timer);
      stopWatching();
    };
  }, [sync, topics, delayMs, isOffline, dispatch]);
}
