import type { Instant } from "@studiolo/contract/time";

const minuteMs = 60_000;
const checkEveryMs = 5000;
const watchers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

export function presentMinute(): Instant {
  return new Date(Math.floor(Date.now() / minuteMs) * minuteMs).toISOString();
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
