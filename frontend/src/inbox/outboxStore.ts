import type { Failure } from "../api/failure";
import type { AccountState } from "../store/account";

export interface UnsentMessage {
  draftId: string;
  text: string;
  /** Absent while it is on its way. */
  failure?: Failure;
}

export interface OutboxState {
  typed: string;
  /** Oldest first. */
  unsent: UnsentMessage[];
}

export interface OutboxStore {
  read(): OutboxState;
  change(changes: Partial<OutboxState>): void;
  watch(watcher: () => void): () => void;
  /** Runs one delivery after another, so that messages arrive in the order in which they were written. */
  inTurn(deliver: () => Promise<void>): void;
}

function createOutboxStore(): OutboxStore {
  const watchers = new Set<() => void>();
  let state: OutboxState = { typed: "", unsent: [] };
  let queue = Promise.resolve();
  return {
    read: () => state,
    change(changes) {
      state = { ...state, ...changes };
      watchers.forEach((notify) => notify());
    },
    watch(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    inTurn(deliver) {
      queue = queue.then(deliver);
    },
  };
}

const stores = new Map<string, OutboxStore>();
let ownerToken: AccountState["token"];

/** A thread's outbox outlives its screen, so that looking something up loses no text, but never its sign-in. */
export function outboxStore(token: AccountState["token"], threadKey: string): OutboxStore {
  if (token !== ownerToken) stores.clear();
  ownerToken = token;
  const store = stores.get(threadKey) ?? createOutboxStore();
  stores.set(threadKey, store);
  return store;
}
