import type { FreeTime, NewAppointment } from "@studiolo/contract/appointments/routes";
import { minutesBetween } from "@studiolo/contract/time";
import type { StudioContext } from "../db/studioContext";
import type { Actor } from "../platform/actor";
import { findFreeTimes } from "./findFreeTimes";

const offeredCount = 3;

/** The free times closest to the one wished for, on its day or later, in the order of the clock. */
export async function nearestFreeTimes(
  context: StudioContext,
  actor: Actor,
  { serviceId, trainerId, date, time }: NewAppointment,
): Promise<FreeTime[]> {
  const search = { serviceId, trainerId, from: date };
  const times = await findFreeTimes(context, actor, search, (found) => found.length >= offeredCount);
  const distance = (free: FreeTime): number =>
    Math.abs(minutesBetween(`${date}T${time}Z`, `${free.date}T${free.time}Z`));
  const nearest = [...times].sort((one, other) => distance(one) - distance(other)).slice(0, offeredCount);
  return times.filter((free) => nearest.includes(free));
}
