import { lruMemoize } from "@reduxjs/toolkit";
import { dayOf, type Day, type Instant } from "@studiolo/contract/time";

const minuteMs = 60_000;
const checkEveryMs = 5000;
const watchers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

// Each row of a list asks for these, several times in each drawing.
const instantOf = lruMemoize((minute: number) => new Date(minute * minuteMs).toISOString());
const knownDayOf = lruMemoize(dayOf);

export function presentMinute(): Instant {
  return instantOf(Math.floor(Date.now() / minuteMs));
}

export function presentDay(zone: string): Day {
  return knownDayOf(presentMinute(), zone);
}

/** One timer serves every watcher. Returns the function that stops watching. */
export function watchClock(watcher: () => void): () => void {
  if (watchers.size === 0) timer = setInterval(() => watchers.forEach((notify) => notify()), checkEveryMs);
  watchers.add(watcher);
  return () => {
    watchers.delete(watcher);
    if (watchers.size === 0) clearInterval(timer);
  };
}
