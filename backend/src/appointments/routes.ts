import { appointmentsRoutes } from "@studiolo/contract/appointments/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { bookAppointment } from "./bookAppointment";
import { findNextFreeTime } from "./findNextFreeTime";
import { listSlots } from "./listSlots";

export const appointmentsFeature: Feature = {
  handlers: [
    read(appointmentsRoutes.listSlots, listSlots),
    read(appointmentsRoutes.findNextFreeTime, findNextFreeTime),
    write(appointmentsRoutes.bookAppointment, bookAppointment),
  ],
};
