import { attendanceRoutes } from "@studiolo/contract/attendance/routes";
import { bookingsRoutes } from "@studiolo/contract/bookings/routes";
import { defineWrite } from "../api/defineWrite";

export const useBookSession = defineWrite(bookingsRoutes.bookSession);
export const useUpdateBooking = defineWrite(attendanceRoutes.updateBooking);
export const useJoinWaitlist = defineWrite(bookingsRoutes.joinWaitlist);
export const useLeaveWaitlist = defineWrite(bookingsRoutes.leaveWaitlist);
