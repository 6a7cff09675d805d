import { setImmediate } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import type { Request } from "express";
import { LRUCache } from "lru-cache";
import { awaitedLater } from "../awaitedLater";
import type { CallerInStudio } from "../findCaller";

const lastAdmitted = new LRUCache<string, CallerInStudio>({ max: 5000 });

/**
 * Starts a read for the caller as they last were, and checks who they are now meanwhile, which saves a round trip.
 * The answer goes out only if nothing about them or their studio has changed.
 */
export async function readWhileAdmitting<Answer>(
  request: Request,
  admit: () => Promise<CallerInStudio | null>,
  read: (admitted: CallerInStudio | null) => Promise<Answer>,
): Promise<Answer> {
  const key = `${request.headers.authorization} ${request.params.studioId}`;
  const expected = lastAdmitted.get(key);
  const earlyAnswer = expected && awaitedLater(read(expected));
  // The read's query takes longer, so it leaves first.
  if (earlyAnswer) await setImmediate();

  const admitted = await admit().catch((error: unknown) => {
    lastAdmitted.delete(key);
    throw error;
  });
  if (earlyAnswer && isDeepStrictEqual(admitted, expected)) return earlyAnswer;
  if (admitted) lastAdmitted.set(key, admitted);
  return read(admitted);
}
