import { z } from "zod";
import { id, instant } from "../values";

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
