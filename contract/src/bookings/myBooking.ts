import { z } from "zod";
import { bill } from "../money/shapes";
import { route } from "../route";
import { session } from "../schedule/shapes";
import { studioBrief } from "../studios/routes";
import { id, listOf, pagingById } from "../values";
import { booking, waitlistEntry } from "./shapes";

const bookedSession = session.omit({ capacity: true, freePlaces: true }).extend({
  serviceName: z.string(),
  colour: z.int(),
  trainerName: z.string(),
  revision: z.int(),
});

/** All that a screen needs in order to show a place, whichever studio is active. */
const myPlace = z.object({
  clientName: z.string(),
  /** Whether to say whose it is: the account holds other cards there, or this one is in another name. */
  isForFamily: z.boolean(),
  session: bookedSession,
  studio: studioBrief,
});
export type MyPlace = z.infer<typeof myPlace>;

const myBooking = booking.extend({
  ...myPlace.shape,
  bill,
  cannotCome: z.boolean(),
  visitKept: z.boolean(),
  movedToId: id.nullable(),
});
export type MyBooking = z.infer<typeof myBooking>;

const myWaitlistEntry = waitlistEntry.extend(myPlace.shape);
export type MyWaitlistEntry = z.infer<typeof myWaitlistEntry>;

const myBookingsPage = z.object({
  when: z.enum(["upcoming", "past"], "Choose upcoming or past").default("upcoming"),
  ...pagingById,
});
export type MyBookingsPage = z.infer<typeof myBookingsPage>;

const topics = ["bookings", "schedule", "passes", "money", "clients"] as const;

export const myBookingsRoutes = {
  listMyBookings: route({
    method: "GET",
    path: "/me/bookings",
    summary: "The account's bookings in all studios: upcoming, or ended and cancelled",
    access: "signedIn",
    input: myBookingsPage,
    output: listOf(myBooking),
    topics,
  }),
  getMyBooking: route({
    method: "GET",
    path: "/me/bookings/:bookingId",
    summary: "One of the account's bookings",
    access: "signedIn",
    output: myBooking,
    topics,
  }),
  listMyWaitlist: route({
    method: "GET",
    path: "/me/waitlist",
    summary: "The account's waitlist places in all studios",
    access: "signedIn",
    output: listOf(myWaitlistEntry),
    topics: ["bookings", "schedule", "clients"],
  }),
};
