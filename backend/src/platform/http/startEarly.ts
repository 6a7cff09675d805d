import { setImmediate } from "node:timers/promises";
import type { Request } from "express";
import { LRUCache } from "lru-cache";
import type { Db } from "../../db/connection";
import { writeExpecting, type Confirm } from "../../db/writeExpecting";
import { awaitedLater } from "../awaitedLater";
import type { CallerInStudio, FoundCaller } from "../findCaller";
import { findSender } from "./access";

/**
 * Starts a request for its sender as they last were, and checks who they are now meanwhile, which saves waiting.
 * Its outcome, a refusal too, counts only if nothing about them or their studio has changed.
 */
export type EarlyStart = <Answer>(
  db: Db,
  request: Request,
  run: (sender: CallerInStudio, confirm?: Confirm) => Promise<Answer>,
) => Promise<Answer>;

const lastSeen = new LRUCache<string, FoundCaller>({ max: 5000 });

const keyOf = ({ headers, params }: Request): string => `${headers.authorization} ${params.studioId}`;

async function findAfresh(db: Db, request: Request): Promise<FoundCaller> {
  lastSeen.delete(keyOf(request));
  const sender = await findSender(db, request);
  lastSeen.set(keyOf(request), sender);
  return sender;
}

export const readEarly: EarlyStart = async (db, request, run) => {
  const expected = lastSeen.get(keyOf(request));
  if (expected) {
    const earlyAnswer = awaitedLater(run(expected));
    // The read's query takes longer, so it leaves first.
    await setImmediate();
    if (await expected.isUnchanged(db)) return earlyAnswer;
  }
  return run(await findAfresh(db, request));
};

export const writeEarly: EarlyStart = (db, request, run) => {
  const expected = lastSeen.get(keyOf(request));
  const startOver = (): ReturnType<typeof run> => findAfresh(db, request).then(run);
  if (!expected) return startOver();
  return writeExpecting({
    isUnchanged: expected.isUnchanged,
    write: (confirm) => run(expected, confirm),
    startOver,
  });
};
