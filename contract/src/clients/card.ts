import { z } from "zod";
import { booking } from "../bookings/routes";
import { balanceLine, bill } from "../money/shapes";
import { pass } from "../passes/shapes";
import { day, id, instant } from "../values";

export const client = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});

export const cardDetails = client.extend({
  note: z.string(),
  archived: z.boolean(),
  /** An account holds the card. Which one is never told. */
  isLinked: z.boolean(),
  createdAt: instant,
});
export type CardDetails = z.infer<typeof cardDetails>;

export const billedBooking = booking.extend({ bill });

export const cardBooking = billedBooking.extend({
  start: instant,
  serviceName: z.string(),
  colour: z.int(),
  trainerName: z.string(),
});
export type CardBooking = z.infer<typeof cardBooking>;

/** For a trainer, the bookings, visits and dues are those of their own sessions. */
export const clientCard = cardDetails.extend({
  debt: z.int(),
  debtLines: z.array(balanceLine),
  refundLines: z.array(balanceLine),
  passes: z.array(pass),
  /** The nearest ones ahead and behind, latest start first. */
  bookings: z.array(cardBooking),
  bookingCount: z.int(),
  visits: z.int(),
  noShows: z.int(),
  lastVisit: day.nullable(),
});
export type ClientCard = z.infer<typeof clientCard>;
