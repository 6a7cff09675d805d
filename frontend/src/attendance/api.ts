import { attendanceRoutes } from "@studiolo/contract/attendance/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useRegister = defineRead(attendanceRoutes.getSession);
export const useMarkBookings = defineWrite(attendanceRoutes.markBookings);
export const useChangeBookingPrice = defineWrite(attendanceRoutes.changeBookingPrice);
