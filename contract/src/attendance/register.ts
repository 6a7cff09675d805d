import { z } from "zod";
import { waitingPerson, type BookingStatus } from "../bookings/routes";
import { billedBooking } from "../clients/card";
import { session } from "../schedule/shapes";

const registerRow = billedBooking.extend({
  name: z.string(),
  phone: z.string().nullable(),
  note: z.string(),
  /** The card has attended nothing before this session. */
  isNew: z.boolean(),
  cannotCome: z.boolean(),
  /** What the card owes besides this visit. */
  otherDebt: z.int(),
});
export type RegisterRow = z.infer<typeof registerRow>;

/** A session. Only its staff get the two lists. */
export const register = session.extend({
  serviceName: z.string(),
  price: z.int(),
  trainerName: z.string(),
  bookings: z.array(registerRow).optional(),
  waitlist: z.array(waitingPerson).optional(),
});
export type Register = z.infer<typeof register>;

export function isMarked({ status }: { status: BookingStatus }): boolean {
  return status === "attended" || status === "noshow";
}
