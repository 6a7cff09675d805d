import { invalidField } from "@studiolo/contract/Refusal";
import { repeatDays } from "@studiolo/contract/schedule/repeatDays";
import type { NewSession } from "@studiolo/contract/schedule/shapes";
import { toInstant, type Day } from "@studiolo/contract/time";
import type { StudioContext } from "../db/studioContext";
import { together } from "../db/together";
import { findOfferedService } from "../services/findService";
import { findStaffMember } from "../staff/listStaff";
import { clashRefusal, findClashes, type Placement } from "./findClashes";

interface NewSessionsPlan {
  serviceName: string;
  placements: Placement[];
  skipped: Day[];
  capped: boolean;
}

/** A series skips closed days by itself, and clashing ones only when asked to. */
export async function planNewSessions(context: StudioContext, input: NewSession): Promise<NewSessionsPlan> {
  const { trainerId, durationMin } = input;
  const [{ name: serviceName, cleanupMin }] = await together(
    findOfferedService(context, input.serviceId),
    findStaffMember(context, trainerId),
  );

  const { days, capped } = repeatDays(input.date, input.repeat);
  if (days.length === 0) throw invalidField("repeat.until", "No day of the repeat falls before this date");
  const wanted = days.map((date): Placement => {
    const start = toInstant(date, input.time, context.studio.timeZone);
    return { trainerId, date, start, durationMin, cleanupMin };
  });

  const clashes = await findClashes(context, wanted);
  const placements = wanted.filter((placement) => !clashes.has(placement));
  const maySkip = input.skipClashes || [...clashes.values()].every((reason) => reason === "closed");
  if (placements.length === 0 || !maySkip) throw clashRefusal(clashes, placements.length);
  return { serviceName, placements, skipped: [...clashes.keys()].map(({ date }) => date), capped };
}
