import { setImmediate, setTimeout as sleep } from "node:timers/promises";
import { sql } from "drizzle-orm";
import { Logger, parseCronItems, run, type Runner, type Task } from "graphile-worker";
import type { Db } from "../db/connection";
import { arg, preparedSql } from "../db/prepared";
import type { Runtime } from "./runtime";

export interface JobDefinition<Payload> {
  name: string;
  /** A crontab pattern, for a job that also starts by itself. */
  every?: string;
  /** Throwing retries with a growing delay. A job may run twice after a crash. */
  run(runtime: Runtime, payload: Payload): Promise<void>;
}

interface Job<Payload> extends JobDefinition<Payload> {
  /** With a transaction's handle, the jobs exist only if it commits. */
  enqueue(db: Db, payloads: Payload[]): Promise<void>;
}

// About two days of retries.
const maxAttempts = 16;
const concurrency = 8;
const restartDelayMs = 2000;

/** The worker's own log prints error messages, which can hold personal data. */
export const silentWorkerLogger = new Logger(() => () => undefined);

const addJobs = preparedSql(sql`
  select (graphile_worker.add_job(${arg("name")}, payload, max_attempts => ${maxAttempts})).id
  from json_array_elements(${arg("payloads")}) as payload`);

export function defineJob<Payload = void>(definition: JobDefinition<Payload>): Job<Payload> {
  return {
    ...definition,
    async enqueue(db, payloads) {
      if (payloads.length === 0) return;
      await addJobs(db, { name: definition.name, payloads: JSON.stringify(payloads) });
    },
  };
}

/** Runs periodic jobs ahead of their time, once the answer has left. If that fails, their next turn does the work. */
export async function wakeJobs({ db, log }: Runtime, names: string[]): Promise<void> {
  await setImmediate();
  try {
    for (const name of names) await addJobs(db, { name, payloads: "[{}]" });
  } catch (error) {
    log.debug({ err: error, names }, "jobs not woken");
  }
}

function asTask(runtime: Runtime, job: JobDefinition<never>): Task {
  return async (payload) => {
    try {
      await job.run(runtime, payload as never);
    } catch (error) {
      runtime.log.warn({ err: error, job: job.name }, "job failed and will be retried");
      // The worker stores the message, so it gets one without personal data.
      throw new Error(`${job.name} failed`);
    }
  };
}

function startRunner(runtime: Runtime, jobs: JobDefinition<never>[]): Promise<Runner> {
  const periodic = jobs.flatMap(({ name, every }) => (every ? [{ task: name, match: every }] : []));
  return run({
    pgPool: runtime.pool,
    concurrency,
    noHandleSignals: true,
    // Without batching, the worker records a job's end unawaited, and a database fault there ends the process.
    preset: { worker: { completeJobBatchDelay: 50, failJobBatchDelay: 50 } },
    logger: silentWorkerLogger,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, asTask(runtime, job)])),
    parsedCronItems: parseCronItems(periodic),
  });
}

/** Resolves to the function that stops the jobs. A runner that gives up after a database fault is started again. */
export async function startJobs(
  runtime: Runtime,
  jobs: JobDefinition<never>[],
): Promise<() => Promise<void>> {
  let runner = await startRunner(runtime, jobs);
  let isStopped = false;

  async function keepRunning(): Promise<void> {
    for (;;) {
      // Workers that cannot record a job's end shut down, and may never settle the runner's promise.
      const shutdown = new Promise((resolve) => runner.events.once("pool:gracefulShutdown", resolve));
      const error = await Promise.race([runner.promise, shutdown]).then(
        () => undefined,
        (fault: unknown) => fault,
      );
      if (isStopped) return;
      runtime.log.error({ err: error }, "jobs have stopped, and will be started again");
      runner.stop().catch(() => undefined);
      await sleep(restartDelayMs, undefined, { ref: false });
      if (isStopped) return;
      runner = await startRunner(runtime, jobs).catch(() => runner);
    }
  }

  void keepRunning();
  return async () => {
    isStopped = true;
    // It rejects only when the runner has already given up.
    await runner.stop().catch(() => undefined);
  };
}
