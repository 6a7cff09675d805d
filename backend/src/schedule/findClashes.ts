import { groupBy } from "@studiolo/contract/groupBy";
import { Refusal } from "@studiolo/contract/Refusal";
import type { Clash } from "@studiolo/contract/schedule/clashes";
import { addMinutes, type Day, type Instant } from "@studiolo/contract/time";
import { findBlocks } from "../availability/findBlocks";
import type { StudioContext } from "../db/studioContext";

/** Where a session is wanted. One that exists has an id, and its present time then counts as free. */
export interface Placement {
  id?: string;
  trainerId: string;
  date: Day;
  start: Instant;
  durationMin: number;
  cleanupMin: number;
}

export type Clashes = Map<Placement, Clash["reason"]>;

const endOf = ({ start, durationMin }: Placement): Instant => addMinutes(start, durationMin);

function clashWithEarlier({ start }: Placement, earlier?: Placement): Clash["reason"] | null {
  if (!earlier) return null;
  if (start < endOf(earlier)) return "session";
  return start < addMinutes(endOf(earlier), earlier.cleanupMin) ? "cleanup" : null;
}

/** Checks the placements against the schedule and each other. Working hours bind appointments only. */
export async function findClashes(context: StudioContext, placements: Placement[]): Promise<Clashes> {
  const clashes: Clashes = new Map();
  const exceptSessionIds = placements.flatMap(({ id }) => id ?? []);
  const inOrder = [...placements].sort((one, other) => one.start.localeCompare(other.start));

  for (const [staffId, own] of groupBy(inOrder, ({ trainerId }) => trainerId)) {
    const spans = own.map((placement) => ({ ...placement, endsAt: endOf(placement) }));
    const [trainer] = await findBlocks(context, spans, { staffId, exceptSessionIds });
    let lastPlaced: Placement | undefined;
    for (const [index, placement] of own.entries()) {
      const block = trainer ? trainer.blocks[index] : "removed";
      const reason = block && block !== "off_hours" ? block : clashWithEarlier(placement, lastPlaced);
      if (reason) clashes.set(placement, reason);
      else lastPlaced = placement;
    }
  }
  return clashes;
}

export function clashRefusal(clashes: Clashes, remaining: number): Refusal<"schedule_clash"> {
  const listed = [...clashes].map(([{ date }, reason]) => ({ date, reason }));
  listed.sort((one, other) => one.date.localeCompare(other.date));
  return new Refusal("schedule_clash", { clashes: listed, remaining });
}
