import { z } from "zod";
import { newAppointment } from "../appointments/routes";
import { booking } from "../bookings/routes";
import { bill } from "../money/shapes";
import { clientsOnly, roles, route, staffRoles } from "../route";
import { done, id, instant, listOf } from "../values";

const forCard = z.object({ clientId: id.optional() });

const seriesDate = z.object({
  sessionId: id,
  start: instant,
  price: z.int(),
  state: z.enum(["open", "full", "booked"]),
  /** Booked, and the caller may still cancel it. */
  mayLeave: z.boolean(),
});
export type SeriesDate = z.infer<typeof seriesDate>;

const moveTarget = z
  .object({
    sessionId: id.optional(),
    appointment: newAppointment.pick({ serviceId: true, trainerId: true, date: true, time: true }).optional(),
  })
  .refine(({ sessionId, appointment }) => Boolean(sessionId) !== Boolean(appointment), {
    path: ["sessionId"],
    error: "Give either sessionId or appointment",
  });
export type MoveTarget = z.infer<typeof moveTarget>;

const flaggedBooking = z.object({
  id,
  sessionId: id,
  clientId: id,
  clientName: z.string(),
  serviceName: z.string(),
  start: instant,
  bill,
  /** Who would take the place. */
  nextInLine: z.string().nullable(),
});
export type FlaggedBooking = z.infer<typeof flaggedBooking>;

const placeTopics = ["bookings", "passes", "money"] as const;

export const regularsRoutes = {
  previewEnrolment: route({
    method: "GET",
    path: "/studios/:studioId/sessions/:sessionId/enrolments",
    summary: "The dates of a series from this session on: open, full, or booked by the card",
    access: roles,
    input: forCard,
    output: listOf(seriesDate),
    topics: ["schedule", "bookings"],
  }),
  enrol: route({
    method: "POST",
    path: "/studios/:studioId/sessions/:sessionId/enrolments",
    summary: "Book a card into the rest of a series, but for its full dates",
    access: roles,
    input: forCard,
    output: listOf(booking),
    status: 201,
    topics: placeTopics,
  }),
  leaveSeries: route({
    method: "DELETE",
    path: "/studios/:studioId/sessions/:sessionId/enrolments",
    summary: "Cancel a card's bookings in a series from this session on",
    access: roles,
    input: forCard,
    /** `kept` are marked, or past a client's deadline. */
    output: z.object({ cancelled: z.int(), kept: z.int() }),
    topics: placeTopics,
  }),
  moveBooking: route({
    method: "POST",
    path: "/studios/:studioId/bookings/:bookingId/move",
    summary: "Swap a booking for one in another session or at a free time, with its payment",
    access: roles,
    input: moveTarget,
    output: booking,
    status: 201,
    topics: [...placeTopics, "schedule"],
  }),
  sayCannotCome: route({
    method: "POST",
    path: "/studios/:studioId/bookings/:bookingId/cannot-come",
    summary: "Tell the studio, after the cancel deadline, that the client cannot come",
    access: clientsOnly,
    output: done,
    topics: ["bookings"],
  }),
  withdrawCannotCome: route({
    method: "DELETE",
    path: "/studios/:studioId/bookings/:bookingId/cannot-come",
    summary: "Come after all, if the studio has not released the place yet",
    access: clientsOnly,
    output: done,
    topics: ["bookings"],
  }),
  listCannotCome: route({
    method: "GET",
    path: "/studios/:studioId/cannot-come",
    summary: "The bookings whose clients cannot come, with who would take each place",
    access: staffRoles,
    output: listOf(flaggedBooking),
    topics: [...placeTopics, "schedule", "clients"],
  }),
  releasePlace: route({
    method: "POST",
    path: "/studios/:studioId/bookings/:bookingId/release",
    summary: "Release the place of a client who cannot come, free or keeping the visit",
    access: staffRoles,
    input: z.object({ keepVisit: z.boolean().default(false) }),
    output: booking,
    topics: placeTopics,
  }),
};
