import { Refusal } from "@studiolo/contract/Refusal";
import type { SessionUpdate } from "@studiolo/contract/schedule/shapes";
import { timeOf, toInstant } from "@studiolo/contract/time";
import { eq } from "drizzle-orm";
import { only } from "../db/sqlParts";
import type { StudioContext } from "../db/studioContext";
import { series } from "../db/tables/schedule";
import { findOfferedService } from "../services/findService";
import { findStaffMember } from "../staff/listStaff";
import type { SessionChange } from "./changeNews";
import { clashRefusal, findClashes, type Clashes } from "./findClashes";
import { followingDay, seriesDay, type Dating } from "./followingDay";
import type { Selected, Selection, StoredSession } from "./storedSessions";

export type Edit = SessionUpdate & Selection;

/** The new service and trainer. One that stays may be archived or removed. */
async function newNames(
  context: StudioContext,
  reached: StoredSession[],
  { serviceId, trainerId }: Edit,
): Promise<Partial<StoredSession>> {
  const names: Partial<StoredSession> = {};
  if (serviceId && reached.some((session) => session.serviceId !== serviceId)) {
    const { name, cleanupMin } = await findOfferedService(context, serviceId);
    Object.assign(names, { serviceId, serviceName: name, cleanupMin });
  }
  if (trainerId && reached.some((session) => session.trainerId !== trainerId)) {
    const { name } = await findStaffMember(context, trainerId);
    Object.assign(names, { trainerId, trainerName: name });
  }
  return names;
}

async function newDating(
  { db }: StudioContext,
  named: StoredSession,
  { date, scope }: Edit,
): Promise<(session: StoredSession) => Dating> {
  if (!date || date === named.date) return (session) => session;
  if (!named.seriesId) return () => ({ date, movedFrom: null });
  if (scope === "one") return (session) => ({ date, movedFrom: seriesDay(session) });
  const { rule } = only(
    await db.select({ rule: series.rule }).from(series).where(eq(series.id, named.seriesId)),
  );
  return followingDay(named, date, rule);
}

function edited(before: StoredSession, { date, movedFrom }: Dating, edit: Edit, zone: string): StoredSession {
  const presentTime = timeOf(before.start, zone);
  const { time = presentTime, durationMin = before.durationMin, capacity = before.capacity } = edit;
  const booked = before.capacity - before.freePlaces;
  if (capacity < booked) throw new Refusal("capacity_below_bookings", { date: before.date, booked });
  if (before.isAppointment && capacity !== before.capacity) throw new Refusal("appointment_has_one_place");
  // A session in the second run of a repeated hour keeps its instant unless it moves.
  const start = date === before.date && time === presentTime ? before.start : toInstant(date, time, zone);
  return { ...before, date, movedFrom, start, durationMin, capacity };
}

function takesNewTime({ before, after }: SessionChange): boolean {
  return (
    after.start !== before.start ||
    after.trainerId !== before.trainerId ||
    after.durationMin > before.durationMin ||
    after.cleanupMin > before.cleanupMin
  );
}

/** A skipped session stays where it is, and can then be in the way of another, so this checks until none clashes. */
async function withoutClashes(
  context: StudioContext,
  wanted: SessionChange[],
): Promise<{ changes: SessionChange[]; clashes: Clashes }> {
  const clashes = await findClashes(
    context,
    wanted.filter(takesNewTime).map(({ after }) => after),
  );
  if (clashes.size === 0) return { changes: wanted, clashes };
  const rest = await withoutClashes(
    context,
    wanted.filter(({ after }) => !clashes.has(after)),
  );
  return { changes: rest.changes, clashes: new Map([...clashes, ...rest.clashes]) };
}

/** Each session that the edit reaches, before and after. Refuses what cannot be done, and changes nothing. */
export async function planEdit(
  context: StudioContext,
  { named, reached }: Selected,
  edit: Edit,
): Promise<SessionChange[]> {
  const names = await newNames(context, reached, edit);
  const dating = await newDating(context, named, edit);
  const wanted = reached.map((before) => ({
    before,
    after: { ...edited(before, dating(before), edit, context.studio.timeZone), ...names },
  }));

  const { changes, clashes } = await withoutClashes(context, wanted);
  if (changes.length === 0 || (clashes.size > 0 && !edit.skipClashes))
    throw clashRefusal(clashes, changes.length);
  return changes;
}
