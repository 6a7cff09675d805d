import { and, eq, sql } from "drizzle-orm";
import { bookings, isActiveBooking } from "../db/tables/bookings";
import { sessions } from "../db/tables/schedule";

/** Capacity minus bookings that are not cancelled. This is the only place that counts them. */
export const freePlaces = sql<number>`(${sessions.capacity} - (
  select count(*)::int from ${bookings} where ${and(eq(bookings.sessionId, sessions.id), isActiveBooking)}
))`;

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
