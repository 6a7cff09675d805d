import type { Handler } from "../platform/http/handlers";
import { studioQueue } from "../platform/studioQueue";

const inTurn = studioQueue();

/** A list at the limits fills half the heap, so a process holds one at a time. */
export function oneListAtATime(handler: Handler): Handler {
  return { ...handler, run: (call) => inTurn(call.studio?.id, () => handler.run(call)) };
}
