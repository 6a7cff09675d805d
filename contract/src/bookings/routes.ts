import { z } from "zod";
import { roles, route } from "../route";
import { done, email, id, name, phone, wholeNumber } from "../values";
import { myBookingsRoutes } from "./myBooking";
import { booking, waitlistEntry } from "./shapes";

export * from "./shapes";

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
  ...myBookingsRoutes,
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
