import AsyncLock from "async-lock";

type InTurn = <Result>(studioId: string | undefined, work: () => Promise<Result>) => Promise<Result>;

/** A new queue, which runs one piece of work at a time in this process. Waiting studios take turns. */
export function studioQueue(): InTurn {
  const turns = new AsyncLock({ maxPending: Infinity });
  return (studioId, work) => turns.acquire(`studio ${studioId}`, () => turns.acquire("process", work));
}
