import { attendanceRoutes } from "@studiolo/contract/attendance/routes";
import { cancelBooking } from "../bookings/cancelBooking";
import { confirmBooking } from "../bookings/confirmBooking";
import type { Feature } from "../platform/feature";
import { write } from "../platform/http/handlers";

export const attendanceFeature: Feature = {
  handlers: [
    write(attendanceRoutes.updateBooking, (tx, actor, { bookingId, status }) =>
      status === "cancelled" ? cancelBooking(tx, actor, bookingId) : confirmBooking(tx, actor, bookingId),
    ),
  ],
};
