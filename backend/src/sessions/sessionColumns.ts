import { sql } from "drizzle-orm";
import { sessions } from "../db/tables/schedule";

/** Capacity minus bookings that are not cancelled. */
export const freePlaces = sql<number>`(${sessions.capacity} - ${sessions.takenCount})`;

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
