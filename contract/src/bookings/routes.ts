import { z } from "zod";
import { roles, route } from "../route";
import { done, id, instant, wholeNumber } from "../values";

export const bookingStatuses = ["pending", "confirmed", "attended", "noshow", "cancelled"] as const;
export type BookingStatus = (typeof bookingStatuses)[number];

export const booking = z.object({
  id,
  sessionId: id,
  clientId: id,
  status: z.enum(bookingStatuses),
  /** The pass that this booking has used a visit of. */
  passId: id.nullable(),
  price: z.int(),
  createdAt: instant,
});
export type Booking = z.infer<typeof booking>;

export const waitlistEntry = z.object({
  id,
  sessionId: id,
  clientId: id,
  position: z.int(),
  noticeHours: z.int(),
});
export type WaitlistEntry = z.infer<typeof waitlistEntry>;

export const bookingsRoutes = {
  bookSession: route({
    method: "POST",
    path: "/studios/:studioId/sessions/:sessionId/bookings",
    summary: "Book a card into a session; the caller's own without clientId",
    access: roles,
    input: z.object({ clientId: id.optional() }),
    output: booking,
    status: 201,
    topics: ["bookings"],
  }),
  joinWaitlist: route({
    method: "POST",
    path: "/studios/:studioId/sessions/:sessionId/waitlist",
    summary: "Wait for a place in a full session",
    access: roles,
    input: z.object({ clientId: id.optional(), noticeHours: wholeNumber(0, 720).optional() }),
    output: waitlistEntry,
    status: 201,
    topics: ["bookings"],
  }),
  leaveWaitlist: route({
    method: "DELETE",
    path: "/studios/:studioId/waitlist/:entryId",
    summary: "Leave a waitlist",
    access: roles,
    output: done,
    topics: ["bookings"],
  }),
};
