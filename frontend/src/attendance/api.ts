import { attendanceRoutes } from "@studiolo/contract/attendance/routes";
import { defineWrite } from "../api/defineWrite";

export const useMarkBookings = defineWrite(attendanceRoutes.markBookings);
export const useChangeBookingPrice = defineWrite(attendanceRoutes.changeBookingPrice);
