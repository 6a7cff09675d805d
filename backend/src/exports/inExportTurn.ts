import AsyncLock from "async-lock";

const turns = new AsyncLock({ maxPending: Infinity });

/** A studio's exports stream one at a time, so that its slow downloads leave the other connections to other studios. */
export async function* inExportTurn<Chunk>(
  studioId: string,
  chunks: AsyncIterable<Chunk>,
): AsyncIterable<Chunk> {
  const endTurn = await new Promise<() => void>((begin) => void turns.acquire(studioId, (end) => begin(end)));
  try {
    yield* chunks;
  } finally {
    endTurn();
  }
}
