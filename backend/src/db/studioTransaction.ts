import type { StudioEvent, Topic } from "@studiolo/contract/events";
import { sql } from "drizzle-orm";
import type { QueryConfig } from "pg";
import { awaitedLater } from "../platform/awaitedLater";
import { wakeJobs } from "../platform/jobs";
import {
  asPayloads,
  broadcastStatement,
  notifyEach,
  type Audience,
  type Broadcast,
} from "../platform/realtime/broadcast";
import type { Runtime } from "../platform/runtime";
import type { Db } from "./connection";
import { lockedTransaction, type Send } from "./lockedTransaction";
import { type LogLine, insertLogLines } from "./logChanges";
import { namedStatement } from "./prepared";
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
}

const logAndBroadcast = namedStatement(sql`with logged as (${insertLogLines}) ${notifyEach}`);

function closingStatement({ studio, now, logLines }: StudioTx, outgoing: Broadcast[]): QueryConfig {
  if (logLines.length === 0) return broadcastStatement(outgoing);
  return logAndBroadcast({
    studioId: studio.id,
    now,
    lines: JSON.stringify(logLines),
    payloads: asPayloads(outgoing),
  });
}

/**
 * The one way to write to a studio: its writes run one at a time, across processes.
 * Inside, use `tx.db` alone, call no outside service, parse no file, and never nest.
 */
export async function studioTransaction<Result>(
  runtime: Runtime,
  { studioId, topics, userId, expected }: StudioWrite,
  work: (tx: StudioTx, seat: StaffSeat | null) => Promise<Result>,
): Promise<Result> {
  const jobsToWake = new Set<string>();

  async function underTheLock(db: Db, send: Send): Promise<Result> {
    const confirmation = expected && awaitedLater(expected.confirm(db));
    const { studio, seat } = expected ?? (await loadStudio(db, studioId, userId));
    const outgoing: Broadcast[] = [];
    const emit: StudioTx["emit"] = (event, audience) => {
      outgoing.push({ event: { studioId: studio.id, ...event }, audience });
    };
    const tx = { emit, send, jobsToWake, logLines: [], ...studioContext(runtime, studio, db) };
    const result = await work(tx, seat).finally(() => confirmation);
    if (topics.length > 0) emit({ type: "studio.changed", topics }, { staff: "all" });
    send(closingStatement(tx, outgoing));
    return result;
  }

  const committed = await lockedTransaction(runtime.pool, `studio ${studioId.toLowerCase()}`, underTheLock);
  if (jobsToWake.size > 0) void wakeJobs(runtime, [...jobsToWake]);
  return committed;
}
