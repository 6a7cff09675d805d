import { appointmentsRoutes } from "@studiolo/contract/appointments/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useSlots = defineRead(appointmentsRoutes.listSlots);
export const useNextFreeTime = defineRead(appointmentsRoutes.findNextFreeTime);
export const useBookAppointment = defineWrite(appointmentsRoutes.bookAppointment);
