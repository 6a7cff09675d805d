import type { StudioEvent, Topic } from "@studiolo/contract/events";
import { sql } from "drizzle-orm";
import { awaitedLater } from "../platform/awaitedLater";
import { wakeJobs } from "../platform/jobs";
import { asPayloads, notifyEach, type Audience, type Broadcast } from "../platform/realtime/broadcast";
import type { Runtime } from "../platform/runtime";
import type { Db } from "./connection";
import { lockedTransaction, type Send } from "./lockedTransaction";
import { type LogLine, insertLogLines } from "./logChanges";
import { byShape, namedStatement } from "./prepared";
import { insertAnswer, type RequestKey } from "./saveAnswer";
import {
  loadStudio,
  studioContext,
  type StaffSeat,
  type StudioContext,
  type StudioWithSeat,
} from "./studioContext";
import type { Confirm } from "./writeExpecting";

export interface StudioTx extends StudioContext {
  send: Send;
  /** Gathered by `logChanges`, and stored as the write ends. */
  logLines: LogLine[];
  /** Names of periodic jobs that are to run as soon as the write has committed. */
  jobsToWake: Set<string>;
  /** Reaches the audience's sockets once the write has committed. */
  emit(event: StudioEvent, audience: Audience): void;
}

interface StudioWrite {
  studioId: string;
  /** The staff's apps refetch these afterwards. */
  topics: readonly Topic[];
  /** Whose staff seat to hand to the work. It is read under the lock, so a removal counts at once. */
  userId?: string;
  /** The work starts with these at once. It commits only if `confirm`, which runs under the lock, resolves. */
  expected?: StudioWithSeat & { confirm: Confirm };
  /** A rejection takes the write back. */
  checkOnceLocked?(): Promise<void>;
  /** Stored with the work's result as its answer. */
  key?: RequestKey;
}

const closingStatement = byShape(({ hasLines, hasKey }: { hasLines: boolean; hasKey: boolean }) => {
  const nothing = sql`select`;
  return namedStatement(sql`
    with logged as (${hasLines ? insertLogLines : nothing}), remembered as (${hasKey ? insertAnswer : nothing})
    ${notifyEach}`);
});

/** The change log, the request's key and the events, in one statement. */
function closeWrite(
  { send, studio, now, logLines }: StudioTx,
  outgoing: Broadcast[],
  answered?: RequestKey & { answer: string },
): void {
  const withValues = closingStatement({ hasLines: logLines.length > 0, hasKey: answered !== undefined });
  const lines = JSON.stringify(logLines);
  send(withValues({ studioId: studio.id, now, lines, payloads: asPayloads(outgoing), ...answered }));
}

/**
 * The one way to write to a studio: its writes run one at a time, across processes.
 * Inside, use `tx.db` alone, call no outside service, parse no file, and never nest.
 */
export async function studioTransaction<Result>(
  runtime: Runtime,
  { studioId, topics, userId, expected, checkOnceLocked, key }: StudioWrite,
  work: (tx: StudioTx, seat: StaffSeat | null) => Promise<Result>,
): Promise<Result> {
  const jobsToWake = new Set<string>();

  async function underTheLock(db: Db, send: Send): Promise<Result> {
    const confirmation = expected && awaitedLater(expected.confirm(db).then(checkOnceLocked));
    const { studio, seat } = expected ?? (await loadStudio(db, studioId, userId));
    if (!expected) await checkOnceLocked?.();
    const outgoing: Broadcast[] = [];
    const emit: StudioTx["emit"] = (event, audience) => {
      outgoing.push({ event: { studioId: studio.id, ...event }, audience });
    };
    const tx = { emit, send, jobsToWake, logLines: [], ...studioContext(runtime, studio, db) };
    const result = await work(tx, seat).finally(() => confirmation);
    if (topics.length > 0) emit({ type: "studio.changed", topics }, { staff: "all" });
    closeWrite(tx, outgoing, key && { answer: JSON.stringify(result), ...key });
    return result;
  }

  const committed = await lockedTransaction(runtime.pool, `studio ${studioId.toLowerCase()}`, underTheLock);
  if (jobsToWake.size > 0) void wakeJobs(runtime, [...jobsToWake]);
  return committed;
}
