import { z } from "zod";
import { roles, route } from "../route";
import { done, email, id, instant, name, phone, wholeNumber } from "../values";

export const bookingStatuses = ["pending", "confirmed", "attended", "noshow", "cancelled"] as const;
export type BookingStatus = (typeof bookingStatuses)[number];

/** Holds a place, and attendance has not been marked yet. */
export function isUnmarked(status: BookingStatus): boolean {
  return status === "pending" || status === "confirmed";
}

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
  /** From then on, a free place passes the entry by. */
  expiresAt: instant,
});
export type WaitlistEntry = z.infer<typeof waitlistEntry>;

export const waitingPerson = waitlistEntry.extend({ name: z.string() });
export type WaitingPerson = z.infer<typeof waitingPerson>;

/** A card, one that staff make in place, or with neither the caller's own. */
const whoFor = z
  .object({
    clientId: id.optional(),
    newClient: z.object({ name, phone: phone.nullish(), email: email.nullish() }).optional(),
  })
  .refine(({ clientId, newClient }) => !(clientId && newClient), {
    path: ["newClient"],
    error: "Give either clientId or newClient",
  });
export type WhoFor = z.infer<typeof whoFor>;

export const bookingsRoutes = {
  bookSession: route({
    method: "POST",
    path: "/studios/:studioId/sessions/:sessionId/bookings",
    summary: "Book a card into a session; the caller's own without clientId",
    access: roles,
    input: whoFor.safeExtend({ addPlace: z.boolean().optional() }),
    output: booking,
    status: 201,
    topics: ["bookings"],
  }),
  joinWaitlist: route({
    method: "POST",
    path: "/studios/:studioId/sessions/:sessionId/waitlist",
    summary: "Wait for a place in a full session",
    access: roles,
    input: whoFor.safeExtend({ noticeHours: wholeNumber(0, 720).optional() }),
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
