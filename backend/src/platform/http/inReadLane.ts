import AsyncLock from "async-lock";

const lanesPerStudio = 2;
const lanes = new AsyncLock({ maxPending: Infinity });
let turn = 0;

/** A studio's reads run a few at a time, so that a flood of them waits on itself and leaves the pool to others. */
export function inReadLane<Result>(
  studioId: string | undefined,
  read: () => Promise<Result>,
): Promise<Result> {
  return lanes.acquire(`${studioId} ${turn++ % lanesPerStudio}`, read);
}
