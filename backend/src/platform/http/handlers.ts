import { setImmediate } from "node:timers/promises";
import { found } from "@studiolo/contract/Refusal";
import type { InputOf, OutputOf, Route, StaffRole } from "@studiolo/contract/route";
import type { Request } from "express";
import type { JsonText } from "../../db/JsonText";
import { studioContext, type StaffSeat, type StudioContext } from "../../db/studioContext";
import { studioTransaction, type StudioTx } from "../../db/studioTransaction";
import type { StudioRow } from "../../db/tables/studios";
import type { Confirm } from "../../db/writeExpecting";
import type { Actor, Caller, StaffActor } from "../actor";
import type { Runtime } from "../runtime";
import { actorFor } from "./access";
import { actOnce } from "./actOnce";
import { inReadLane } from "./inReadLane";
import { refuseIfHungUp } from "./refuseIfHungUp";
import { type EarlyStart, readEarly, writeEarly } from "./startEarly";

/** The answer of a route that declares `download`. */
export interface Download {
  fileName: string;
  body: Iterable<string | Uint8Array> | AsyncIterable<string | Uint8Array>;
}

/** A request that has passed its route's access check and validation. */
export interface Call<R extends Route> {
  runtime: Runtime;
  request: Request;
  input: InputOf<R>;
  caller: R["access"] extends "public" ? undefined : Caller;
  studio?: StudioRow | null;
  seat?: StaffSeat | null;
  /** Set for a write that has started early. */
  confirm?: Confirm;
}

type Answer<R extends Route> = R extends { download: string }
  ? Download
  : OutputOf<R> | JsonText<OutputOf<R>>;
type ActorOf<R extends Route> = R["access"] extends readonly StaffRole[] ? StaffActor : Actor;
type UseCase<R extends Route, Context, Input = InputOf<R>> = (
  context: Context,
  actor: ActorOf<R>,
  input: Input,
) => Promise<Answer<R>>;

export interface Handler {
  route: Route;
  run(call: Call<Route>): Promise<unknown>;
  /** Only for a handler that has no effect outside the database. */
  startEarly?: EarlyStart;
  /** For a route whose status depends on its answer. */
  statusOf?(answer: object): number;
}

/** A route outside any one studio, or one that arranges its own transactions. */
export function handle<R extends Route>(route: R, run: (call: Call<R>) => Promise<Answer<R>>): Handler {
  const onlyReads = route.method === "GET" && route.access !== "public" && !route.download;
  return {
    route,
    startEarly: onlyReads ? readEarly : undefined,
    run: (call) => run(call as unknown as Call<R>),
  };
}

function enterStudio<R extends Route>(route: R, call: Call<Route>): [StudioContext, ActorOf<R>, InputOf<R>] {
  const context = studioContext(call.runtime, found(call.studio, "studio"));
  const actor = actorFor(route, call.request, call.caller, call.seat ?? null);
  return [context, actor as ActorOf<R>, call.input as InputOf<R>];
}

/** A write that acted later could follow its own retry, whose refusal the caller has believed. */
async function checkCallerStillWaits(request: Request): Promise<void> {
  // A hang-up that has already arrived may be read just after the database's answer.
  await setImmediate();
  refuseIfHungUp(request);
}

function commit<R extends Route, Input>(
  route: R,
  call: Call<Route>,
  perform: UseCase<R, StudioTx, Input>,
  prepare: () => Promise<Input>,
): Promise<Answer<R>> {
  const studio = found(call.studio, "studio");
  const studioWrite = {
    studioId: studio.id,
    checkOnceLocked: () => checkCallerStillWaits(call.request),
    topics: route.topics,
    userId: call.caller.userId,
    expected: call.confirm && { studio, seat: call.seat ?? null, confirm: call.confirm },
  };
  return actOnce(call, async (key) => {
    const input = await prepare();
    return studioTransaction(call.runtime, { key, ...studioWrite }, async (tx, seat) => {
      const actor = actorFor(route, call.request, call.caller, seat) as ActorOf<R>;
      return perform(tx, actor, input);
    });
  });
}

/** A studio route that changes nothing. */
export function read<R extends Route>(route: R, perform: UseCase<R, StudioContext>): Handler {
  return {
    route,
    startEarly: route.download ? undefined : readEarly,
    run: (call) => inReadLane(call.studio?.id, () => perform(...enterStudio(route, call))),
  };
}

/** A studio route that runs in the studio transaction and honours `Idempotency-Key`. */
export function write<R extends Route>(route: R, perform: UseCase<R, StudioTx>): Handler {
  // These outdate what an early start expects, and often come several in a row.
  const changesTheSender = route.topics.includes("studio") || route.topics.includes("me");
  return {
    route,
    startEarly: route.upload || changesTheSender ? undefined : writeEarly,
    run: (call) => commit(route, call, perform, async () => call.input as InputOf<R>),
  };
}

/** A write whose slow part, such as a file or an outside call, is done before the studio is locked. */
export function prepareThenWrite<R extends Route, Prepared>(
  route: R,
  prepare: (
    context: StudioContext,
    actor: ActorOf<R>,
    input: InputOf<R>,
    request: Request,
  ) => Promise<Prepared>,
  perform: UseCase<R, StudioTx, Prepared>,
): Handler {
  return {
    route,
    run: (call) => commit(route, call, perform, () => prepare(...enterStudio(route, call), call.request)),
  };
}
