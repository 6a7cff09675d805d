import { setImmediate } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import type { Request } from "express";
import { LRUCache } from "lru-cache";
import type { Db } from "../../db/connection";
import { writeExpecting, type Confirm } from "../../db/writeExpecting";
import { awaitedLater } from "../awaitedLater";
import type { CallerInStudio } from "../findCaller";

interface Steps<Answer> {
  admit(db?: Db): Promise<CallerInStudio | null>;
  run(admitted: CallerInStudio | null, confirm?: Confirm): Promise<Answer>;
}

/**
 * Starts a request for the caller as they last were, and checks who they are now meanwhile, which saves waiting.
 * Its outcome counts only if nothing about them or their studio has changed.
 */
export type EarlyStart = <Answer>(request: Request, steps: Steps<Answer>) => Promise<Answer>;

const lastAdmitted = new LRUCache<string, CallerInStudio>({ max: 5000 });

const keyOf = ({ headers, params }: Request): string => `${headers.authorization} ${params.studioId}`;

async function remember(
  key: string,
  admission: Promise<CallerInStudio | null>,
): Promise<CallerInStudio | null> {
  try {
    const admitted = await admission;
    if (admitted) lastAdmitted.set(key, admitted);
    return admitted;
  } catch (error) {
    lastAdmitted.delete(key);
    throw error;
  }
}

export const readEarly: EarlyStart = async (request, { admit, run }) => {
  const expected = lastAdmitted.get(keyOf(request));
  const earlyAnswer = expected && awaitedLater(run(expected));
  // The read's query takes longer, so it leaves first.
  if (earlyAnswer) await setImmediate();

  const admitted = await remember(keyOf(request), admit());
  return earlyAnswer && isDeepStrictEqual(admitted, expected) ? earlyAnswer : run(admitted);
};

export function writeEarly<Answer>(request: Request, { admit, run }: Steps<Answer>): Promise<Answer> {
  const expected = lastAdmitted.get(keyOf(request));
  const startOver = async (): Promise<Answer> => run(await remember(keyOf(request), admit()));
  if (!expected) return startOver();
  return writeExpecting(expected, {
    readAgain: admit,
    write: (confirm) => run(expected, confirm),
    startOver,
  });
}
