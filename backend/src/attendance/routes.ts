import { attendanceRoutes } from "@studiolo/contract/attendance/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { changeBookingPrice } from "./changeBookingPrice";
import { markBookings } from "./markBookings";
import { getSession, listRegisters } from "./readRegisters";
import { updateBooking } from "./updateBooking";

export const attendanceFeature: Feature = {
  handlers: [
    read(attendanceRoutes.getSession, getSession),
    read(attendanceRoutes.listRegisters, listRegisters),
    write(attendanceRoutes.updateBooking, updateBooking),
    write(attendanceRoutes.markBookings, async (tx, actor, { marks }) => ({
      items: await markBookings(tx, actor, marks),
    })),
    write(attendanceRoutes.changeBookingPrice, changeBookingPrice),
  ],
};
