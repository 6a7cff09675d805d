import { z } from "zod";
import { managers, roles, route } from "../route";
import { capacity, day, durationMin, id, instant, listOf, scheduleRange, wallTime, weekday } from "../values";
import { repeatRules } from "./repeatDays";

export const sessionStatuses = ["scheduled", "cancelled"] as const;

export const session = z.object({
  id,
  serviceId: id,
  trainerId: id,
  start: instant,
  date: day,
  durationMin: z.int(),
  capacity: z.int(),
  freePlaces: z.int(),
  status: z.enum(sessionStatuses),
  seriesId: id.nullable(),
  /** Made by booking a free time: only its client and staff see it. */
  isAppointment: z.boolean(),
});
export type Session = z.infer<typeof session>;

export const repeat = z
  .object({ rule: z.enum(repeatRules), weekdays: z.array(weekday).max(7).optional(), until: day })
  .refine(({ rule, weekdays }) => rule !== "weekdays" || Boolean(weekdays?.length), {
    path: ["weekdays"],
    error: "Choose at least one weekday",
  });

export const newSession = z.object({
  serviceId: id,
  trainerId: id,
  date: day,
  time: wallTime,
  durationMin,
  capacity,
  repeat: repeat.optional(),
  skipClashes: z.boolean().optional(),
});
export type NewSession = z.infer<typeof newSession>;

export const scheduleRoutes = {
  listSessions: route({
    method: "GET",
    path: "/studios/:studioId/sessions",
    summary: "The sessions of a range of days",
    access: roles,
    input: scheduleRange.safeExtend({ trainerId: id.optional(), serviceId: id.optional() }),
    output: listOf(session),
    topics: ["schedule", "bookings"],
  }),
  createSessions: route({
    method: "POST",
    path: "/studios/:studioId/sessions",
    summary: "Schedule a session or a series",
    access: managers,
    input: newSession,
    output: z.object({ items: z.array(session), capped: z.boolean() }),
    status: 201,
    topics: ["schedule"],
  }),
};
