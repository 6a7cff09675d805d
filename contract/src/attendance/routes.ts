import { z } from "zod";
import { booking } from "../bookings/routes";
import { roles, route } from "../route";

export const attendanceRoutes = {
  updateBooking: route({
    method: "PATCH",
    path: "/studios/:studioId/bookings/:bookingId",
    summary: "Confirm or cancel a booking",
    access: roles,
    input: z.object({ status: z.enum(["confirmed", "cancelled"]) }),
    output: booking,
    topics: ["bookings", "passes", "money"],
  }),
};
