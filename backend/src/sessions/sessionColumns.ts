import { sql } from "drizzle-orm";
import { bookings } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";

/** Capacity minus bookings that are not cancelled. */
export const freePlaces = sql<number>`(${sessions.capacity} - ${sessions.takenCount})`;

/** For the `sessions` row in scope. `offset 0` keeps it a look-up for each session. */
export const hasKeptVisits = sql<boolean>`exists (
  select from ${bookings} as kept where kept.session_id = ${sessions.id} and kept.visit_kept offset 0)`;

/** Selects a `Session`. */
export const sessionColumns = {
  id: sessions.id,
  serviceId: sessions.serviceId,
  trainerId: sessions.trainerId,
  start: sessions.start,
  date: sessions.date,
  durationMin: sessions.durationMin,
  capacity: sessions.capacity,
  freePlaces,
  status: sessions.status,
  seriesId: sessions.seriesId,
  isAppointment: sessions.isAppointment,
};
