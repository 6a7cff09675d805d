import { setImmediate } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import type { Request } from "express";
import { LRUCache } from "lru-cache";
import type { Db } from "../../db/connection";
import { awaitedLater } from "../awaitedLater";
import type { CallerInStudio } from "../findCaller";

/** Checks on the transaction's own handle that a write's caller and studio are as expected, and rejects if not. */
export type Confirm = (db: Db) => Promise<void>;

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

/** An unconfirmed write never commits, so running it again cannot act twice. */
export const writeEarly: EarlyStart = async (request, { admit, run }) => {
  const expected = lastAdmitted.get(keyOf(request));
  let isConfirmed = false;

  async function confirm(db: Db): Promise<void> {
    isConfirmed = isDeepStrictEqual(await admit(db), expected);
    if (!isConfirmed) throw new Error("The caller or their studio has changed");
  }

  if (expected) {
    const outcome = run(expected, confirm);
    await Promise.allSettled([outcome]);
    if (isConfirmed) return outcome;
  }
  return run(await remember(keyOf(request), admit()));
};
