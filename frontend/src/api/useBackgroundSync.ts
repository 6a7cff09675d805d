import type { Topic } from "@studiolo/contract/events";
import { useEffect } from "react";
import { useAppDispatch, useIsOffline } from "../store/hooks";
import type { AppThunk } from "../store/thunk";
import { ignoreFailure } from "./failure";
import { watchStale } from "./staleTopics";

/** It may resolve to the milliseconds to rest before the next run. */
export type Sync = AppThunk<Promise<number | void>>;

/** Runs `sync` at first, after each reconnect, and after changes to its topics. Changes during a run make one more. */
export function useBackgroundSync(sync: Sync | null, topics: readonly Topic[], delayMs: number): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!sync || isOffline) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isBusy = false;
    let isStale = true;
    let isStopped = false;

    const runIfStale = (): void => {
      isBusy = isStale;
      if (isStale) timer = setTimeout(run, delayMs);
    };
    const run = async (): Promise<void> => {
      isStale = false;
      let restMs = 0;
      try {
        restMs = (await dispatch(sync).catch(ignoreFailure)) ?? 0;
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
