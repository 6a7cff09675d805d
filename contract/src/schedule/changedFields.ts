import { dayOf, timeOf } from "../time";
import type { Session, SessionFields } from "./shapes";

type Timetabled = Pick<Session, "serviceId" | "trainerId" | "start" | "durationMin" | "capacity">;

/** A session as its form shows it. */
export function fieldsOf(session: Timetabled, zone: string): SessionFields {
  const { serviceId, trainerId, start, durationMin, capacity } = session;
  return { serviceId, trainerId, date: dayOf(start, zone), time: timeOf(start, zone), durationMin, capacity };
}

/** Only what differs is saved, so that an edit never undoes someone else's change to another field. */
export function changedFields(before: SessionFields, wanted: Partial<SessionFields>): Partial<SessionFields> {
  const names = Object.keys(before) as (keyof SessionFields)[];
  const changed = names.filter((name) => wanted[name] !== undefined && wanted[name] !== before[name]);
  return Object.fromEntries(changed.map((name) => [name, wanted[name]]));
}
