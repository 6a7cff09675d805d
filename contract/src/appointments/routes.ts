import { z } from "zod";
import { booking } from "../bookings/routes";
import { roles, route } from "../route";
import { day, id, listOf, scheduleRange, wallTime } from "../values";

const daySlots = z.object({ trainerId: id, date: day, times: z.array(wallTime) });
export type DaySlots = z.infer<typeof daySlots>;

const freeTime = z.object({ trainerId: id, date: day, time: wallTime });
export type FreeTime = z.infer<typeof freeTime>;

/** Without `trainerId`, anyone who offers the service will do. */
const serviceWish = z.object({ serviceId: id, trainerId: id.optional() });

const slotSearch = serviceWish.extend({
  /** An appointment that is being moved, whose own time counts as free. */
  exceptSessionId: id.optional(),
});
export type SlotSearch = z.infer<typeof slotSearch>;

export const newAppointment = serviceWish.extend({
  date: day,
  time: wallTime,
  clientId: id.optional(),
  /** For staff: any free start, even between the offered ones or already past. */
  anyStart: z.boolean().optional(),
});
export type NewAppointment = z.infer<typeof newAppointment>;

const slotTopics = ["schedule", "bookings", "services", "staff"] as const;

export const appointmentsRoutes = {
  listSlots: route({
    method: "GET",
    path: "/studios/:studioId/slots",
    summary: "The starts on offer for an appointment, for each person and day that has any",
    access: roles,
    input: scheduleRange.safeExtend(slotSearch.shape),
    output: listOf(daySlots),
    topics: slotTopics,
  }),
  findNextFreeTime: route({
    method: "GET",
    path: "/studios/:studioId/slots/next",
    summary: "The earliest start on offer in the 62 days from a day, today by default",
    access: roles,
    input: slotSearch.extend({ from: day.optional() }),
    output: z.object({ freeTime: freeTime.nullable() }),
    topics: slotTopics,
  }),
  bookAppointment: route({
    method: "POST",
    path: "/studios/:studioId/appointments",
    summary: "Book a free time; with anyone who is free if trainerId is left out",
    access: roles,
    input: newAppointment,
    output: booking,
    status: 201,
    topics: ["schedule", "bookings"],
  }),
};
