import { z } from "zod";
import { booking, bookingStatuses } from "../bookings/routes";
import { limits } from "../limits";
import { managers, roles, route, staffRoles } from "../route";
import { daysBetween } from "../time";
import { amount, dayRange, id, listOf, text } from "../values";
import { register } from "./register";

const registerDays = 2;
const registerTopics = ["schedule", "bookings", "clients", "passes", "money"] as const;

const bookingUpdate = z.object({
  status: z.enum(bookingStatuses),
  /** The pass to use, or null for none. Without it, marking takes the usable pass that expires first. */
  passId: id.nullish(),
});
export type BookingUpdate = z.infer<typeof bookingUpdate>;

const attendanceMark = bookingUpdate.extend({
  bookingId: id,
  status: bookingUpdate.shape.status.exclude(["cancelled"]),
  /** A booking in any other state is left as it is: a colleague has been quicker. */
  onlyFrom: z.array(bookingUpdate.shape.status).max(bookingStatuses.length).optional(),
  /** `passId` puts back what the booking had, and is not remembered as a choice. */
  isUndo: z.boolean().optional(),
});
export type AttendanceMark = z.infer<typeof attendanceMark>;

const attendanceMarks = z
  .array(attendanceMark)
  .min(1, "Choose at least one booking")
  .max(limits.capacity, `Mark at most ${limits.capacity} bookings at a time`)
  .refine(
    (marks) => new Set(marks.map(({ bookingId }) => bookingId)).size === marks.length,
    "Name each booking once",
  );

export const priceChange = z.object({
  price: amount,
  reason: text(limits.nameLength).min(1, "Give a reason"),
});
export type PriceChange = z.infer<typeof priceChange>;

export const attendanceRoutes = {
  getSession: route({
    method: "GET",
    path: "/studios/:studioId/sessions/:sessionId",
    summary: "A session; for its staff with the bookings and the waitlist",
    access: roles,
    output: register,
    topics: registerTopics,
  }),
  listRegisters: route({
    method: "GET",
    path: "/studios/:studioId/registers",
    summary: "The sessions of one or two days, each with its bookings and waitlist",
    access: staffRoles,
    input: dayRange.refine(({ from, to }) => daysBetween(from, to) < registerDays, {
      path: ["to"],
      error: `Choose at most ${registerDays} days at a time`,
    }),
    output: listOf(register),
    topics: registerTopics,
  }),
  updateBooking: route({
    method: "PATCH",
    path: "/studios/:studioId/bookings/:bookingId",
    summary: "Confirm, mark, unmark or cancel a booking; a client can only cancel",
    access: roles,
    input: bookingUpdate,
    output: booking,
    topics: ["bookings", "passes", "money", "payroll"],
  }),
  markBookings: route({
    method: "POST",
    path: "/studios/:studioId/attendance",
    summary: "Confirm, mark or unmark many bookings, all or none",
    access: staffRoles,
    input: z.object({ marks: attendanceMarks }),
    output: listOf(booking),
    topics: ["bookings", "passes", "money", "payroll"],
  }),
  changeBookingPrice: route({
    method: "PUT",
    path: "/studios/:studioId/bookings/:bookingId/price",
    summary: "Change what a booking costs, with a reason for the change log",
    access: managers,
    input: priceChange,
    output: booking,
    topics: ["bookings", "money", "payroll"],
  }),
};
