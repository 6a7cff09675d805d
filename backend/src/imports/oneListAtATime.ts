import AsyncLock from "async-lock";
import type { Handler } from "../platform/http/handlers";

const turns = new AsyncLock({ maxPending: Infinity });

/** A list at the limits fills half the heap, so a process holds one at a time. Waiting studios take turns. */
export function oneListAtATime(handler: Handler): Handler {
  return {
    ...handler,
    run: (call) =>
      turns.acquire(`studio ${call.studio?.id}`, () => turns.acquire("process", () => handler.run(call))),
  };
}
