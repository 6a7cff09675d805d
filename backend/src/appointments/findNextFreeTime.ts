import type { FreeTime, SlotSearch } from "@studiolo/contract/appointments/routes";
import type { Day } from "@studiolo/contract/time";
import type { StudioContext } from "../db/studioContext";
import type { Actor } from "../platform/actor";
import { findFreeTimes } from "./findFreeTimes";

export async function findNextFreeTime(
  context: StudioContext,
  actor: Actor | null,
  search: SlotSearch & { from?: Day },
): Promise<{ freeTime: FreeTime | null }> {
  const [freeTime = null] = await findFreeTimes(context, actor, search, (times) => times.length > 0);
  return { freeTime };
}
