import type { Topic } from "@studiolo/contract/events";

type Watcher = (topics: readonly Topic[]) => void;

const watchers = new Set<Watcher>();

export function announceStale(topics: readonly Topic[]): void {
  watchers.forEach((watcher) => watcher(topics));
}

/** Hears of every change, whether this device made it or the socket told of it. Returns the function that stops. */
export function watchStale(watcher: Watcher): () => void {
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}
